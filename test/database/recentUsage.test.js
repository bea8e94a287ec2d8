import {
  listCommonDescriptions,
  listRecentCables,
  listRecentResults,
} from '../../src/database/recentUsage';
import { describeOnPlatforms } from '../support/describeOnPlatforms';
import { TEN_METRE_CABLE } from '../support/drafts';
import { saveNewTest } from '../support/testingSteps';

describeOnPlatforms('recent usage', context => {
  test('descriptions are listed with the most used first', async () => {
    for (const description of ['Urn', 'Urn', 'Fan']) {
      await saveNewTest(context, { description });
    }
    expect(await listCommonDescriptions(context.database)).toEqual([
      'Urn',
      'Fan',
    ]);
  });

  test('results are the distinct numbers of one kind, newest first', async () => {
    for (const result of ['0.10', '<0.01', 'Pass', null, '0.10']) {
      await saveNewTest(context, { results: [result, '>299'] });
    }
    expect(await listRecentResults(context.database, 'earthBond')).toEqual([
      '0.10',
      '<0.01',
    ]);
  });

  test('cables are distinct, newest first', async () => {
    const shortCable = { lengthMetres: 2, areaMm2: 0.75 };
    for (const cable of [shortCable, TEN_METRE_CABLE, null, shortCable]) {
      await saveNewTest(context, { cable });
    }
    expect(await listRecentCables(context.database)).toEqual([
      shortCable,
      TEN_METRE_CABLE,
    ]);
  });
});
