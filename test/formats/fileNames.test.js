import { buildFileName } from '../../src/formats/fileNames';

test.each([
  [['Tests', 'Acme & Co.', '2027-01-09'], 'Tests-Acme-Co-2027-01-09.csv'],
  [['Label', '../A/1>2?'], 'Label-A-1-2.csv'],
  [['Label', null, '???'], 'Label.csv'],
  [['Café', 'दिल्ली'], 'Café-दिल्ली.csv'],
  [['𠮷'.repeat(40)], `${'𠮷'.repeat(30)}.csv`],
])('the parts %j give the file name %p', (parts, expected) => {
  expect(buildFileName(parts, 'csv')).toBe(expected);
});
