import {
  describeEarlierFailure,
  listFailureReasons,
} from '../../src/domain/failureReasons';
import { buildMeasurement, buildTestRecord } from '../support/factories';
import { INSULATION_FAILURE, VISUAL_FAILURE } from '../support/reportFixtures';

describe('listFailureReasons', () => {
  test.each([
    ['Insulation 0.5 MΩ (limit ≥ 1 MΩ)', INSULATION_FAILURE],
    [
      'Polarity failed',
      { measurements: [buildMeasurement('polarity', 'Incorrect')] },
    ],
    ['Failed the visual inspection', VISUAL_FAILURE],
    [
      'Flex failed the check “Gripped at both ends”',
      { visualMode: 'extended', visualAnswers: { cord_grip: 'fail' } },
    ],
    ['The tester reported a failure', { statedFailure: 'tester' }],
    ['Recorded as failed in an imported register', { statedFailure: 'file' }],
  ])('returns "%s"', (expectedReason, overrides) => {
    expect(listFailureReasons(buildTestRecord(overrides))).toEqual([
      expectedReason,
    ]);
  });

  test('returns nothing for a pass', () => {
    expect(listFailureReasons(buildTestRecord())).toEqual([]);
  });
});

describe('describeEarlierFailure', () => {
  const buildHistory = (...tests) => tests.map(buildTestRecord);

  test('returns null when the latest test found the same failure', () => {
    const history = buildHistory(INSULATION_FAILURE, INSULATION_FAILURE);

    expect(describeEarlierFailure(history)).toBeNull();
  });

  test('names an electrical failure that precedes a visual failure', () => {
    const history = buildHistory(INSULATION_FAILURE, VISUAL_FAILURE);

    expect(describeEarlierFailure(history)).toContain('(insulation)');
  });

  test('names no cause for a stated failure', () => {
    const history = buildHistory({ statedFailure: 'file' }, VISUAL_FAILURE);

    expect(describeEarlierFailure(history)).toBe(
      'The electrical failure of 10 Mar 2026 has not been cleared by a retest',
    );
  });
});
