import {
  computeApplianceStatus,
  getDueStatus,
} from '../../src/domain/dueDates';
import { buildMeasurement, buildTestRecord } from '../support/factories';

const PERIODS = { visualRetestMonths: 6, electricalRetestMonths: 12 };
const FULL_PASS = buildTestRecord({
  ...PERIODS,
  testedAt: new Date(2026, 0, 15).toISOString(),
});
const VISUAL_PASS = buildTestRecord({
  ...PERIODS,
  testedAt: new Date(2026, 9, 20).toISOString(),
  measurements: [],
});
const VISUAL_FAILURE = buildTestRecord({
  visualStatus: 'fail',
  measurements: [],
});
const ELECTRICAL_FAILURE = buildTestRecord({
  measurements: [buildMeasurement('insulation', '0.5', 1)],
});

test('a pass sets both due dates, and the earlier one counts', () => {
  expect(computeApplianceStatus([FULL_PASS])).toEqual({
    isFailed: false,
    visualDueDate: '2026-07-15',
    electricalDueDate: '2027-01-15',
    dueDate: '2026-07-15',
  });
});

test.each([
  ['a pass', [FULL_PASS]],
  ['a visual failure', [FULL_PASS, VISUAL_FAILURE]],
])(
  'a visual-only pass after %s moves only the visual due date',
  (name, history) => {
    expect(computeApplianceStatus([...history, VISUAL_PASS])).toEqual({
      isFailed: false,
      visualDueDate: '2027-04-20',
      electricalDueDate: '2027-01-15',
      dueDate: '2027-01-15',
    });
  },
);

test.each([
  ['a visual failure', [FULL_PASS, VISUAL_FAILURE]],
  ['an electrical failure', [FULL_PASS, ELECTRICAL_FAILURE]],
  ['an unrepeated electrical failure', [ELECTRICAL_FAILURE, VISUAL_PASS]],
])('an appliance with %s is failed and has no due date', (name, history) => {
  expect(computeApplianceStatus(history)).toEqual({
    isFailed: true,
    visualDueDate: null,
    electricalDueDate: null,
    dueDate: null,
  });
});

test('an imported pass without periods has no due date', () => {
  const importedTest = buildTestRecord({
    visualRetestMonths: null,
    electricalRetestMonths: null,
  });
  expect(computeApplianceStatus([importedTest]).dueDate).toBeNull();
});

test.each([
  [{ dueDate: '2027-01-08' }, 'overdue'],
  [{ dueDate: '2027-01-09' }, 'due'],
  [{ dueDate: '2027-02-08' }, 'due'],
  [{ dueDate: '2027-02-09' }, 'inDate'],
  [{ dueDate: null }, 'due'],
  [{ dueDate: null, isFailed: true }, 'fail'],
  [{ dueDate: '2020-01-01', absenceReason: 'notFound' }, 'overdue'],
  [{ dueDate: '2020-01-01', absenceReason: 'disposed' }, 'disposed'],
  [{ dueDate: null, isFailed: true, absenceReason: 'disposed' }, 'disposed'],
])('on 2027-01-09 the due status of %j is %s', (appliance, expected) => {
  expect(getDueStatus(appliance, '2027-01-09')).toBe(expected);
});
