import { formatApplianceId } from '../../domain/applianceIds';
import { isSameText } from '../../domain/text';
import { formatResultSpeech } from '../../formats/speech';
import { deleteTestRecord } from '../../workflows/testing/deleteTestRecord';
import {
  saveTestCorrection,
  saveTestRecord,
} from '../../workflows/testing/saveTestRecord';
import { api, createQueryFn } from '../api';
import { addRecentSave, removeRecentSave } from '../recentSavesSlice';
import { updateSettings } from '../settingsSlice';
import { clearTestDraft } from '../testDraftSlice';
import { refreshTestDraft, replaceTestDraft } from '../testDraftThunks';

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
  if (consumedId) {
    dispatch(
      updateSettings({
        nextIdNumber: Math.max(settings.nextIdNumber, consumedId.number + 1),
      }),
    );
  }
  const save = { testRecord, undoData, consumedId };
  if (undoData) {
    dispatch(addRecentSave(save));
  }
  if (settings.voice) {
    runtime.services.speech.speak(formatResultSpeech(testRecord));
  }
  // The test is stored, so a failure to start the next must not report otherwise.
  await dispatch(
    replaceTestDraft({ siteId, locationName, description: nextDescription }),
  ).catch(() => dispatch(clearTestDraft('new')));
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
