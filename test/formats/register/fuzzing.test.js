import { format } from 'date-fns/format';
import fc from 'fast-check';
import { evaluateMeasurement } from '../../../src/domain/measurements';
import { parseDelimitedText } from '../../../src/formats/register/parseDelimitedText';
import { MALFORMED_ROW_ERROR_CODE } from '../../../src/formats/register/rowErrors';
import { parseCells } from './support/parseCells';

const checkProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 2000 });

const generateText = fragments =>
  fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...fragments), maxLength: 6 }),
  );

/** Returns null for a listed row, and rethrows any other error. */
function parseOrSkip(cells) {
  try {
    return parseCells(cells);
  } catch (error) {
    if (error.code !== MALFORMED_ROW_ERROR_CODE) {
      throw error;
    }
    return null;
  }
}

test('a result cell is a listed error or a valid result', () => {
  const fragments = [
    ...'019.,<>=-| ',
    'e',
    'E+300',
    '999999999',
    'mΩ',
    'GΩ',
    'Pass',
    'NaN',
  ];
  checkProperty(
    fc.constantFrom('Earth', 'Insulation (GΩ)', 'Polarity', 'Trip Time (s)'),
    generateText(fragments),
    (header, text) => {
      const measurements =
        parseOrSkip({ [header]: text })?.test.measurements ?? [];
      return measurements
        .map(evaluateMeasurement)
        .every(status => ['pass', 'noLimit', 'notTested'].includes(status));
    },
  );
});

test('a stated pass is accepted exactly when its reading meets the limit', () => {
  const formatters = fc.constantFrom(
    milliohms => String(milliohms / 1000),
    milliohms => `${milliohms / 1000} Ω`.replace('.', ','),
    milliohms => `${milliohms}mΩ`,
    milliohms => `${milliohms}E-3`,
  );
  checkProperty(
    fc.nat(200),
    fc.constantFrom('', '<', '>'),
    formatters,
    (milliohms, comparator, formatReading) => {
      const entry = parseOrSkip({
        Earth: comparator + formatReading(milliohms),
        'Earth Limit': '0.1',
      });
      expect(entry !== null).toBe(milliohms <= 100 && comparator !== '>');
    },
  );
});

test('a date cell is a listed error or a real time', () => {
  const fragments = [
    '1/',
    '02/',
    '31/',
    '2023',
    '23',
    '-',
    ' ',
    'Mar',
    'T',
    '10:30',
    '99',
    'pm',
    '+01:00',
    '45000',
  ];
  checkProperty(generateText(fragments), text => {
    const entry = parseOrSkip({ 'Test Date': text });
    return entry === null || Number.isInteger(entry.timestamp);
  });
});

test('a date in any supported format is read as that day', () => {
  const dates = fc.date({
    min: new Date(1990, 0),
    max: new Date(2025, 0),
    noInvalidDate: true,
  });
  const patterns = fc.constantFrom(
    'dd/MM/yyyy',
    'd.M.yy',
    'yyyy-MM-dd HH:mm',
    'dd-MMM-yy',
    'EEEE do MMMM yyyy',
    'MMM d, yyyy h:mm a',
  );
  checkProperty(dates, patterns, (date, pattern) => {
    const { timestamp } = parseCells({ 'Test Date': format(date, pattern) });
    expect(new Date(timestamp).toDateString()).toBe(date.toDateString());
  });
});

test('every line of delimited text is in a row or is listed', () => {
  const lineEnds = fc.array(fc.string({ unit: fc.constantFrom(...'a,;" ') }));
  checkProperty(lineEnds, endings => {
    const text = endings.map(ending => `#${ending}`).join('\n');
    const chunks = [...parseDelimitedText(text)];
    const parsedText = chunks
      .flatMap(chunk => chunk.rows)
      .flatMap(row => row.cells)
      .join('');
    const listedCount = chunks.flatMap(chunk => chunk.unreadableRows).length;
    expect(parsedText.split('#').length - 1 + listedCount).toBe(endings.length);
  });
});
