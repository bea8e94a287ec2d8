import { emailJobSummary } from '../../../src/workflows/job/emailJobSummary';
import { VISUAL_FAILURE } from '../../support/reportFixtures';
import { createStoredJob } from './support/createStoredJob';

const CSV_FILE = {
  name: 'PAT-results-Riverside-Office-2026-03-10.csv',
  mimeType: 'text/csv',
};

describe('emailJobSummary', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createStoredJob();
  });

  afterEach(() => fixture.runtime.database.close());

  async function composeMessage(overrides) {
    await emailJobSummary(fixture.runtime, {
      ...fixture.options,
      recipient: 'manager@acme.example',
      ...overrides,
    });
    return fixture.runtime.simulator.outbox.mail[0];
  }

  test('composes a message to the recipient with the CSV attached', async () => {
    expect(await composeMessage()).toMatchObject({
      recipient: 'manager@acme.example',
      attachments: [CSV_FILE],
    });
  });

  test('attaches the tests without prices or private appliance notes', async () => {
    const { attachments } = await composeMessage();
    const csvText = await fixture.runtime.services.fileSystem.readText(
      attachments[0].path,
    );

    expect(csvText).toContain('AB0001');
    expect(csvText).not.toMatch(/43\.21|Private note/);
  });

  test('attaches the current report on request', async () => {
    await fixture.issueReport();
    const { attachments } = await composeMessage({ isReportAttached: true });

    expect(attachments).toMatchObject([
      { mimeType: 'application/pdf' },
      CSV_FILE,
    ]);
  });

  test('does not attach a report that was not requested', async () => {
    await fixture.issueReport();
    const { attachments } = await composeMessage({ isReportAttached: false });

    expect(attachments).toMatchObject([CSV_FILE]);
  });

  test('neither attaches nor mentions a report that predates a correction', async () => {
    await fixture.issueReport();
    await fixture.editTest(VISUAL_FAILURE);
    const { attachments, body } = await composeMessage({
      isReportAttached: true,
    });

    expect(attachments).toMatchObject([CSV_FILE]);
    expect(body).not.toContain('Certificate');
  });
});
