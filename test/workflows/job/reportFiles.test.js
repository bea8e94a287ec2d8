import {
  shareReport,
  viewReport,
} from '../../../src/workflows/job/reportFiles';
import { createStoredJob } from './support/createStoredJob';

const EXPECTED_FILE = {
  path: '/cache/outgoing/Certificate-PAT-0001-Riverside-Office.pdf',
  mimeType: 'application/pdf',
};

let runtime;
let report;

beforeEach(async () => {
  const fixture = await createStoredJob();
  runtime = fixture.runtime;
  report = await fixture.issueReport();
});

afterEach(() => runtime.database.close());

test('viewReport opens a named copy', async () => {
  await viewReport(runtime, report);

  expect(runtime.simulator.outbox.viewedFiles).toMatchObject([EXPECTED_FILE]);
});

test('viewReport suggests sharing when no viewer opens the file', async () => {
  jest
    .spyOn(runtime.services.documents, 'viewFile')
    .mockRejectedValue(new Error('No activity found'));

  await expect(viewReport(runtime, report)).rejects.toMatchObject({
    userMessage: expect.stringContaining('share it instead'),
  });
});

test('shareReport shares a named copy', async () => {
  await shareReport(runtime, report);

  expect(runtime.simulator.outbox.shares).toMatchObject([
    { files: [EXPECTED_FILE] },
  ]);
});

test('shareReport explains a missing file', async () => {
  await runtime.services.fileSystem.deletePath('/data/reports');

  await expect(shareReport(runtime, report)).rejects.toMatchObject({
    userMessage: expect.stringContaining('not on this phone'),
  });
});
