import fc from 'fast-check';
import { formatZpl } from '../../../src/formats/label/formatZpl';
import { layOutLabel } from '../../../src/formats/label/layOutLabel';
import { decodeBars, decodeZpl } from './support/barcodeDecoding';
import { buildLabelPayload } from './support/labelPayloads';

const LINEAR_CASES = [
  ['Code39', 'AB0142'],
  ['Code39', '0123456789'],
  ['Code39', 'ABCDEFGHIJ'],
  ['Code39', 'KLMNOPQRST'],
  ['Code39', 'UVWXYZ-.'],
  ['Code128', 'AB0142'],
  ['Code128', '00572'],
  ['Code128', 'ab/C 007?'],
  ['Code128', '>5>:^XZ~_41'],
];
const QR_IDS = [
  'AB0142',
  '00572',
  'a,b >^XZ~JA_41\\&',
  'Küche Ω 7',
  '7'.repeat(50),
  'W'.repeat(50),
  'w'.repeat(50),
  '電'.repeat(50),
];

const formatLabel = (labelFormat, overrides) =>
  formatZpl(layOutLabel(labelFormat, buildLabelPayload(overrides)));

describe.each([203, 300])('at %i dpi', dpi => {
  const layOutId = (labelFormat, applianceId) =>
    layOutLabel(labelFormat, buildLabelPayload({ applianceId, dpi }));

  test.each(QR_IDS)(
    'the printed QR code of %s decodes where the layout puts it',
    async text => {
      const layout = layOutId('QR', text);
      const { x, y, size } = layout.barcode;
      expect(await decodeZpl(formatZpl(layout), layout)).toMatchObject([
        {
          format: 'QRCode',
          text,
          position: {
            topLeft: { x, y },
            bottomRight: { x: x + size, y: y + size },
          },
        },
      ]);
    },
  );

  test.each(LINEAR_CASES)(
    'the printed %s of %s decodes where the layout puts it',
    async (format, text) => {
      const layout = layOutId(format, text);
      const { x, width } = layout.barcode;
      expect(await decodeZpl(formatZpl(layout), layout)).toMatchObject([
        {
          format,
          text,
          position: { topLeft: { x }, bottomRight: { x: x + width - 1 } },
        },
      ]);
    },
  );

  test.each(LINEAR_CASES)(
    'the preview bars of %s decode to %s',
    async (format, text) => {
      expect(await decodeBars(layOutId(format, text))).toMatchObject([
        { format, text },
      ]);
    },
  );
});

test('command prefixes and non-ASCII text are written as UTF-8 escapes', () => {
  expect(formatLabel('QR', { businessName: '^XZ~JA_é' })).toContain(
    '^FH^FD_5EXZ_7EJA_5F_C3_A9^FS',
  );
});

test('a typical label is under 300 bytes', () => {
  expect(formatLabel('QR').length).toBeLessThan(300);
});

test('no ID or business name adds a command', () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.constantFrom('^XZ', '~JA', '^FS', '_5E', '\0', '\ud800'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
    minLength: 1,
    maxLength: 16,
  });
  const fieldPattern =
    /(\^(FT|FO|A0|BY|BQ|B3|BC)[\dN,.]+)+\^FH\^FD([ -\]`-}]|_[\dA-F]{2})*\^FS/g;
  fc.assert(
    fc.property(
      fc.constantFrom('QR', 'Code39', 'Code128'),
      fc.record({ applianceId: textArbitrary, businessName: textArbitrary }),
      (labelFormat, overrides) => {
        expect(
          formatLabel(labelFormat, overrides).replace(fieldPattern, ''),
        ).toBe('^XA^CI28^PW400^LL200^LH0,0^XZ');
      },
    ),
    { seed: 320, numRuns: 500 },
  );
});
