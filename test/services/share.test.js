import Share from 'react-native-share';
import { share } from '../../src/services/share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CSV_FILE = { path: '/cache/Café #2.csv', mimeType: 'text/csv' };
const CSV_URI = 'file:///cache/Caf%C3%A9%20%232.csv';
const PDF_FILE = { path: '/cache/report.pdf', mimeType: 'application/pdf' };

beforeEach(() => {
  Share.open.mockResolvedValue({ success: true });
});

test('shareContent passes one file as an encoded url with its type', async () => {
  await share.shareContent({ files: [CSV_FILE] });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: CSV_URI,
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('shareContent passes several files as urls', async () => {
  await share.shareContent({ files: [CSV_FILE, PDF_FILE] });

  expect(Share.open.mock.lastCall[0].urls).toEqual([
    CSV_URI,
    'file:///cache/report.pdf',
  ]);
});

test('shareContent omits urls when there are no files', async () => {
  await share.shareContent({
    files: [],
    subject: 'Tests',
    message: '12 passed',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    subject: 'Tests',
    message: '12 passed',
    failOnCancel: false,
  });
});

test('shareContent omits an empty message', async () => {
  await share.shareContent({ files: [CSV_FILE], message: '' });

  expect(Share.open.mock.lastCall[0].message).toBeUndefined();
});

test.each([true, false])('shareContent returns success %s', async success => {
  Share.open.mockResolvedValue({ success });

  expect(await share.shareContent({ files: [CSV_FILE] })).toBe(success);
});
