import { findOldestUnbackedSaveTime } from '../../database/backupQueries';
import { getCurrentInstant } from '../../domain/dates';
import { CANCELLED_ERROR_CODE } from '../../domain/UserFacingError';
import {
  createBackup,
  exportDatabaseFile,
} from '../../workflows/backup/createBackup';
import { runDailyMaintenance } from '../../workflows/backup/prepareDatabase';
import {
  commitRestore,
  discardRestoreCandidate,
  inspectBackup,
} from '../../workflows/backup/restoreBackup';
import { listSnapshots } from '../../workflows/backup/snapshots';
import {
  commitImport,
  findImportToUndo,
  undoImport,
} from '../../workflows/register/commitImport';
import { exportTestsCsv } from '../../workflows/register/exportTestsCsv';
import { planImport } from '../../workflows/register/planImport';
import { readRegisterFile } from '../../workflows/register/readRegisterFile';
import { sendOverWifi } from '../../workflows/transfer/sendOverWifi';
import {
  ALL_TAGS,
  api,
  createQueryFn,
  createQueryFnWithSettings,
  createReadFn,
} from '../api';
import { updateSettings } from '../settingsSlice';
import { updateWifiState } from '../wifiSlice';

/** Sends to the stored address, and records the outcome for Data Transfer. */
async function sendToStoredAddress(
  runtime,
  options,
  { dispatch, getState, settings },
) {
  try {
    await sendOverWifi(runtime, {
      ...options,
      address: settings.wifiAddress,
      userName: settings.wifiUserName,
      password: getState().wifi.password,
      onStatus: phase =>
        dispatch(updateWifiState({ phase, failureMessage: null })),
    });
  } catch (error) {
    if (error.code !== CANCELLED_ERROR_CODE) {
      dispatch(
        updateWifiState({
          failureMessage: error.userMessage ?? 'The file could not be sent.',
        }),
      );
    }
    throw error;
  }
  dispatch(updateSettings({ lastWifiTransferAt: getCurrentInstant() }));
  return true;
}

export const { endpoints: transferEndpoints } = api.injectEndpoints({
  endpoints: ({ query, mutation }) => ({
    pickFile: mutation({
      queryFn: createQueryFn(({ services }) => services.documents.pickFile()),
    }),
    saveFile: mutation({
      queryFn: createQueryFn(({ services }, file) =>
        services.documents.saveFile(file),
      ),
    }),
    shareFile: mutation({
      queryFn: createQueryFn(({ services }, file) =>
        services.share.shareContent({ files: [file], subject: file.name }),
      ),
    }),
    sendOverWifi: mutation({ queryFn: createQueryFn(sendToStoredAddress) }),

    readRegisterFile: mutation({ queryFn: createQueryFn(readRegisterFile) }),
    planImport: mutation({ queryFn: createQueryFn(planImport) }),
    commitImport: mutation({
      queryFn: createQueryFn(commitImport),
      invalidatesTags: ALL_TAGS,
    }),
    undoImport: mutation({ queryFn: createQueryFn(undoImport) }),
    findImportToUndo: query({
      queryFn: createQueryFn(findImportToUndo),
      providesTags: ALL_TAGS,
    }),
    exportTestsCsv: mutation({ queryFn: createQueryFn(exportTestsCsv) }),

    createBackup: mutation({
      queryFn: createQueryFnWithSettings(createBackup),
    }),
    exportDatabaseFile: mutation({
      queryFn: createQueryFn(exportDatabaseFile),
    }),
    inspectBackup: mutation({ queryFn: createQueryFn(inspectBackup) }),
    commitRestore: mutation({
      queryFn: createQueryFnWithSettings(commitRestore),
    }),
    discardRestoreCandidate: mutation({
      queryFn: createQueryFn(discardRestoreCandidate),
    }),
    listSnapshots: query({
      queryFn: createQueryFn(listSnapshots),
      providesTags: ['Snapshots'],
    }),
    runDailyMaintenance: mutation({
      queryFn: createQueryFn(runDailyMaintenance),
      invalidatesTags: ['Snapshots'],
    }),
    findOldestUnbackedSaveTime: query({
      queryFn: createReadFn(findOldestUnbackedSaveTime),
      providesTags: ['Records'],
    }),
  }),
});
