import { refreshApplianceStatuses } from '../../database/applianceStatuses';
import { insertCustomers, listCustomers } from '../../database/customers';
import {
  deleteSiteRow,
  insertSites,
  listApplianceUuidsTestedAtSite,
  listSiteFilePaths,
  listSites,
  updateSite,
} from '../../database/sites';
import { getCurrentInstant } from '../../domain/dates';
import { isSameText, trimToNull } from '../../domain/text';
import { discardDataFiles } from '../storage/dataFiles';
import { assertUniqueName } from './assertUniqueName';

async function findOrCreateCustomerId(executor, services, customerName) {
  const customers = await listCustomers(executor);
  const existingCustomer = customers.find(({ name }) =>
    isSameText(name, customerName),
  );
  if (existingCustomer) {
    return existingCustomer.id;
  }
  const id = services.generateUuid();
  await insertCustomers(executor, [
    { id, name: customerName.trim(), createdAt: getCurrentInstant() },
  ]);
  return id;
}

/**
 * Adds a site, or updates the one that `form.id` names, and returns its ID.
 * Without `form.customerId`, the customer is found or created by `customerName`.
 */
export function saveSite({ database, services }, form) {
  const site = {
    id: form.id ?? services.generateUuid(),
    name: form.name.trim(),
    address: trimToNull(form.address),
  };
  return database.runTransaction(async executor => {
    const customerId =
      form.customerId ??
      (await findOrCreateCustomerId(executor, services, form.customerName));
    const sites = await listSites(executor);
    assertUniqueName(
      sites.filter(sibling => sibling.customerId === customerId),
      site,
    );
    if (form.id) {
      await updateSite(executor, site);
    } else {
      await insertSites(executor, [{ ...site, customerId }]);
    }
    return site.id;
  });
}

export async function deleteSite({ database, services }, siteId) {
  const filePaths = await database.runTransaction(async executor => {
    const siteFilePaths = await listSiteFilePaths(executor, siteId);
    const applianceUuids = await listApplianceUuidsTestedAtSite(
      executor,
      siteId,
    );
    await deleteSiteRow(executor, siteId);
    await refreshApplianceStatuses(executor, applianceUuids);
    return siteFilePaths;
  });
  await discardDataFiles(services, filePaths);
}
