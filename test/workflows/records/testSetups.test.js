import { listTestSetups } from '../../../src/database/testSetups';
import {
  deleteTestSetup,
  saveTestSetup,
} from '../../../src/workflows/records/testSetups';
import { createLegacyRuntime, PLATFORMS } from '../../support/runtimes';

const FORM = {
  name: 'Heaters',
  sequenceName: 'Earth and insulation',
  testType: 'ClassI',
  steps: [
    { kind: 'earthBond', limit: null },
    { kind: 'insulation', limit: 0.3 },
  ],
};

describe.each(PLATFORMS)('test setups with %s binding rules', platform => {
  let runtime;
  let setup;

  beforeEach(async () => {
    runtime = await createLegacyRuntime(platform);
    setup = await saveTestSetup(runtime, FORM);
  });

  afterEach(() => runtime.database.close());

  test('a form without an id is stored as a new setup, listed by name', async () => {
    const copy = await saveTestSetup(runtime, {
      ...setup,
      id: null,
      name: ' fans ',
    });
    expect(await listTestSetups(runtime.database)).toEqual([
      { ...FORM, id: copy.id, name: 'fans' },
      { ...FORM, id: setup.id },
    ]);
  });

  test('a form with an id replaces that setup', async () => {
    const editedSetup = {
      ...setup,
      steps: [{ kind: 'polarity', limit: null }],
    };
    await saveTestSetup(runtime, editedSetup);
    expect(await listTestSetups(runtime.database)).toEqual([editedSetup]);
  });

  test('a name that differs only in case is a duplicate', async () => {
    await expect(
      saveTestSetup(runtime, { ...FORM, name: 'HEATERS' }),
    ).rejects.toMatchObject({ code: 'duplicate' });
  });

  test.each([
    { name: ' ' },
    { sequenceName: '' },
    { sequenceName: 'Küche' },
    { sequenceName: 'A'.repeat(61) },
    { steps: [] },
    { steps: [{ kind: 'insulation', limit: 0 }] },
    { steps: [{ kind: 'insulation', limit: '1' }] },
  ])('a form with %j is invalid', async changes => {
    await expect(
      saveTestSetup(runtime, { ...setup, ...changes }),
    ).rejects.toMatchObject({ code: 'invalidSetup' });
  });

  test('deleteTestSetup removes the setup', async () => {
    await deleteTestSetup(runtime, setup.id);
    expect(await listTestSetups(runtime.database)).toEqual([]);
  });
});
