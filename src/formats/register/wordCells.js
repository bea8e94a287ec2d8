// Cells that hold one of a fixed set of words. An unknown word is a row error.
import { createCellError } from './rowErrors';

const PASS_WORDS = ['p', 'pass', 'passed'];
const FAIL_WORDS = ['f', 'fail', 'failed'];
const NO_VALUE_PATTERN =
  /^([-–—]+|n\/?a|n\/t|none|not\s(tested|applicable)|skip(ped)?)$/i;

/** Returns a function from text to the value whose words include it, or null. */
function createWordLookup(wordsByValue) {
  const valuesByWord = new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      words.map(word => [word, value]),
    ),
  );
  return text =>
    valuesByWord.get(text.toLowerCase().replace(/\s/g, '')) ?? null;
}

function createWordParser(findValue, expectation) {
  return function parseWord(text, column) {
    const value = findValue(text);
    if (value === null) {
      throw createCellError(text, column, expectation);
    }
    return value;
  };
}

/** Whether a cell is blank or holds a placeholder such as "-" or "N/A". */
export function isNoValue(text) {
  return text === '' || NO_VALUE_PATTERN.test(text);
}

export const findOutcome = createWordLookup({
  pass: PASS_WORDS,
  visualOnly: ['pass(visualonly)'],
  fail: FAIL_WORDS,
  information: ['i', 'info', 'information'],
});

export const findCheckStatus = createWordLookup({
  pass: [...PASS_WORDS, 'ok'],
  fail: FAIL_WORDS,
});

export const findPolarityStatus = createWordLookup({
  pass: [...PASS_WORDS, 'ok', 'correct', 'good'],
  fail: [...FAIL_WORDS, 'incorrect', 'reversed', 'crossed', 'open', 'short'],
});

// Class III has no test type here, so the first retest asks for one.
const findTestType = createWordLookup({
  ClassI: ['1', 'i', 'earthed'],
  ClassII: ['2', 'ii', 'di', 'doubleinsulated'],
  Lead: ['lead', 'iec', 'ieclead', 'cord', 'ext', 'extension', 'extensionlead'],
  PRCD: ['prcd', 'rcd'],
  unknown: ['unknown', '?', '3', 'iii', 'selv'],
});

export const parseOutcome = createWordParser(
  findOutcome,
  'Pass, Fail or Information',
);

export const parseCheckStatus = createWordParser(
  findCheckStatus,
  'Pass or Fail',
);

export const parseTestType = createWordParser(
  text => findTestType(text.replace(/^cl(ass)?/i, '')),
  'Class I, Class II, Lead or PRCD',
);

export const parseSource = createWordParser(
  createWordLookup({
    manual: ['manual'],
    tester: ['tester'],
    import: ['import'],
  }),
  'Manual, Tester or Import',
);

export const parseStatedFailure = createWordParser(
  createWordLookup({ tester: ['tester'], file: ['file'] }),
  'Tester or File',
);
