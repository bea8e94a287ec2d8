import { deleteAppliance } from '../../../src/workflows/records/appliances';
import { deleteSite } from '../../../src/workflows/records/sites';
import { deleteTestRecord } from '../../../src/workflows/testing/deleteTestRecord';
import {
  capturePhoto,
  discardUnsavedPhotos,
} from '../../../src/workflows/testing/photos';
import { describeOnPlatforms } from '../../support/describeOnPlatforms';
import {
  correctTest,
  hasPhotoFile,
  saveNewTest,
} from '../../support/testingSteps';

const ARROWS = [
  { x1: 0, y1: 0.1, x2: 0.5, y2: 0.5, colour: '#ff0000' },
  { x1: 1, y1: 0.9, x2: 0.6, y2: 0.5, colour: '#ffffff' },
];

describeOnPlatforms('photos', context => {
  let photo;
  let testRecord;

  beforeEach(async () => {
    photo = { ...(await capturePhoto(context)), arrows: ARROWS };
    testRecord = await saveNewTest(context, { photos: [photo] });
  });

  test('a saved photo keeps its arrows and its file in app storage', () => {
    expect(testRecord.photos).toEqual([photo]);
    expect(hasPhotoFile(context, photo)).toBe(true);
  });

  test('a cancelled capture gives no photo', async () => {
    context.services.imagePicker.capturePhoto = async () => null;
    expect(await capturePhoto(context)).toBeNull();
  });

  test('discarding a draft deletes only the files that no row names', async () => {
    const photos = [photo, await capturePhoto(context)];
    await discardUnsavedPhotos(context, { id: testRecord.id, photos });
    expect(photos.filter(item => hasPhotoFile(context, item))).toEqual([photo]);
  });

  test.each([
    ['photo', () => correctTest(context, testRecord, { photos: [] })],
    ['test', () => deleteTestRecord(context, { testId: testRecord.id })],
    ['appliance', () => deleteAppliance(context, testRecord.applianceUuid)],
    ['site', () => deleteSite(context, testRecord.siteId)],
  ])(
    'deleting the %s deletes the file only after the commit',
    async (name, deleteRow) => {
      context.simulator.sqlite.shouldFailNextWrite = true;
      await expect(deleteRow()).rejects.toThrow('SQLITE_FULL');
      expect(hasPhotoFile(context, photo)).toBe(true);
      await deleteRow();
      expect(hasPhotoFile(context, photo)).toBe(false);
    },
  );
});
