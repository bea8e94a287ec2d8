// A prompt is `{ message, actions: [{ label, action }] }`. One without actions
// is answered on the instrument.
const PROCEED_ACTION = { label: 'Continue', action: 'Proceed' };

export const INSPECTION_PROMPT = {
  message: 'Complete the inspection on the tester.',
  actions: [],
};

export const STEP_END_PROMPT = {
  message: 'The tester has finished a step and is waiting to continue.',
  actions: [PROCEED_ACTION],
};

export const PROMPTS_BY_TOUCH_TEST_STATE = new Map([
  [
    'REQUIRED',
    { message: 'Complete the touch test on the tester.', actions: [] },
  ],
  [
    'FAILED',
    {
      message: 'The touch test failed. Check the tester’s screen.',
      actions: [],
    },
  ],
  ['PASSED', null],
]);

export function createPausePrompt(fields) {
  return {
    message:
      fields.find(({ name }) => name === 'TEXT')?.value ||
      'The tester has paused.',
    actions: [PROCEED_ACTION],
  };
}

/** A MSG line ends with the text of a dialog on the instrument's screen. */
export function createDialogPrompt(fields) {
  const { value } = fields.at(-1);
  return {
    message: value
      ? `Answer on the tester: ${value}`
      : 'Answer the message on the tester.',
    actions: [],
  };
}
