import { findTestRecord } from '../../database/testRecords';
import { discardDataFiles } from '../storage/dataFiles';
import { storeImage } from '../storage/storeImage';

const MAX_PHOTO_DIMENSION = 1280;

/** Takes a photo and moves it into app storage. Returns null when cancelled. */
export async function capturePhoto({ services }) {
  const image = await services.imagePicker.capturePhoto({
    maxDimension: MAX_PHOTO_DIMENSION,
  });
  return (
    image && {
      id: services.generateUuid(),
      filePath: await storeImage(services, 'photos', image),
      width: image.width,
      height: image.height,
      arrows: [],
    }
  );
}

/** Deletes the files of those `photos` that the stored test `id` does not name. */
export async function discardUnsavedPhotos(
  { database, services },
  { id, photos },
) {
  if (photos.length === 0) {
    return;
  }
  const storedPhotos = (await findTestRecord(database, id))?.photos ?? [];
  const unsavedPhotos = photos.filter(
    photo => !storedPhotos.some(stored => stored.id === photo.id),
  );
  await discardDataFiles(
    services,
    unsavedPhotos.map(photo => photo.filePath),
  );
}
