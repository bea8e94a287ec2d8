import { createTesterLink } from '../../../src/devices/createTesterLink';
import {
  createScriptedBluetooth,
  NORDIC_UART_UUID,
  settlePromise,
} from '../support/scriptedBluetooth';
import {
  buildSetup,
  connectScriptedTester,
  EARTH_PASS,
  formatEnding,
  formatLines,
  formatStep,
  isStartCommand,
} from '../support/scriptedTester';

const PASSING_REPLY = EARTH_PASS + formatEnding('pass');
const STOP_COMMANDS = ['BB; ACTION = Stop_test', 'BB; ACTION = Break'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a run that is still active after the tester has sent `lines`. */
async function startOpenRun(...lines) {
  const tester = await connectScriptedTester({
    fragments: [formatLines('AT; START', ...lines)],
  });
  const outcome = tester.testerLink.runTest().catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  tester.device.commands = [];
  return { ...tester, outcome };
}

describe('commands', () => {
  test('a run starts after the synchronisation barrier', async () => {
    const { testerLink, device } = await connectScriptedTester({
      fragments: [PASSING_REPLY],
    });
    await testerLink.runTest();
    expect(device.commands).toEqual([
      'BB; STATUS',
      'BB; ENABLE = 1',
      'BB; RESET',
      'BB; STATUS',
      'BB; START_AUTOTEST; NAME = Sequence; SEND_ST_INFO',
    ]);
  });

  test('a sequence name cannot add a field or a line', async () => {
    const { testerLink, device } = await connectScriptedTester({
      fragments: [PASSING_REPLY],
      setup: buildSetup([], '5%; SAVE_RESULT\r\nBB'),
    });
    await testerLink.runTest();
    expect(device.commands.at(-1)).toBe(
      'BB; START_AUTOTEST; NAME = 5%25%3B SAVE_RESULT%0D%0ABB; SEND_ST_INFO',
    );
  });

  test.each([
    [NORDIC_UART_UUID, '6e400002-b5a3-f393-e0a9-e50e24dcca9e', true],
    [
      '49535343-fe7d-4ae5-8fa9-9fafd205e455',
      '49535343-8841-43f4-a8d4-ecbe34729bb3',
      true,
    ],
    [
      '0000ffe0-0000-1000-8000-00805f9b34fb',
      '0000ffe1-0000-1000-8000-00805f9b34fb',
      false,
    ],
  ])(
    'an adapter with service %s is written at %s',
    async (serviceUuid, characteristicUuid, withResponse) => {
      const { device } = await connectScriptedTester({ serviceUuid });
      expect(device.writes).toMatchObject([
        { serviceUuid, characteristicUuid, withResponse },
      ]);
    },
  );

  test('connect rejects an adapter that has no tester behind it', async () => {
    const { bluetooth } = createScriptedBluetooth({
      serviceUuid: NORDIC_UART_UUID,
      commandPattern: /\r$/,
      getReply: () => [],
    });
    const error = await settlePromise(
      createTesterLink(bluetooth).connect('adapter-1'),
    );
    expect(error.code).toBe('unreachable');
  });

  test('disconnect stops the run, then leaves Black Box mode', async () => {
    const { testerLink, device } = await startOpenRun();
    await testerLink.disconnect();
    expect(device.commands).toEqual([...STOP_COMMANDS, 'BB; ENABLE = 0']);
  });
});

describe('the barrier', () => {
  test.each(['BB; STATUS', 'BB; ENABLE = 1', 'BB; RESET'])(
    'drops an earlier run that arrives before the reply to %s',
    async delayedCommand => {
      const { testerLink, device } = await connectScriptedTester({
        fragments: [formatStep(135, '0.9 Ohm', 'fail') + formatEnding('fail')],
      });
      const { getReply } = device;
      device.getReply = command => [
        command === delayedCommand ? PASSING_REPLY : '',
        ...getReply(command),
      ];
      expect((await testerLink.runTest()).readings).toEqual([
        { kind: 'earthBond', result: '0.9', isFailedByTester: true },
      ]);
    },
  );

  test.each([
    formatLines('DONE', 'ERROR 2 Invalid command'),
    'BB; ST; RESULT 135 = 0.',
  ])('drops the stale text %j', async staleText => {
    const { testerLink, device } = await connectScriptedTester({
      fragments: [PASSING_REPLY],
    });
    const run = testerLink.runTest();
    device.sendText(staleText);
    expect((await run).readings).toHaveLength(1);
  });

  test.each([
    ['timeout', []],
    ['errorReply', [formatLines('ERROR 4 Busy')]],
  ])('starts no sequence when RESET ends in %s', async (code, resetReply) => {
    const { testerLink, device } = await connectScriptedTester();
    const { getReply } = device;
    device.getReply = command =>
      command === 'BB; RESET' ? resetReply : getReply(command);
    expect((await settlePromise(testerLink.runTest())).code).toBe(code);
    expect(device.commands.some(isStartCommand)).toBe(false);
  });

  test.each([1, 2, 3, 4])(
    'starts no sequence after a stop that follows reply %i',
    async replyCount => {
      const { testerLink, device } = await connectScriptedTester();
      const { getReply } = device;
      device.getReply = command => {
        device.sendText(getReply(command).join(''));
        if (device.commands.length === replyCount) {
          testerLink.stopTest();
        }
        return [];
      };
      expect((await settlePromise(testerLink.runTest())).code).toBe('stopped');
      expect(device.commands.some(isStartCommand)).toBe(false);
    },
  );
});

describe('a discarded run', () => {
  test('is stopped on the tester, and not retried, after a step times out', async () => {
    const { device, outcome } = await startOpenRun('ST; START 80');
    expect((await settlePromise(outcome)).code).toBe('timeout');
    expect(device.commands).toEqual(STOP_COMMANDS);
  });

  test('reports a disconnect when the stop command cannot be written', async () => {
    const { testerLink, device, outcome } = await startOpenRun();
    device.getReply = () => {
      throw new Error('GATT write failed');
    };
    await testerLink.stopTest();
    expect((await outcome).code).toBe('disconnected');
  });

  test('withdraws its prompt', async () => {
    const { testerLink, events } = await startOpenRun('AT; PAUSE');
    await testerLink.stopTest();
    expect(events.at(-1)).toEqual({ type: 'prompt', prompt: null });
  });
});

describe('prompts', () => {
  test.each([
    ['ST; TOUCH_TEST = REQUIRED', 'Complete the touch test', 0],
    ['ST; TOUCH_TEST = FAILED', 'touch test failed', 0],
    ['AT; STEP_END_DECISION', 'waiting to continue', 1],
    [
      'AT; PAUSE; TYPE = text; TEXT = Probe%3B 100%25 = on',
      'Probe; 100% = on',
      1,
    ],
    [
      'MSG 0; ASK 12; TEXT = Load too high. Proceed?',
      'Load too high. Proceed?',
      0,
    ],
    ['IS; START 3', 'Complete the inspection', 0],
  ])(
    '%s is emitted and never answered automatically',
    async (line, message, actionCount) => {
      const { device, events } = await startOpenRun(line);
      await jest.runAllTimersAsync();
      expect(events.at(-1).prompt.message).toContain(message);
      expect(events.at(-1).prompt.actions).toHaveLength(actionCount);
      expect(device.commands).toEqual([]);
    },
  );

  test('a double tap sends one answer', async () => {
    const { testerLink, device } = await startOpenRun('AT; PAUSE');
    await Promise.all([
      testerLink.answerPrompt('Proceed'),
      testerLink.answerPrompt('Proceed'),
    ]);
    expect(device.commands).toEqual(['BB; ACTION = Proceed']);
  });

  test('an action that the prompt does not offer is not sent', async () => {
    const { testerLink, device } = await startOpenRun(
      'ST; TOUCH_TEST = REQUIRED',
    );
    await testerLink.answerPrompt('Proceed');
    expect(device.commands).toEqual([]);
  });
});
