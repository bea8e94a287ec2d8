export const VISUAL_QUESTION_GROUPS = [
  {
    title: 'Plug',
    questions: [
      { code: 'plug_condition', text: 'No cracks, bent pins or scorching' },
      {
        code: 'plug_pin_insulation',
        text: 'Only live and neutral pins sleeved',
      },
      { code: 'plug_wiring', text: 'Terminals tight and correct' },
      { code: 'fuse_rating', text: 'BS 1362 fuse of the right rating' },
    ],
  },
  {
    title: 'Flex',
    questions: [
      { code: 'cable_condition', text: 'No cuts, fraying or taped joints' },
      { code: 'cord_grip', text: 'Gripped at both ends' },
      { code: 'cable_rating', text: 'Size and length suit the load' },
      { code: 'cable_routing', text: 'Not trapped, kinked or a trip hazard' },
    ],
  },
  {
    title: 'Appliance',
    questions: [
      {
        code: 'enclosure_condition',
        text: 'No damaged, loose or missing parts',
      },
      { code: 'thermal_damage', text: 'No sign of overheating' },
      { code: 'user_reported_faults', text: 'No fault reported by its user' },
    ],
  },
  {
    title: 'Surroundings',
    questions: [
      {
        code: 'environment_suitability',
        text: 'Suits the conditions and the work',
      },
      { code: 'ventilation', text: 'Vents clear, no liquids above' },
      { code: 'socket_condition', text: 'Socket undamaged and secure' },
      { code: 'isolation_access', text: 'Switch or plug within reach' },
      { code: 'rcd_protection', text: 'RCD protection suits the use' },
    ],
  },
];

export const VISUAL_QUESTIONS = VISUAL_QUESTION_GROUPS.flatMap(
  group => group.questions,
);

export const VISUAL_ANSWER_LABELS = { pass: 'Pass', fail: 'Fail', na: 'N/A' };

/** `visualAnswers` maps a question code to 'pass', 'fail' or 'na'. */
export function countUnansweredQuestions(visualAnswers) {
  return VISUAL_QUESTIONS.filter(({ code }) => !visualAnswers[code]).length;
}

export function listFailedQuestions(visualAnswers) {
  return VISUAL_QUESTIONS.filter(({ code }) => visualAnswers[code] === 'fail');
}

export function passUnansweredQuestions(visualAnswers) {
  return Object.fromEntries(
    VISUAL_QUESTIONS.map(({ code }) => [code, visualAnswers[code] ?? 'pass']),
  );
}
