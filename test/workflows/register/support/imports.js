import { createHeadlessRuntime } from '../../../../dev/standIns/createHeadlessRuntime';
import { SELECT_APPLIANCES } from '../../../../src/database/appliances';
import { listTestRecords } from '../../../../src/database/testSearch';
import { detectColumnMapping } from '../../../../src/formats/register/columnMapping';
import { commitImport } from '../../../../src/workflows/register/commitImport';
import { exportTestsCsv } from '../../../../src/workflows/register/exportTestsCsv';
import { planImport } from '../../../../src/workflows/register/planImport';
import { readRegisterFile } from '../../../../src/workflows/register/readRegisterFile';
import { storeSite } from '../../../support/factories';

/** Creates a runtime that also carries `site`, its imports' default site. */
export async function createImportRuntime(options) {
  const runtime = await createHeadlessRuntime(options);
  return { ...runtime, site: await storeSite(runtime) };
}

/** `content` is bytes, text, or an array of lines. */
export async function readRegister(runtime, content, options = {}) {
  const textOrBytes = Array.isArray(content) ? content.join('\n') : content;
  runtime.simulator.state.nextFile = {
    name: options.name ?? 'register.csv',
    bytes: new Uint8Array(Buffer.from(textOrBytes)),
  };
  const pickedFile = await runtime.services.documents.pickFile();
  return readRegisterFile(runtime, { pickedFile, ...options });
}

export async function planFile(runtime, content, options) {
  const register = await readRegister(runtime, content);
  return planImport(runtime, {
    register,
    mapping: detectColumnMapping(register),
    defaultSiteId: runtime.site?.id,
    ...options,
  });
}

/** Plans and commits `content`, and returns the preview. */
export async function importFile(runtime, content, options) {
  const plan = await planFile(runtime, content, options);
  await commitImport(runtime, { plan });
  return plan.preview;
}

export async function exportText(runtime, options) {
  const { path } = await exportTestsCsv(runtime, {
    filter: {},
    fileName: 'tests.csv',
    ...options,
  });
  return runtime.services.fileSystem.readText(path);
}

export function listTests({ database }) {
  return listTestRecords(database, {});
}

export function listAppliances({ database }) {
  return database.execute(
    `${SELECT_APPLIANCES} ORDER BY applianceId, customerName`,
  );
}

export function buildPassLines(rowCount) {
  return [
    'Asset Id,Test Date,Pass/Fail',
    ...Array.from({ length: rowCount }, (_, index) => `N${index},2023-05-01,P`),
  ];
}
