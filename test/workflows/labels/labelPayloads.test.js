import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { loadLabelPayload } from '../../../src/workflows/labels/labels';
import {
  buildMeasurement,
  storeAppliance,
  storeSite,
  storeTestRecord,
} from '../../support/factories';
import { createLegacyRuntime, PLATFORMS } from '../../support/runtimes';

const FAILURE = { measurements: [buildMeasurement('insulation', '0.4', 1)] };
const VISUAL_ONLY = { measurements: [buildMeasurement('insulation', null, 1)] };

describe.each(PLATFORMS)('loadLabelPayload with %s binding rules', platform => {
  let runtime;
  let appliance;

  const loadPayload = settings =>
    loadLabelPayload(runtime, {
      applianceUuid: appliance.id,
      settings: {
        ...DEFAULT_SETTINGS,
        business: { name: 'Northfield' },
        ...settings,
      },
    });

  beforeEach(async () => {
    runtime = await createLegacyRuntime(platform);
    appliance = await storeAppliance(runtime, await storeSite(runtime));
  });

  afterEach(() => runtime.database.close());

  test('returns null for an appliance without a test', async () => {
    expect(await loadPayload()).toBeNull();
  });

  test('describes the latest test by test time', async () => {
    const { id, testedAt } = await storeTestRecord(runtime, appliance);
    await storeTestRecord(runtime, appliance, {
      ...FAILURE,
      testedAt: '2025-01-01T10:00:00.000Z',
    });
    expect(await loadPayload()).toEqual({
      testId: id,
      status: 'pass',
      applianceId: 'AB0001',
      testedAt,
      dueDate: '2027-03-10',
      businessName: null,
      dpi: 203,
    });
  });

  test('follows the label settings', async () => {
    await storeTestRecord(runtime, appliance);
    expect(
      await loadPayload({
        labelShowsDueDate: false,
        labelShowsBusinessName: true,
        printerDpi: 300,
      }),
    ).toMatchObject({ dueDate: null, businessName: 'Northfield', dpi: 300 });
  });

  test('marks a visual-only pass', async () => {
    await storeTestRecord(runtime, appliance, VISUAL_ONLY);
    expect((await loadPayload()).status).toBe('visualOnly');
  });

  test('stays failed after a pass that does not resolve the failure', async () => {
    await storeTestRecord(runtime, appliance, FAILURE);
    await storeTestRecord(runtime, appliance, VISUAL_ONLY);
    expect(await loadPayload()).toMatchObject({
      status: 'fail',
      dueDate: null,
    });
  });
});
