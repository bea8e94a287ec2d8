import {
  applyPresetResults,
  markRemainingNotTested,
  setResult,
} from '../../../src/domain/draft/draftMeasurements';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { detectColumnMapping } from '../../../src/formats/register/columnMapping';
import { loadJob } from '../../../src/workflows/job/loadJob';
import { saveSignature } from '../../../src/workflows/job/saveSignature';
import { commitImport } from '../../../src/workflows/register/commitImport';
import { planImport } from '../../../src/workflows/register/planImport';
import { readRegisterFile } from '../../../src/workflows/register/readRegisterFile';
import { encodeText, pickBytes } from '../../workflows/backup/support/phones';

export const OUTCOMES = [
  'pass',
  'visualOnly',
  'visualFailure',
  'insulationFailure',
];

/** Replaces the results of `testDraft` with ones that give `outcome`. */
export function enterResults(testDraft, outcome) {
  const blankDraft = {
    ...testDraft,
    visualStatus: outcome === 'visualFailure' ? 'fail' : 'pass',
    measurements: testDraft.measurements.map(row => ({ ...row, result: '' })),
    repairInfo: outcome.endsWith('Failure') ? 'Removed from use' : '',
    visualRetestMonths: 12,
    electricalRetestMonths: 12,
  };
  if (outcome.startsWith('visual')) {
    return markRemainingNotTested(blankDraft);
  }
  const rowIndex = blankDraft.measurements.findIndex(
    ({ kind }) => kind === 'insulation',
  );
  return applyPresetResults(
    setResult(blankDraft, rowIndex, outcome === 'pass' ? '>19.99' : '0.5'),
  );
}

/** Each row is `[applianceId, testedAt, insulationResult, statedResult]`. */
export async function importRows(runtime, defaultSiteId, rows) {
  const text = [
    'Description,Class,Visual,Appliance ID,Test date,Insulation,Result',
    ...rows.map(row => ['Toaster', 'Class I', 'Pass', ...row].join(',')),
  ].join('\n');
  const pickedFile = await pickBytes(runtime, encodeText(text));
  const register = await readRegisterFile(runtime, { pickedFile });
  const mapping = detectColumnMapping(register);
  const plan = await planImport(runtime, { register, mapping, defaultSiteId });
  expect(plan.preview.testCount).toBe(rows.length);
  await commitImport(runtime, { plan });
}

/** Signs the site's tests in `dateRange`, and returns the signature's ID. */
export async function signJob(runtime, { siteId, dateRange }) {
  const { summary } = await loadJob(runtime, {
    siteId,
    dateRange,
    settings: DEFAULT_SETTINGS,
  });
  return saveSignature(runtime, {
    siteId,
    dateRange,
    testIds: summary.testIds,
    lastSavedAt: summary.lastSavedAt,
    signerName: 'Site Manager',
    imageBase64: Buffer.from('signature image').toString('base64'),
  });
}
