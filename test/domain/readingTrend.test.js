import {
  findPreviousResult,
  isMuchWorse,
  listReadingSeries,
} from '../../src/domain/readingTrend';
import { buildMeasurement } from '../support/factories';

const buildRows = (kind, ...results) =>
  results.map(result => buildMeasurement(kind, result, 1));

test('the hint for a row is the last result of the same outlet', () => {
  const history = [
    { measurements: buildRows('earthBond', '0.01', '0.02') },
    { measurements: buildRows('earthBond', '0.03', null) },
  ];
  const rows = buildRows('earthBond', '', '', '');
  expect(
    rows.map((row, index) => findPreviousResult(history, rows, index)),
  ).toEqual(['0.03', '0.02', null]);
});

test.each([
  ['earthBond', '0.4', '0.8', true],
  ['earthBond', '0.5', '0.8', false],
  ['earthBond', '0.01', '0.04', false],
  ['earthBond', '0.4', '<0.8', false],
  ['earthBond', '0.4', '1.1', false],
  ['earthBond', 'Pass', '0.8', false],
  ['insulation', '>19.99', '2', true],
  ['insulation', '>299', '100', false],
])(
  '%s from %s to %s with limit 1 is much worse: %p',
  (kind, previousResult, result, expected) => {
    expect(isMuchWorse({ kind, result, limit: 1 }, previousResult)).toBe(
      expected,
    );
  },
);

test('a chart point is the worst numeric reading of its kind in a test', () => {
  const measurements = [
    ...buildRows('earthBond', '0.02', '0.08', 'Pass'),
    ...buildRows('insulation', '>19.99', '4'),
    ...buildRows('touchCurrent', null),
  ];
  expect(listReadingSeries([{ measurements }])).toMatchObject([
    { kind: 'earthBond', points: [{ value: 0.08 }] },
    { kind: 'insulation', points: [{ value: 4 }] },
  ]);
});
