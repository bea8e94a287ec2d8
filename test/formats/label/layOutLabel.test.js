import fc from 'fast-check';
import { layOutLabel } from '../../../src/formats/label/layOutLabel';
import { buildLabelPayload } from './support/labelPayloads';

const listTexts = overrides =>
  layOutLabel('QR', buildLabelPayload(overrides)).texts.map(({ text }) => text);

test('a pass shows the outcome, the ID and both dates', () => {
  expect(listTexts()).toEqual([
    'PASSED',
    'AB0142',
    'Tested 9 Jan 2027',
    'Retest 9 Jan 2028',
  ]);
});

test.each([
  ['visualOnly', ['PASSED', '(VISUAL ONLY)']],
  ['fail', ['FAILED', 'DO NOT USE']],
  ['sample', ['SAMPLE', 'NOT A RESULT']],
])('the status %s has the heading %j', (status, heading) => {
  expect(listTexts({ status }).slice(0, 2)).toEqual(heading);
});

test('a null dueDate omits the retest line', () => {
  expect(listTexts({ dueDate: null })).toEqual([
    'PASSED',
    'AB0142',
    'Tested 9 Jan 2027',
  ]);
});

test('a business name that cannot fit ends in an ellipsis', () => {
  const businessName =
    'Northfield Electrical Testing and Inspection Services Ltd';
  expect(listTexts({ businessName }).at(-1)).toMatch(
    /^Northfield Electrical.*\.\.\.$/,
  );
});

test.each([
  ['QR', 'AB0142', 'QR'],
  ['Code39', 'A'.repeat(10), 'Code39'],
  ['Code39', 'A'.repeat(11), 'QR'],
  ['Code39', 'AB/C007', 'QR'],
  ['Code39', 'ab0142', 'QR'],
  ['Code39', 'A*B', 'QR'],
  ['Code128', 'a'.repeat(13), 'Code128'],
  ['Code128', 'a'.repeat(14), 'QR'],
  ['Code128', 'Küche', 'QR'],
])('%s draws the ID %s as %s', (labelFormat, applianceId, format) => {
  expect(
    layOutLabel(labelFormat, buildLabelPayload({ applianceId })),
  ).toMatchObject({
    barcode: { format, value: applianceId },
    isFallback: format !== labelFormat,
  });
});

describe('for any payload', () => {
  const payloadArbitrary = fc
    .record({
      status: fc.constantFrom('pass', 'visualOnly', 'fail', 'sample'),
      applianceId: fc.oneof(
        fc.stringMatching(/^[A-Z0-9.-]{1,14}$/),
        fc.string({ minLength: 1, maxLength: 50, size: 'max' }),
        fc.string({ unit: 'binary', minLength: 1, maxLength: 25, size: 'max' }),
      ),
      dueDate: fc.constantFrom(null, '2028-05-28'),
      businessName: fc.option(fc.string({ maxLength: 80, size: 'max' })),
      dpi: fc.constantFrom(203, 300),
    })
    .map(buildLabelPayload);

  function assertLayouts(checkLayout) {
    fc.assert(
      fc.property(
        fc.constantFrom('QR', 'Code39', 'Code128'),
        payloadArbitrary,
        (labelFormat, payload) => {
          checkLayout(layOutLabel(labelFormat, payload), payload);
        },
      ),
      { seed: 320, numRuns: 500 },
    );
  }

  test('the text holds the whole ID', () => {
    assertLayouts(({ texts }, { applianceId }) => {
      expect(texts.map(({ text }) => text).join('')).toContain(applianceId);
    });
  });

  test('the barcode and its quiet zone are on the label', () => {
    assertLayouts(({ width, height, barcode }) => {
      const isQr = barcode.format === 'QR';
      const quietZone = barcode.moduleWidth * (isQr ? 4 : 10);
      const margins = isQr
        ? [
            barcode.y,
            width - barcode.x - barcode.size,
            height - barcode.y - barcode.size,
          ]
        : [barcode.x, width - barcode.x - barcode.width];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(quietZone);
    });
  });

  test('the barcode is at least 5 mm high', () => {
    assertLayouts(({ barcode }, { dpi }) => {
      expect(
        (25.4 * (barcode.height ?? barcode.size)) / dpi,
      ).toBeGreaterThanOrEqual(5);
    });
  });

  test('every line is within the label height', () => {
    assertLayouts(({ height, texts }) => {
      expect(
        texts.filter(
          ({ y, fontSize }) => y < fontSize || y + fontSize / 4 > height,
        ),
      ).toEqual([]);
    });
  });

  test('no font is below the 10 dots that ZPL accepts', () => {
    assertLayouts(({ texts }) => {
      expect(texts.filter(({ fontSize }) => fontSize < 10)).toEqual([]);
    });
  });
});
