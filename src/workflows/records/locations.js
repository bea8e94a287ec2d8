import {
  deleteLocationRow,
  insertLocations,
  listLocations,
  renameLocation,
} from '../../database/locations';
import { isSameText } from '../../domain/text';
import { assertUniqueName } from './assertUniqueName';

/** Returns the site's location called `name`, or null for a blank name. */
export async function findOrCreateLocation(
  executor,
  services,
  { siteId, name },
) {
  if (name.trim() === '') {
    return null;
  }
  const locations = await listLocations(executor, siteId);
  const existingLocation = locations.find(location =>
    isSameText(location.name, name),
  );
  if (existingLocation) {
    return existingLocation;
  }
  const location = { id: services.generateUuid(), siteId, name: name.trim() };
  await insertLocations(executor, [location]);
  return location;
}

export function saveLocation({ database, services }, form) {
  const location = {
    id: form.id ?? services.generateUuid(),
    siteId: form.siteId,
    name: form.name.trim(),
  };
  return database.runTransaction(async executor => {
    assertUniqueName(await listLocations(executor, location.siteId), location);
    if (form.id) {
      await renameLocation(executor, location);
    } else {
      await insertLocations(executor, [location]);
    }
  });
}

/** Its appliances stay at the site with no location. */
export function deleteLocation({ database }, locationId) {
  return database.runTransaction(executor =>
    deleteLocationRow(executor, locationId),
  );
}
