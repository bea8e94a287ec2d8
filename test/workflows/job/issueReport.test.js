import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { CANCELLED_ERROR_CODE } from '../../../src/domain/UserFacingError';
import { BUSINESS, PHOTO, VISUAL_FAILURE } from '../../support/reportFixtures';
import { PLATFORMS } from '../../support/runtimes';
import { createStoredJob, SIGNATURE_BASE64 } from './support/createStoredJob';

const MEBIBYTE = 1024 * 1024;

describe.each(PLATFORMS)('issueReport with %s binding rules', platform => {
  let fixture;

  beforeEach(async () => {
    fixture = await createStoredJob(platform);
  });

  afterEach(() => fixture.runtime.database.close());

  async function expectNothingStored() {
    expect((await fixture.loadJob()).reports).toEqual([]);
    expect(['/data', '/cache'].flatMap(fixture.listFilePaths)).toEqual([]);
  }

  async function issueAndReadReport(overrides) {
    return fixture.readReport(await fixture.issueReport(overrides));
  }

  function storePhotoFile(byteCount) {
    return fixture.runtime.simulator.disk.putBytes(
      `/data/${PHOTO.filePath}`,
      new Uint8Array(byteCount),
    );
  }

  test('numbers the first report from the settings', async () => {
    const settings = { ...DEFAULT_SETTINGS, nextCertificateNumber: 500 };

    expect(await fixture.issueReport({ settings })).toMatchObject({
      certificateNumber: 500,
      revision: 1,
    });
  });

  test('numbers another job after the highest stored number', async () => {
    await fixture.issueReport();
    const dateRange = { startDate: '2026-03-09', endDate: '2026-03-10' };

    expect(await fixture.issueReport({ dateRange })).toMatchObject({
      certificateNumber: 2,
      revision: 1,
    });
  });

  test('gives the same job its next revision, also when calls overlap', async () => {
    await Promise.all([fixture.issueReport(), fixture.issueReport()]);

    expect((await fixture.loadJob()).reports).toMatchObject([
      { certificateNumber: 1, revision: 2 },
      { certificateNumber: 1, revision: 1 },
    ]);
  });

  test('leaves an earlier revision unchanged', async () => {
    const firstReport = await fixture.issueReport();
    const expectedHtml = await fixture.readReport(firstReport);
    await fixture.editTest(VISUAL_FAILURE);
    await fixture.issueReport();

    expect(await fixture.readReport(firstReport)).toBe(expectedHtml);
  });

  test('rejects a job without tests', async () => {
    const dateRange = { startDate: '2026-01-01', endDate: '2026-01-01' };

    await expect(fixture.issueReport({ dateRange })).rejects.toThrow(
      'testIds must not be empty',
    );
  });

  test('omits prices and private appliance notes', async () => {
    expect(await issueAndReadReport()).not.toMatch(/43\.?21|Private note/);
  });

  test('embeds the signature', async () => {
    await fixture.saveSignature();

    expect(await issueAndReadReport()).toContain(
      `data:image/png;base64,${SIGNATURE_BASE64}`,
    );
  });

  test('embeds the photo of a failed test', async () => {
    await fixture.editTest({ ...VISUAL_FAILURE, photos: [PHOTO] });
    await storePhotoFile(3);

    expect(await issueAndReadReport()).toContain('data:image/jpeg;base64,AAAA');
  });

  test('states that a missing signature image is not included', async () => {
    await fixture.saveSignature();
    await fixture.runtime.services.fileSystem.deletePath('/data/signatures');

    expect(await issueAndReadReport()).toContain(
      'The signature image could not be included',
    );
  });

  test('states that a missing photo is not included', async () => {
    await fixture.editTest({ ...VISUAL_FAILURE, photos: [PHOTO] });

    expect(await issueAndReadReport()).toContain(
      '1 photo could not be included',
    );
  });

  test('states that a photo beyond the size limit is not included', async () => {
    await fixture.editTest({ ...VISUAL_FAILURE, photos: [PHOTO] });
    await storePhotoFile(13 * MEBIBYTE);

    expect(await issueAndReadReport()).toContain(
      '1 photo could not be included',
    );
  });

  test('omits a missing logo', async () => {
    const settings = { ...DEFAULT_SETTINGS, business: BUSINESS };

    expect(await issueAndReadReport({ settings })).not.toContain('<img');
  });

  test('reports progress that rises to 1', async () => {
    const fractions = [];
    await fixture.saveSignature();
    await fixture.issueReport({
      onProgress: fraction => fractions.push(fraction),
    });

    expect(fractions).toEqual([0.2, 0.4, 0.6, 1]);
  });

  test.each([
    ['pdf', 'renderPdf'],
    ['fileSystem', 'moveFile'],
  ])('stores nothing when %s.%s fails', async (serviceName, methodName) => {
    jest
      .spyOn(fixture.runtime.services[serviceName], methodName)
      .mockRejectedValue(new Error('Injected failure'));

    await expect(fixture.issueReport()).rejects.toThrow('Injected failure');
    await expectNothingStored();
  });

  test('stores nothing when the commit fails', async () => {
    fixture.runtime.simulator.sqlite.shouldFailNextWrite = true;

    await expect(fixture.issueReport()).rejects.toThrow('disk is full');
    await expectNothingStored();
  });

  test('stores nothing when it is aborted during rendering', async () => {
    const controller = new AbortController();
    const { pdf } = fixture.runtime.services;
    const { renderPdf } = pdf;
    pdf.renderPdf = options => {
      controller.abort();
      return renderPdf(options);
    };

    await expect(
      fixture.issueReport({ signal: controller.signal }),
    ).rejects.toMatchObject({ code: CANCELLED_ERROR_CODE });
    await expectNothingStored();
  });
});
