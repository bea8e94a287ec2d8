import { createChannel } from './blackBox/createChannel';
import { startRun } from './blackBox/startRun';
import { createTesterError } from './blackBox/testerErrors';
import { createEventEmitter } from './createEventEmitter';

/**
 * Drives a Metrel MI 3360. A run resolves to `{ readings, isFailedByTester }`,
 * where a reading is `{ kind, result, isFailedByTester }`, or rejects with a
 * UserFacingError. Listeners receive:
 * - `{ type: 'status', status }`
 * - `{ type: 'readings', readings }`: all so far, and none once discarded
 * - `{ type: 'prompt', prompt }`: `{ message, actions }`, or null when it ends
 */
export function createTesterLink(bluetooth) {
  const { emitEvent, subscribe } = createEventEmitter();
  const channel = createChannel(bluetooth, {
    onStatus: status => emitEvent({ type: 'status', status }),
  });
  let selectedSetup = null;
  let lastSetup = null;
  let activeRun = null;

  async function runSetup(setup) {
    if (activeRun) {
      throw createTesterError('busy', 'A run is already active');
    }
    if (!setup) {
      throw createTesterError('noSetup', 'There is no setup to run');
    }
    lastSetup = setup;
    activeRun = startRun(channel, setup, emitEvent);
    try {
      return await activeRun.promise;
    } finally {
      activeRun = null;
    }
  }

  /** Resolves once the run has ended. The run's own promise reports how. */
  async function stopTest() {
    if (activeRun) {
      activeRun.stopRun();
      await Promise.allSettled([activeRun.promise]);
    }
  }

  return {
    connect: channel.connect,
    subscribe,
    stopTest,
    runTest: () => runSetup(selectedSetup),
    repeatLast: () => runSetup(lastSetup),
    getLastSetup: () => lastSetup,

    /** Selects what `runTest` runs. The protocol names a sequence as it starts. */
    async sendSetup(setup) {
      selectedSetup = setup;
    },

    async answerPrompt(action) {
      await activeRun?.answerPrompt(action);
    },

    /** Stops any run and, if the link is still open, leaves Black Box mode. */
    async disconnect() {
      await stopTest();
      await Promise.allSettled([channel.sendLine('ENABLE = 0')]);
      await channel.disconnect();
    },
  };
}
