import { freeze } from '@reduxjs/toolkit';
import { findUndoableImport } from '../../../src/database/databaseState';
import { checkIntegrity } from '../../../src/database/migrateDatabase';
import {
  commitImport,
  findImportToUndo,
  undoImport,
} from '../../../src/workflows/register/commitImport';
import { storeAppliance, storeSite } from '../../support/factories';
import { createLegacyRuntime, PLATFORMS } from '../../support/runtimes';
import {
  buildPassLines,
  createImportRuntime,
  importFile,
  listAppliances,
  listTests,
  planFile,
} from './support/imports';

let runtime;

afterEach(() => runtime.database.close());

describe.each(PLATFORMS)('with %s binding rules', platform => {
  beforeEach(async () => {
    runtime = await createLegacyRuntime(platform);
    runtime.site = await storeSite(runtime);
  });

  test('updates many appliances and keeps their tests', async () => {
    const [header, ...lines] = buildPassLines(520);
    await importFile(runtime, [header, ...lines]);
    await importFile(runtime, [
      `${header},Serial,Price`,
      ...lines.map((line, index) => `${line},00${index},1.50`),
    ]);
    expect(await listTests(runtime)).toMatchObject(
      lines.map((line, index) => ({
        applianceId: `N${index}`,
        serial: `00${index}`,
        pricePence: 150,
        make: null,
      })),
    );
    await checkIntegrity(runtime.database);
  });
});

describe('commitImport', () => {
  beforeEach(async () => {
    runtime = await createImportRuntime();
  });

  test('stores the good rows of a file that has malformed ones', async () => {
    await importFile(runtime, [
      'ID,Date,Status',
      'A1,2023-05-01,P',
      'A2,2023-05-01,',
      'A3,2023-05-01,F',
    ]);
    expect(await listAppliances(runtime)).toMatchObject([
      { applianceId: 'A1', isFailed: 0 },
      { applianceId: 'A3', isFailed: 1 },
    ]);
  });

  test('records a summary of the import', async () => {
    await importFile(runtime, [...buildPassLines(2), 'N0,2024-05-01,P']);
    expect(await findUndoableImport(runtime.database)).toMatchObject({
      fileName: 'register.csv',
      importedAt: expect.any(String),
      testCount: 3,
      applianceCount: 2,
    });
  });

  test('accepts a plan that the store has frozen', async () => {
    const plan = freeze(await planFile(runtime, buildPassLines(1)), true);
    await commitImport(runtime, { plan });
    expect(await listTests(runtime)).toHaveLength(1);
  });

  test('stores nothing when the write fails', async () => {
    runtime.simulator.sqlite.shouldFailNextWrite = true;
    await expect(importFile(runtime, buildPassLines(3))).rejects.toThrow(
      'disk is full',
    );
    expect(await listAppliances(runtime)).toEqual([]);
  });

  test('stores nothing when cancelled part-way', async () => {
    const controller = new AbortController();
    await expect(
      commitImport(runtime, {
        plan: await planFile(runtime, buildPassLines(1200)),
        signal: controller.signal,
        onProgress: fraction => fraction > 0.5 && controller.abort(),
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listAppliances(runtime)).toEqual([]);
  });

  test('refuses a plan made before another change', async () => {
    const plan = await planFile(runtime, buildPassLines(1));
    await storeAppliance(runtime, runtime.site);
    await expect(commitImport(runtime, { plan })).rejects.toMatchObject({
      code: 'stalePlan',
    });
  });

  test('refuses a plan made before an undo', async () => {
    await importFile(runtime, buildPassLines(1));
    const plan = await planFile(runtime, buildPassLines(2));
    await undoImport(runtime);
    await expect(commitImport(runtime, { plan })).rejects.toMatchObject({
      code: 'stalePlan',
    });
  });

  test('runs fewer than one statement for every five rows', async () => {
    runtime.simulator.sqlite.statementCount = 0;
    await importFile(runtime, buildPassLines(2000));
    expect(runtime.simulator.sqlite.statementCount).toBeLessThan(400);
  });
});

describe('undoImport', () => {
  const REFUSAL = {
    userMessage: expect.stringContaining('no longer be undone'),
  };
  const listSnapshotPaths = () =>
    runtime.simulator.disk.listFilePaths('/data/import-undo');
  let appliancesBefore;

  beforeEach(async () => {
    runtime = await createImportRuntime();
    await importFile(runtime, ['ID,Description', 'A1,Fan']);
    appliancesBefore = await listAppliances(runtime);
    await importFile(runtime, [
      'ID,Site,Description,Date,Status',
      'A1,Annex,Urn,2023-05-01,F',
      'A2,Annex,Lamp,2023-05-01,P',
    ]);
  });

  test('restores the records from before the import', async () => {
    await undoImport(runtime);
    expect(await listAppliances(runtime)).toEqual(appliancesBefore);
  });

  test('leaves no earlier import to undo', async () => {
    await undoImport(runtime);
    expect(await findUndoableImport(runtime.database)).toBeNull();
  });

  test('is refused after the next change', async () => {
    await storeAppliance(runtime, runtime.site);
    await expect(undoImport(runtime)).rejects.toMatchObject(REFUSAL);
  });

  test('is refused when a change lands while the snapshot is staged', async () => {
    const { fileSystem } = runtime.services;
    const { copyFile } = fileSystem;
    jest
      .spyOn(fileSystem, 'copyFile')
      .mockImplementation(async (source, destination) => {
        await storeAppliance(runtime, runtime.site);
        await copyFile(source, destination);
      });
    await expect(undoImport(runtime)).rejects.toMatchObject(REFUSAL);
  });

  test('still works after a later import has failed', async () => {
    runtime.simulator.sqlite.shouldFailNextWrite = true;
    await Promise.allSettled([importFile(runtime, buildPassLines(1))]);
    await undoImport(runtime);
    expect(await listAppliances(runtime)).toEqual(appliancesBefore);
  });

  test('is not offered when the snapshot is missing', async () => {
    await runtime.services.fileSystem.deletePath(listSnapshotPaths()[0]);
    expect(await findImportToUndo(runtime)).toBeNull();
  });

  test('needs only the snapshot of the latest import', () => {
    expect(listSnapshotPaths()).toHaveLength(1);
  });
});
