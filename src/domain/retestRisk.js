const MIN_RETEST_MONTHS = 1;
export const MAX_RETEST_MONTHS = 60;

export const ENVIRONMENTS = {
  office: 'Office or shop',
  hotel: 'Hotel',
  school: 'School',
  industrial: 'Industrial or commercial kitchen',
  construction: 'Construction',
};

export const PORTABILITIES = {
  stationary: 'Stationary',
  it: 'IT',
  movable: 'Movable',
  portable: 'Portable',
  handHeld: 'Hand-held',
  fixed: 'Fixed',
};

const STATIC = ['stationary', 'it'];
const MOBILE = ['movable', 'portable', 'handHeld'];

// Each interval pair is [formal visual, combined inspection and test] in months.
const LOW_RISK_ROWS = [
  { portabilities: STATIC, classI: [24, 60], classII: [24, 'none'] },
  {
    portabilities: ['movable', 'portable'],
    classI: [12, 24],
    classII: [24, 'none'],
  },
  { portabilities: ['handHeld'], classI: [12, 24], classII: [12, 'none'] },
  { portabilities: ['fixed'], classI: [24, 48], classII: [24, 'none'] },
];
const INTERVAL_ROWS = {
  office: LOW_RISK_ROWS,
  hotel: LOW_RISK_ROWS,
  school: [
    { portabilities: STATIC, classI: ['none', 12], classII: [12, 48] },
    { portabilities: MOBILE, classI: [6, 12], classII: [12, 48] },
    { portabilities: ['fixed'], classI: [12, 36], classII: [12, 48] },
  ],
  industrial: [
    { portabilities: STATIC, classI: ['none', 24], classII: ['none', 24] },
    { portabilities: ['movable'], classI: [6, 12], classII: [6, 24] },
    {
      portabilities: ['portable', 'handHeld'],
      classI: [6, 12],
      classII: [6, 12],
    },
    { portabilities: ['fixed'], classI: [12, 24], classII: [12, 48] },
  ],
  construction: [
    {
      portabilities: Object.keys(PORTABILITIES),
      classI: [1, 3],
      classII: [1, 3],
    },
  ],
  public: [
    { portabilities: STATIC, classI: [1, 12], classII: [12, 24] },
    { portabilities: MOBILE, classI: ['weekly', 6], classII: [6, 12] },
    { portabilities: ['fixed'], classI: [12, 36], classII: [12, 36] },
  ],
};

const VISUAL_NOTES = {
  weekly:
    'The table suggests a weekly visual check. One month is the shortest period that can be recorded.',
  none: 'The table suggests no separate visual inspection, so it follows the electrical period.',
};
const ELECTRICAL_NOTES = {
  none: 'The table suggests no routine electrical test, so the longest period, 60 months, is used.',
};
const CONSTRUCTION_NOTE =
  'These periods are for 110 V equipment. 230 V equipment on a construction site needs a monthly test.';

function lookUpIntervals(environment, { testType, portability }) {
  const row = INTERVAL_ROWS[environment].find(({ portabilities }) =>
    portabilities.includes(portability),
  );
  const isClassII = testType === 'ClassII';
  const [visual, combined] = isClassII ? row.classII : row.classI;
  const electricalMonths = combined === 'none' ? MAX_RETEST_MONTHS : combined;
  const visualMonths =
    { weekly: MIN_RETEST_MONTHS, none: electricalMonths }[visual] ?? visual;
  const source = [
    ENVIRONMENTS[environment] ?? 'Used by the public',
    PORTABILITIES[portability],
    isClassII ? 'Class II' : 'Class I',
  ].join(' · ');
  return {
    visual: { months: visualMonths, source, note: VISUAL_NOTES[visual] },
    electrical: {
      months: electricalMonths,
      source,
      note: ELECTRICAL_NOTES[combined],
    },
  };
}

function selectShortest(intervals) {
  return intervals.reduce((shortest, interval) =>
    interval.months < shortest.months ? interval : shortest,
  );
}

/** Suggests retest periods, with the table rows and notes behind them. */
export function suggestRetestPeriods({
  testType,
  environment,
  userType,
  portability,
}) {
  const environments =
    userType === 'public' ? [environment, 'public'] : [environment];
  const candidates = environments.map(name =>
    lookUpIntervals(name, { testType, portability }),
  );
  const visual = selectShortest(candidates.map(row => row.visual));
  const electrical = selectShortest(candidates.map(row => row.electrical));
  return {
    visualRetestMonths: visual.months,
    electricalRetestMonths: electrical.months,
    sources: [...new Set([visual.source, electrical.source])],
    notes: [
      visual.note,
      electrical.note,
      environment === 'construction' && CONSTRUCTION_NOTE,
    ].filter(Boolean),
  };
}

export function isValidRetestPeriod(months) {
  return (
    Number.isInteger(months) &&
    months >= MIN_RETEST_MONTHS &&
    months <= MAX_RETEST_MONTHS
  );
}
