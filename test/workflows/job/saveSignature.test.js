import { isTestSigned } from '../../../src/database/signatures';
import { resolveDataPath } from '../../../src/workflows/storage/dataFiles';
import { PLATFORMS } from '../../support/runtimes';
import { createStoredJob, SIGNATURE_BASE64 } from './support/createStoredJob';

describe.each(PLATFORMS)('saveSignature with %s binding rules', platform => {
  let fixture;

  beforeEach(async () => {
    fixture = await createStoredJob(platform);
  });

  afterEach(() => fixture.runtime.database.close());

  test('stores the trimmed signer name', async () => {
    const id = await fixture.saveSignature({ signerName: ' Caretaker ' });

    expect((await fixture.loadJob()).signature).toMatchObject({
      id,
      signerName: 'Caretaker',
    });
  });

  test('writes the image at imagePath', async () => {
    const { services } = fixture.runtime;
    await fixture.saveSignature();
    const { signature } = await fixture.loadJob();
    const path = resolveDataPath(services, signature.imagePath);

    expect(await services.fileSystem.readBase64(path)).toBe(SIGNATURE_BASE64);
  });

  test('marks only the shown tests as signed', async () => {
    const { database } = fixture.runtime;
    await fixture.saveSignature();
    const laterTest = await fixture.addTest();

    expect(await isTestSigned(database, fixture.testRecord.id)).toBe(true);
    expect(await isTestSigned(database, laterTest.id)).toBe(false);
  });

  test.each([
    ['signerName', ' '],
    ['imageBase64', null],
    ['testIds', []],
  ])('rejects an empty %s', async (field, value) => {
    await expect(fixture.saveSignature({ [field]: value })).rejects.toThrow(
      field,
    );
  });

  test('rejects when a test was added after the summary was shown', async () => {
    await fixture.addTest();

    await expect(fixture.saveSignature()).rejects.toThrow('tests differ');
  });

  test('rejects when a test was edited after the summary was shown', async () => {
    await fixture.editTest({ notes: 'Corrected' });

    await expect(fixture.saveSignature()).rejects.toThrow('tests differ');
  });

  test('leaves no row and no file when the commit fails', async () => {
    fixture.runtime.simulator.sqlite.shouldFailNextWrite = true;

    await expect(fixture.saveSignature()).rejects.toThrow('disk is full');
    expect((await fixture.loadJob()).signatures).toEqual([]);
    expect(fixture.listFilePaths('/data')).toEqual([]);
  });
});
