// A script is the stages of one run, played control.stepDelayMs apart. A stage is
// `{ lines, waitsForProceed }` or `{ dropsConnection }`. Error codes, result 999
// and every test ID but 80 are invented; the driver interprets none of them.
export const TESTER_SCENARIOS = {
  pass: 'Passes',
  failInsulation: 'Fails insulation',
  failUnknownStep: 'Fails a step with no row',
  disconnect: 'Disconnects mid-run',
  errorReply: 'Reports an error',
  aborted: 'Cancelled on the tester',
  unknownUnit: 'Sends an unknown unit',
  missingReading: 'Omits a reading',
  prompt: 'Pauses with a prompt',
  silent: 'Does not respond',
};

function createStep(testId, valuesByResultId, status = 'pass') {
  const resultLines = Object.entries(valuesByResultId).map(([id, value]) => {
    const resultField = value ? `RESULT ${id} = ${value}` : `RESULT ${id}`;
    return `ST; ${resultField}; STATUS ${id} = ${status}`;
  });
  return {
    lines: [
      `ST; START ${testId}`,
      ...resultLines,
      `ST; STATUS = ${status}`,
      'ST; END',
    ],
  };
}

const createEnding = status => ({
  lines: [`AT; STATUS = ${status}`, 'AT; END'],
});

const EARTH = createStep(80, { 135: '0.05 Ohm' });
const INSULATION = createStep(81, { 139: '>199.9 MOhm' });
const LEAKAGE = createStep(82, { 148: '0.21 mA' });
const TOUCH_CURRENT = createStep(83, { 150: '25 uA' });
const POLARITY = createStep(84, { 151: null });
const TRIP_1X = createStep(85, { 116: '24 ms', 117: '28 ms' });
const TRIP_5X = createStep(85, { 120: '12 ms', 121: '9 ms' });

const STEPS_BY_SEQUENCE_NAME = new Map([
  ['Plugmark Class I', [EARTH, INSULATION, LEAKAGE]],
  ['Plugmark Class II', [INSULATION, TOUCH_CURRENT]],
  ['Plugmark Lead', [EARTH, INSULATION, POLARITY]],
  ['Plugmark PRCD', [EARTH, INSULATION, POLARITY, TRIP_1X, TRIP_5X]],
  ['Earth and insulation', [EARTH, INSULATION]],
]);

const PAUSE = {
  lines: ['AT; PAUSE; TEXT = Switch the appliance on'],
  waitsForProceed: true,
};

const SCRIPT_BUILDERS = {
  pass: steps => [...steps, createEnding('pass')],
  failInsulation: steps => [
    ...steps.slice(0, steps.indexOf(INSULATION)),
    createStep(81, { 139: '0.42 MOhm' }, 'fail'),
    createEnding('fail'),
  ],
  failUnknownStep: steps => [
    ...steps,
    createStep(99, { 999: '3.4 kW' }, 'fail'),
    createEnding('fail'),
  ],
  disconnect: steps => [steps[0], { dropsConnection: true }],
  errorReply: steps => [steps[0], { lines: ['ERROR 9 Instrument overheated'] }],
  aborted: steps => [steps[0], createEnding('cancel')],
  unknownUnit: steps => [
    ...steps.map(step =>
      step === INSULATION ? createStep(81, { 139: '5 nS' }) : step,
    ),
    createEnding('pass'),
  ],
  missingReading: steps => [
    ...steps.filter(step => step !== INSULATION),
    createEnding('pass'),
  ],
  prompt: steps => [steps[0], PAUSE, ...steps.slice(1), createEnding('pass')],
};

/** Returns null if the tester holds no sequence called `sequenceName`. */
export function createScript(sequenceName, scenario) {
  if (scenario === 'silent') {
    return [{ lines: [] }];
  }
  const steps = STEPS_BY_SEQUENCE_NAME.get(sequenceName);
  return steps
    ? [{ lines: ['AT; START'] }, ...SCRIPT_BUILDERS[scenario](steps)]
    : null;
}
