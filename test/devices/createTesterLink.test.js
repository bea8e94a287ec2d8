import { createBluetooth } from '../../dev/standIns/bluetooth/createBluetooth';
import { createTesterLink } from '../../src/devices/createTesterLink';
import { getDefaultSetup } from '../../src/domain/testSetups';
import { settlePromise } from './support/scriptedBluetooth';

const DISCARDED_SCENARIOS = [
  ['disconnect', 'disconnected', 'Tester disconnected'],
  [
    'errorReply',
    'errorReply',
    'The tester reported an error (9 Instrument overheated)',
  ],
  ['aborted', 'aborted', 'The tester did not finish the sequence'],
  ['unknownUnit', 'unknownUnit', 'Insulation arrived in an unknown unit'],
  [
    'missingReading',
    'missingReading',
    'Insulation is missing from the tester’s readings',
  ],
  ['silent', 'timeout', 'The tester stopped responding'],
];

let control;
let testerLink;
let events;

const listResults = ({ readings }) => readings.map(({ result }) => result);
const listEvents = type => events.filter(event => event.type === type);

function runScenario(scenario) {
  control.testerScenario = scenario;
  return settlePromise(testerLink.runTest());
}

beforeEach(async () => {
  jest.useFakeTimers();
  const simulated = createBluetooth();
  control = simulated.control;
  testerLink = createTesterLink(simulated.bluetooth);
  await testerLink.connect('tester-1');
  await testerLink.sendSetup(getDefaultSetup('ClassI'));
  events = [];
  testerLink.subscribe(event => events.push(event));
});

afterEach(() => jest.useRealTimers());

describe('runTest', () => {
  test.each([
    ['ClassI', ['0.05', '>199.9', '0.21']],
    ['ClassII', ['>199.9', '0.025']],
    ['Lead', ['0.05', '>199.9', 'Correct']],
    ['PRCD', ['0.05', '>199.9', 'Correct', '28', '12']],
  ])(
    'resolves with the readings of the default %s setup',
    async (testType, results) => {
      const setup = getDefaultSetup(testType);
      await testerLink.sendSetup(setup);
      expect(await runScenario('pass')).toEqual({
        isFailedByTester: false,
        readings: setup.steps.map(({ kind }, index) => ({
          kind,
          result: results[index],
          isFailedByTester: false,
        })),
      });
    },
  );

  test('emits all readings so far after each step', async () => {
    await runScenario('pass');
    expect(listEvents('readings').map(listResults)).toEqual([
      ['0.05'],
      ['0.05', '>199.9'],
      ['0.05', '>199.9', '0.21'],
    ]);
  });

  test('resolves a sequence that stops at a failed step', async () => {
    expect(await runScenario('failInsulation')).toEqual({
      isFailedByTester: true,
      readings: [
        { kind: 'earthBond', result: '0.05', isFailedByTester: false },
        { kind: 'insulation', result: '0.42', isFailedByTester: true },
      ],
    });
  });

  test('fails the run for a step that has no measurement kind', async () => {
    expect((await runScenario('failUnknownStep')).isFailedByTester).toBe(true);
  });

  test('names a sequence that the tester does not hold', async () => {
    await testerLink.sendSetup({
      ...getDefaultSetup('ClassI'),
      sequenceName: 'Ovens',
    });
    expect(await runScenario('pass')).toMatchObject({
      code: 'sequenceRejected',
      userMessage: expect.stringContaining('“Ovens”'),
    });
  });

  test('rejects when no tester is connected', async () => {
    await testerLink.disconnect();
    expect((await runScenario('pass')).code).toBe('disconnected');
  });

  test('rejects a second run without disturbing the first', async () => {
    const firstRun = testerLink.runTest();
    await expect(testerLink.runTest()).rejects.toMatchObject({ code: 'busy' });
    expect((await settlePromise(firstRun)).readings).toHaveLength(3);
  });

  test('leaves no timer running after a run', async () => {
    const run = testerLink.runTest();
    await jest.advanceTimersByTimeAsync(5 * control.stepDelayMs);
    await run;
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe.each(DISCARDED_SCENARIOS)(
  'the %s scenario',
  (scenario, code, cause) => {
    test('rejects with its own message', async () => {
      expect(await runScenario(scenario)).toMatchObject({
        code,
        userMessage: `${cause} – test not recorded`,
      });
    });

    test('withdraws any readings that were emitted', async () => {
      await runScenario(scenario);
      expect(listEvents('readings').at(-1)?.readings ?? []).toEqual([]);
    });

    test('does not affect a retry', async () => {
      await runScenario(scenario);
      await testerLink.connect('tester-1');
      expect(listResults(await runScenario('pass'))).toEqual([
        '0.05',
        '>199.9',
        '0.21',
      ]);
    });
  },
);

describe('repeatLast', () => {
  test('rejects before the first run', async () => {
    expect(testerLink.getLastSetup()).toBeNull();
    await expect(testerLink.repeatLast()).rejects.toMatchObject({
      code: 'noSetup',
    });
  });

  test('runs the previous setup rather than the selected one', async () => {
    await runScenario('pass');
    await testerLink.sendSetup(getDefaultSetup('PRCD'));
    expect(
      (await settlePromise(testerLink.repeatLast())).readings,
    ).toHaveLength(3);
    expect(testerLink.getLastSetup()).toEqual(getDefaultSetup('ClassI'));
  });

  test('copies no reading from the previous run', async () => {
    await runScenario('pass');
    control.testerScenario = 'failInsulation';
    expect(listResults(await settlePromise(testerLink.repeatLast()))).toEqual([
      '0.05',
      '0.42',
    ]);
  });
});

test.each(['stopTest', 'disconnect'])(
  '%s rejects the active run as stopped',
  async method => {
    const outcome = testerLink.runTest().catch(error => error);
    await jest.advanceTimersByTimeAsync(control.stepDelayMs);
    await testerLink[method]();
    expect((await outcome).code).toBe('stopped');
  },
);

test('a prompt holds the run without a timeout until it is answered', async () => {
  control.testerScenario = 'prompt';
  const run = testerLink.runTest();
  await jest.runAllTimersAsync();
  expect(events.at(-1).prompt).toEqual({
    message: 'Switch the appliance on',
    actions: [{ label: 'Continue', action: 'Proceed' }],
  });
  await testerLink.answerPrompt('Proceed');
  expect((await settlePromise(run)).readings).toHaveLength(3);
  expect(listEvents('prompt').at(-1).prompt).toBeNull();
});
