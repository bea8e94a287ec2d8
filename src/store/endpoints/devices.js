import { listTestSetups } from '../../database/testSetups';
import { applyCompletedRun, applySetup } from '../../domain/draft/testerRun';
import { computeOutcome } from '../../domain/outcome';
import { formatRunSpeech, formatSetupSpeech } from '../../formats/speech';
import {
  deleteTestSetup,
  saveTestSetup,
} from '../../workflows/records/testSetups';
import { api, createQueryFn, createReadFn } from '../api';
import { endRun, releaseTester, requestStop, startRun } from '../devicesSlice';
import { updateSettings } from '../settingsSlice';
import { transformTestDraft } from '../testDraftThunks';

// `deviceKind` is 'tester' or 'printer'.
function getDriver({ testerLink, labelPrinter }, deviceKind) {
  return deviceKind === 'tester' ? testerLink : labelPrinter;
}

function rememberDevice(deviceKind, { id, name }) {
  return updateSettings({
    [`${deviceKind}Id`]: id,
    [`${deviceKind}Name`]: name,
  });
}

async function connectDevice(runtime, { deviceKind, device }, { dispatch }) {
  await getDriver(runtime, deviceKind).connect(device.id);
  dispatch(rememberDevice(deviceKind, device));
}

async function forgetDevice(runtime, deviceKind, { dispatch }) {
  dispatch(rememberDevice(deviceKind, { id: null, name: null }));
  if (deviceKind === 'tester') {
    dispatch(releaseTester());
  }
  await getDriver(runtime, deviceKind).disconnect();
}

/**
 * Runs `setup`, or repeats the last one when it is null, and returns the updated
 * draft. The draft takes readings only if the run completes.
 */
async function runTester(
  { testerLink, services },
  { testDraft, setup },
  { dispatch, getState, settings },
) {
  const activeSetup = setup ?? testerLink.getLastSetup();
  const speak = text => settings.voice && services.speech.speak(text);
  dispatch(startRun(activeSetup));
  // If this run is discarded, an earlier run's pass must not stand in for it.
  if (
    testDraft.source === 'tester' &&
    computeOutcome(testDraft).electricalStatus === 'pass'
  ) {
    dispatch(
      transformTestDraft(testDraft, draft => applySetup(draft, activeSetup)),
    );
  }
  try {
    await testerLink.connect(settings.testerId);
    if (getState().devices.run.isStopRequested) {
      return null;
    }
    speak(formatSetupSpeech(applySetup(testDraft, activeSetup)));
    if (setup) {
      await testerLink.sendSetup(setup);
    }
    const run = await (setup ? testerLink.runTest() : testerLink.repeatLast());
    const testedDraft = dispatch(
      transformTestDraft(testDraft, draft => ({
        ...applyCompletedRun(applySetup(draft, activeSetup), run),
        isEdited: true,
      })),
    );
    if (testedDraft) {
      speak(formatRunSpeech(testedDraft));
    }
    return testedDraft;
  } finally {
    dispatch(endRun(testerLink.getLastSetup()));
  }
}

/** The request is recorded, because the link ignores Stop while it is connecting. */
function stopTester({ testerLink }, _, { dispatch }) {
  dispatch(requestStop());
  return testerLink.stopTest();
}

export const { endpoints: deviceEndpoints } = api.injectEndpoints({
  endpoints: ({ query, mutation }) => ({
    connectDevice: mutation({ queryFn: createQueryFn(connectDevice) }),
    forgetDevice: mutation({ queryFn: createQueryFn(forgetDevice) }),
    runTester: mutation({ queryFn: createQueryFn(runTester) }),
    stopTester: mutation({
      queryFn: createQueryFn(stopTester),
    }),
    answerTesterPrompt: mutation({
      queryFn: createQueryFn(({ testerLink }, action) =>
        testerLink.answerPrompt(action),
      ),
    }),
    listTestSetups: query({
      queryFn: createReadFn(listTestSetups),
      providesTags: ['Setups'],
    }),
    saveTestSetup: mutation({
      queryFn: createQueryFn(saveTestSetup),
      invalidatesTags: ['Setups'],
    }),
    deleteTestSetup: mutation({
      queryFn: createQueryFn(deleteTestSetup),
      invalidatesTags: ['Setups'],
    }),
  }),
});
