// Usage: npm run --silent import-register -- FILE
// Imports FILE into an empty in-memory database with the detected mapping.
// Prints the exported CSV to stdout, and the skipped rows and totals to stderr.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { formatDateTime } from '../../src/domain/dates';
import { formatCount } from '../../src/domain/text';
import { detectColumnMapping } from '../../src/formats/register/columnMapping';
import { saveSite } from '../../src/workflows/records/sites';
import { commitImport } from '../../src/workflows/register/commitImport';
import { exportTestsCsv } from '../../src/workflows/register/exportTestsCsv';
import { planImport } from '../../src/workflows/register/planImport';
import { readRegisterFile } from '../../src/workflows/register/readRegisterFile';
import { createHeadlessRuntime } from '../standIns/createHeadlessRuntime';

function printPreview({ headers }, mapping, preview) {
  const { dateReading, skippedRows } = preview;
  for (const header of headers.filter((name, index) => !mapping[index])) {
    console.error(`Ignored column: ${header}`);
  }
  for (const { lineNumber, reason } of skippedRows) {
    console.error(`Skipped line ${lineNumber}: ${reason}`);
  }
  if (dateReading) {
    const { description, exampleText, exampleInstant } = dateReading;
    console.error(
      `${description}: ${exampleText} is ${formatDateTime(exampleInstant)}`,
    );
  }
  console.error(
    [
      formatCount(preview.newCount, 'appliance'),
      formatCount(preview.testCount, 'test'),
      `${preview.failedTestCount} failed`,
      `${preview.visualOnlyTestCount} visual only`,
      `${preview.duplicateTestCount} repeated`,
      `${skippedRows.length} skipped`,
    ].join(', '),
  );
}

async function importRegister(filePath) {
  const runtime = await createHeadlessRuntime();
  runtime.simulator.state.nextFile = {
    name: path.basename(filePath),
    bytes: new Uint8Array(await readFile(filePath)),
  };
  const pickedFile = await runtime.services.documents.pickFile();
  const register = await readRegisterFile(runtime, { pickedFile });
  const mapping = detectColumnMapping(register);
  const defaultSiteId = await saveSite(runtime, {
    customerName: 'Default customer',
    name: 'Default site',
  });
  const plan = await planImport(runtime, { register, mapping, defaultSiteId });
  printPreview(register, mapping, plan.preview);
  await commitImport(runtime, { plan });
  const exportedFile = await exportTestsCsv(runtime, {
    filter: {},
    fileName: 'export.csv',
  });
  process.stdout.write(runtime.simulator.disk.readBytes(exportedFile.path));
}

const [fileArgument] = process.argv.slice(2);
if (fileArgument) {
  // npm runs scripts in the project root, and keeps the caller's directory here.
  importRegister(path.resolve(process.env.INIT_CWD ?? '', fileArgument)).catch(
    error => {
      console.error(
        error.userMessage ?? (error.syscall ? error.message : error),
      );
      process.exitCode = 1;
    },
  );
} else {
  console.error('Usage: npm run --silent import-register -- FILE');
  process.exitCode = 2;
}
