import { deleteTestRecord } from '../../../src/workflows/testing/deleteTestRecord';
import { storeAppliance, storeSite } from '../../support/factories';
import {
  INSULATION_FAILURE,
  VISUAL_ONLY_PASS,
} from '../../support/reportFixtures';
import { PLATFORMS } from '../../support/runtimes';
import { createStoredJob } from './support/createStoredJob';

const BEFORE_JOB = { testedAt: '2025-09-01T10:00:00.000Z' };

describe.each(PLATFORMS)('loadJob with %s binding rules', platform => {
  let fixture;

  beforeEach(async () => {
    fixture = await createStoredJob(platform);
  });

  afterEach(() => fixture.runtime.database.close());

  test('returns data that survives JSON serialisation', async () => {
    await fixture.saveSignature();
    await fixture.issueReport();
    const job = await fixture.loadJob();

    expect(JSON.parse(JSON.stringify(job))).toStrictEqual(job);
  });

  test('excludes tests outside the date range', async () => {
    await fixture.addTest(BEFORE_JOB);

    expect((await fixture.loadJob()).summary.testIds).toEqual([
      fixture.testRecord.id,
    ]);
  });

  test('finds an unresolved failure that was recorded at another site', async () => {
    const otherSite = await storeSite(fixture.runtime, {
      customerId: fixture.site.customerId,
      name: 'Warehouse',
    });
    await fixture.addTest({
      ...INSULATION_FAILURE,
      ...BEFORE_JOB,
      siteId: otherSite.id,
    });
    await fixture.editTest(VISUAL_ONLY_PASS);

    expect((await fixture.loadJob()).summary.appliances[0].status).toBe('fail');
  });

  test('takes the electrical due date from a test before the job', async () => {
    await fixture.addTest(BEFORE_JOB);
    await fixture.editTest(VISUAL_ONLY_PASS);
    const { summary } = await fixture.loadJob();

    expect(summary.appliances[0].electricalDueDate).toBe('2026-09-01');
  });

  test('lists an untested appliance as outstanding', async () => {
    await storeAppliance(fixture.runtime, fixture.site, {
      applianceId: 'AB0002',
    });
    const { summary } = await fixture.loadJob();

    expect(summary.outstandingAppliances).toMatchObject([
      { applianceId: 'AB0002' },
    ]);
  });

  test('rejects a deleted site', async () => {
    await expect(fixture.loadJob({ siteId: 'deleted' })).rejects.toThrow(
      'No site has siteId deleted',
    );
  });

  test('signature is the newest one for the same tests', async () => {
    await fixture.saveSignature();
    await fixture.saveSignature({ signerName: 'Caretaker' });

    expect((await fixture.loadJob()).signature.signerName).toBe('Caretaker');
  });

  test('signature is null after a test is added', async () => {
    await fixture.saveSignature();
    await fixture.addTest();

    expect(await fixture.loadJob()).toMatchObject({
      signature: null,
      signatures: [{ isChanged: false }],
    });
  });

  test('signature is null after a signed test is edited', async () => {
    await fixture.saveSignature();
    await fixture.editTest({ notes: 'Corrected' });

    expect(await fixture.loadJob()).toMatchObject({
      signature: null,
      signatures: [{ isChanged: true }],
    });
  });

  test('signature is null after a signed test is deleted', async () => {
    const { id } = await fixture.addTest();
    await fixture.saveSignature({ testIds: [fixture.testRecord.id, id] });
    await deleteTestRecord(fixture.runtime, { testId: id });

    expect(await fixture.loadJob()).toMatchObject({
      signature: null,
      signatures: [{ isChanged: true, testCount: 2 }],
    });
  });

  test('signature is null for a subset of the signed tests', async () => {
    const { id } = await fixture.addTest(BEFORE_JOB);
    await fixture.saveSignature({
      dateRange: { startDate: '2025-09-01', endDate: '2026-03-10' },
      testIds: [fixture.testRecord.id, id],
    });

    expect((await fixture.loadJob()).signature).toBeNull();
  });

  test('currentReport is the report of the unchanged job', async () => {
    const report = await fixture.issueReport();

    expect((await fixture.loadJob()).currentReport).toEqual(report);
  });

  test('currentReport is null after a correction', async () => {
    await fixture.issueReport();
    await fixture.editTest(INSULATION_FAILURE);

    expect((await fixture.loadJob()).currentReport).toBeNull();
  });

  test('currentReport is never a superseded revision', async () => {
    await fixture.issueReport();
    await fixture.editTest({ notes: 'Corrected' });
    await fixture.issueReport();
    await fixture.editTest({ notes: null });

    expect((await fixture.loadJob()).currentReport).toBeNull();
  });

  test('currentReport is null when its file is missing', async () => {
    await fixture.issueReport();
    await fixture.runtime.services.fileSystem.deletePath('/data/reports');

    expect((await fixture.loadJob()).currentReport).toBeNull();
  });
});
