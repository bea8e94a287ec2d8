import {
  applyCompletedRun,
  applySetup,
} from '../../../src/domain/draft/testerRun';
import { computeOutcome } from '../../../src/domain/outcome';
import { getDefaultSetup } from '../../../src/domain/testSetups';
import { buildDraft, completeDraft } from '../../support/drafts';

const CLASS_I_SETUP = getDefaultSetup('ClassI');
const DRAFT_FAILED_BY_TESTER = {
  ...completeDraft(buildDraft()),
  source: 'tester',
  statedFailure: 'tester',
};

function getStatusAfterPassingRun(testDraft, setup) {
  const readings = setup.steps.map(({ kind }) => ({ kind, result: 'Pass' }));
  return computeOutcome(
    applyCompletedRun(applySetup(testDraft, setup), {
      readings,
      isFailedByTester: false,
    }),
  ).overallStatus;
}

test('a Class II run does not remove a failing earth bond', () => {
  const testDraft = completeDraft(buildDraft(), ['>19.99']);
  expect(getStatusAfterPassingRun(testDraft, getDefaultSetup('ClassII'))).toBe(
    'fail',
  );
});

test('a run with fewer steps does not clear a failure stated by the tester', () => {
  const setup = { ...CLASS_I_SETUP, steps: CLASS_I_SETUP.steps.slice(0, 2) };
  expect(getStatusAfterPassingRun(DRAFT_FAILED_BY_TESTER, setup)).toBe('fail');
});

test('a run with the same steps clears a failure stated by the tester', () => {
  expect(getStatusAfterPassingRun(DRAFT_FAILED_BY_TESTER, CLASS_I_SETUP)).toBe(
    'pass',
  );
});
