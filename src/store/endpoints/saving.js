import { formatApplianceId } from '../../domain/applianceIds';
import { isSameText } from '../../domain/text';
import { formatResultSpeech } from '../../formats/speech';
import { deleteTestRecord } from '../../workflows/testing/deleteTestRecord';
import {
  saveTestCorrection,
  saveTestRecord,
} from '../../workflows/testing/saveTestRecord';
import { startTestDraft } from '../../workflows/testing/startTestDraft';
import { api, createQueryFn } from '../api';
import { addRecentSave, removeRecentSave } from '../recentSavesSlice';
import { updateSettings } from '../settingsSlice';
import { clearTestDraft, setTestDraft } from '../testDraftSlice';
import { refreshTestDraft } from '../testDraftThunks';

/** Saves the new-test draft and starts the next one in the same location. */
async function saveTest(
  runtime,
  { testDraft, nextDescription },
  { dispatch, settings },
) {
  const { testRecord, undoData } = await saveTestRecord(runtime, {
    testDraft,
    settings,
  });
  const { generatedId, siteId, locationName } = testDraft;
  const consumedId = isSameText(testRecord.applianceId, generatedId.applianceId)
    ? generatedId
    : null;
  const nextIdNumber = Math.max(
    settings.nextIdNumber,
    consumedId ? consumedId.number + 1 : 0,
  );
  // The test is stored, so a failure to start the next must not report otherwise.
  const nextDraft = await startTestDraft(runtime, {
    siteId,
    locationName,
    description: nextDescription,
    settings: { ...settings, nextIdNumber },
  }).catch(() => null);

  // Consecutive dispatches render once.
  const save = { testRecord, undoData, consumedId };
  dispatch(updateSettings({ nextIdNumber }));
  dispatch(nextDraft ? setTestDraft(nextDraft) : clearTestDraft('new'));
  if (undoData) {
    dispatch(addRecentSave(save));
  }
  if (settings.voice) {
    runtime.services.speech.speak(formatResultSpeech(testRecord));
  }
  return save;
}

async function undoSave(
  runtime,
  { testRecord, undoData, consumedId },
  { dispatch, settings },
) {
  await deleteTestRecord(runtime, { testId: testRecord.id, undoData });
  dispatch(removeRecentSave(testRecord.id));
  const isInCurrentSequence =
    consumedId &&
    formatApplianceId({ ...settings, nextIdNumber: consumedId.number }) ===
      consumedId.applianceId;
  if (isInCurrentSequence) {
    dispatch(
      updateSettings({
        nextIdNumber: Math.min(settings.nextIdNumber, consumedId.number),
      }),
    );
    await Promise.allSettled([dispatch(refreshTestDraft())]);
  }
}

async function saveCorrection(runtime, testDraft, { dispatch }) {
  await saveTestCorrection(runtime, testDraft);
  dispatch(removeRecentSave(testDraft.id));
  dispatch(clearTestDraft('edit'));
}

const invalidatesTags = ['Records', 'PrintQueue'];

export const { endpoints: savingEndpoints } = api.injectEndpoints({
  endpoints: ({ mutation }) => ({
    saveTest: mutation({ queryFn: createQueryFn(saveTest), invalidatesTags }),
    undoSave: mutation({ queryFn: createQueryFn(undoSave), invalidatesTags }),
    saveCorrection: mutation({
      queryFn: createQueryFn(saveCorrection),
      invalidatesTags,
    }),
  }),
});
