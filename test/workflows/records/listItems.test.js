import { listItemsOfType } from '../../../src/database/listItems';
import {
  deleteListItem,
  moveListItem,
  saveListItem,
} from '../../../src/workflows/records/listItems';
import { describeOnPlatforms } from '../../support/describeOnPlatforms';

describeOnPlatforms('list items', context => {
  let firstFuse;
  const listValues = async listType =>
    (await listItemsOfType(context.database, listType)).map(
      ({ value }) => value,
    );

  beforeEach(async () => {
    [firstFuse] = await listItemsOfType(context.database, 'fuse');
  });

  test('every default code is one letter or U1 to U9', async () => {
    const codes = [
      ...(await listValues('repairCode')),
      ...(await listValues('chargeCode')),
    ];
    expect(codes.filter(code => !/^([A-Z]|U[1-9])$/.test(code))).toEqual([]);
  });

  test('a new item is last', async () => {
    await saveListItem(context, { listType: 'fuse', value: ' 16 ' });
    expect((await listValues('fuse')).at(-1)).toBe('16');
  });

  test('a renamed item keeps its position', async () => {
    await saveListItem(context, { ...firstFuse, value: '3.15' });
    expect((await listValues('fuse'))[0]).toBe('3.15');
  });

  test('a value is unique within its list', async () => {
    await expect(
      saveListItem(context, { listType: 'description', value: 'KETTLE' }),
    ).rejects.toMatchObject({ code: 'duplicate' });
  });

  test.each([
    [1, ['5', '3', '13']],
    [-1, ['3', '5', '13']],
  ])('moving the first item by %d gives %j', async (offset, expected) => {
    await moveListItem(context, { ...firstFuse, offset });
    expect((await listValues('fuse')).slice(0, 3)).toEqual(expected);
  });

  test('a deleted item is not listed', async () => {
    await deleteListItem(context, firstFuse.id);
    expect(await listValues('fuse')).not.toContain('3');
  });
});
