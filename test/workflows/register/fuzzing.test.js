import fc from 'fast-check';
import Papa from 'papaparse';
import { checkIntegrity } from '../../../src/database/migrateDatabase';
import { createImportRuntime, importFile, listTests } from './support/imports';

const generateCell = (...texts) =>
  fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom(...texts) },
    { weight: 1, arbitrary: fc.string() },
  );

const registerRows = fc
  .array(
    fc.record({
      Client: generateCell('', 'Acme Test Ltd', 'Birch'),
      Site: generateCell('', 'Annex', 'annex', 'Shop'),
      Location: generateCell('', 'Shed'),
      'Asset Id': generateCell('A1', 'a1', 'A2', '007', '7'),
      'Old Asset Id': generateCell('', '', '', 'A1', 'A2', '7'),
      Description: generateCell('', 'Fan', "'); DROP TABLE site; --"),
      Date: generateCell('2023-05-01', '01/05/2023 10:15', '3 Mar 2024', 'N/A'),
      Status: fc.constantFrom('Pass', 'P', 'Fail', 'F', 'Maybe'),
      Class: generateCell('', '1', 'II'),
      Visual: generateCell('', 'Pass', 'Fail'),
      Earth: generateCell('', '0.05', '0.5', 'Fail', '-'),
      'Earth Limit': generateCell('', '0', '0.1'),
      Retest: generateCell('', '0', '12'),
      Fuse: generateCell('', '0', '13A'),
      Price: generateCell('', '0', '£1.50'),
    }),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map(rows => rows.map((row, index) => ({ ...row, Notes: String(index) })));

function checkImports(checkResult) {
  const property = fc.asyncProperty(registerRows, async rows => {
    const runtime = await createImportRuntime();
    const text = Papa.unparse(rows);
    await checkResult({
      runtime,
      rows,
      text,
      preview: await importFile(runtime, text),
    });
    await runtime.database.close();
  });
  return fc.assert(property, { seed: 1, numRuns: 60 });
}

function statesFailure(row) {
  return (
    row.Status.startsWith('F') ||
    row.Visual === 'Fail' ||
    row.Earth === 'Fail' ||
    (row.Earth === '0.5' && row['Earth Limit'] === '0.1')
  );
}

test('every row is either stored or listed', () =>
  checkImports(async ({ runtime, rows, preview }) => {
    expect(await listTests(runtime)).toHaveLength(
      rows.length - preview.skippedRows.length,
    );
    await checkIntegrity(runtime.database);
  }));

test('no row that states a failure is stored as a pass', () =>
  checkImports(async ({ runtime, rows }) => {
    const passes = (await listTests(runtime)).filter(
      test => test.overallStatus === 'pass',
    );
    expect(passes.map(test => rows[test.notes]).filter(statesFailure)).toEqual(
      [],
    );
  }));

test('a second import changes nothing', () =>
  checkImports(async ({ runtime, text }) => {
    expect((await importFile(runtime, text)).hasChanges).toBe(false);
  }));
