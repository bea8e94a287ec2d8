import { restartReplyTimeout, throwIfErrorLine } from './createChannel';
import { escapeText, parseErrorText } from './lines';
import { listReadings } from './results';
import { completeRun, INITIAL_RUN_STATE, reduceRunState } from './runState';
import { createTesterError } from './testerErrors';

// The tester is silent for as long as a step measures.
const STEP_TIMEOUT_MS = 90000;

/** Starts one run of `setup`. Returns `{ promise, stopRun, answerPrompt }`. */
export function startRun(channel, setup, emitEvent) {
  let state = INITIAL_RUN_STATE;
  let sequenceReply = null;
  let stopError = null;

  /** The tester waits indefinitely at a prompt, so a prompt suspends the timeout. */
  function updateState(nextState) {
    const previousState = state;
    state = nextState;
    if (state.prompt) {
      sequenceReply.cancelTimeout();
    } else if (!sequenceReply.isSettled) {
      restartReplyTimeout(sequenceReply, STEP_TIMEOUT_MS);
    }
    if (state.results !== previousState.results) {
      emitEvent({ type: 'readings', readings: listReadings(state.results) });
    }
    if (state.prompt !== previousState.prompt) {
      emitEvent({ type: 'prompt', prompt: state.prompt });
    }
  }

  function receiveLine(line, reply) {
    if (state === INITIAL_RUN_STATE && parseErrorText(line) !== null) {
      throw createTesterError(
        'sequenceRejected',
        `START_AUTOTEST "${setup.sequenceName}" was answered with ${line}`,
        setup.sequenceName,
      );
    }
    throwIfErrorLine(line);
    updateState(reduceRunState(state, line));
    if (state.isEnded) {
      reply.resolve(completeRun(state, setup));
    }
  }

  /**
   * The tester replies in order. The first query drains stale DONE and ERROR
   * replies, RESET ends any earlier sequence, and the last query drains its lines.
   */
  async function synchronizeTester() {
    if (!(await channel.queryIsEnabled())) {
      await channel.executeCommand('ENABLE = 1');
    }
    await channel.executeCommand('RESET');
    await channel.queryIsEnabled();
  }

  async function discardSequence() {
    const { isEnded } = state;
    updateState(INITIAL_RUN_STATE);
    if (!isEnded) {
      await channel.sendLine('ACTION = Stop_test');
      await channel.sendLine('ACTION = Break');
    }
  }

  async function executeRun() {
    channel.assertConnected();
    await synchronizeTester();
    // A stop between two requests had no pending request to reject.
    if (stopError) {
      throw stopError;
    }
    sequenceReply = channel.sendRequest(
      [
        'START_AUTOTEST',
        `NAME = ${escapeText(setup.sequenceName)}`,
        'SEND_ST_INFO',
      ],
      receiveLine,
    );
    try {
      return await sequenceReply.promise;
    } catch (error) {
      // On a closed link this throws the disconnect error in place of `error`.
      await discardSequence();
      throw error;
    }
  }

  return {
    promise: executeRun(),

    stopRun() {
      stopError = createTesterError('stopped', 'stopTest ended the run');
      channel.rejectRequest(stopError);
    },

    /** Ignores an action that is not on offer, such as that of a second tap. */
    async answerPrompt(action) {
      if (state.prompt?.actions.some(offer => offer.action === action)) {
        updateState({ ...state, prompt: null });
        await channel
          .sendLine(`ACTION = ${action}`)
          .catch(sequenceReply.reject);
      }
    },
  };
}
