import { generatePDF } from 'react-native-html-to-pdf';
import { pdf } from '../../src/services/pdf';
import { setPlatform } from './support/setPlatform';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const html = '<head><style>@page { size: A4; margin: 14mm }</style></head>';

async function getConversionOptions(platform) {
  setPlatform(platform);
  await pdf.renderPdf({ html });
  return generatePDF.mock.lastCall[0];
}

beforeEach(() => {
  generatePDF.mockResolvedValue({ filePath: '/cache/PDF_1.pdf' });
});

test('renderPdf returns the path that the library chose', async () => {
  expect(await pdf.renderPdf({ html })).toBe('/cache/PDF_1.pdf');
});

test('Android receives the unchanged document at A4 size', async () => {
  expect(await getConversionOptions('android')).toEqual({
    html,
    width: 595,
    height: 842,
  });
});

test('iOS receives a white A4 page', async () => {
  expect(await getConversionOptions('ios')).toMatchObject({
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
  });
});

test('iOS receives the 14 mm margin as padding and not as CSS', async () => {
  const options = await getConversionOptions('ios');

  expect(options.padding).toBeCloseTo(39.69);
  expect(options.html).toMatch(/margin: 14mm.*@page { margin: 0; }/s);
});

test('iOS receives the rule that prints backgrounds', async () => {
  const options = await getConversionOptions('ios');

  expect(options.html).toContain('-webkit-print-color-adjust: exact');
});
