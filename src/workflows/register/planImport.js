import { readStateToken } from '../../database/registerQueries';
import { UserFacingError } from '../../domain/UserFacingError';
import {
  findMappingError,
  needsDefaultSite,
} from '../../formats/register/columnMapping';
import { loadApplianceIndex } from './applianceIndex';
import { matchStoredTests } from './matchStoredTests';
import { mergeEntries } from './mergeEntries';
import { orderEntries } from './orderEntries';
import { parseRegisterEntries } from './parseRegisterEntries';
import {
  createProgressReporter,
  processEachItem,
  scaleProgress,
} from '../progress';
import { loadSiteIndex } from './siteIndex';
import { summarizeChanges } from './summarizeChanges';

function assertCanPlan({ register, mapping, defaultSiteId }, defaultSite) {
  const mappingError = findMappingError(mapping);
  if (mappingError) {
    throw new UserFacingError(
      `mapping is invalid: ${JSON.stringify(mapping)}`,
      {
        userMessage: mappingError,
      },
    );
  }
  if (!defaultSite && needsDefaultSite(register, mapping)) {
    throw new UserFacingError(
      `defaultSiteId must name a stored site, received ${defaultSiteId}`,
      { userMessage: 'Choose a customer and site for the rows that have none' },
    );
  }
}

/** Sets `customerId` on each entry, and returns the distinct IDs. */
async function assignCustomers(
  entries,
  { siteIndex, defaultSite },
  reportProgress,
) {
  const customerIds = new Set();
  await processEachItem(entries, reportProgress, entry => {
    const { customerName } = entry.details;
    entry.customerId = customerName
      ? siteIndex.customers.findOrCreate(customerName).id
      : defaultSite.customerId;
    customerIds.add(entry.customerId);
  });
  return [...customerIds];
}

/** A name that only rows already stored use is that of a renamed customer. */
function listNewCustomers({ customers, sites }) {
  const usedIds = new Set(sites.newRows.map(site => site.customerId));
  return customers.newRows.filter(customer => usedIds.has(customer.id));
}

function buildPreview({
  register,
  parsed,
  ordered,
  merged,
  summary,
  siteIndex,
}) {
  const newCount = summary.newAppliances.length;
  const updatedCount = summary.updatedAppliances.length;
  const testCount = merged.testRecords.length;
  return {
    newCount,
    updatedCount,
    unchangedCount: merged.applianceCount - newCount - updatedCount,
    testCount,
    failedTestCount: summary.testCounts.fail,
    visualOnlyTestCount: summary.testCounts.visualOnly,
    duplicateTestCount:
      ordered.repeatedTestCount +
      ordered.entries.filter(entry => entry.storedTest).length,
    newCustomerNames: listNewCustomers(siteIndex).map(({ name }) => name),
    newSiteNames: siteIndex.sites.newRows.map(({ name }) => name),
    skippedRows: [
      ...register.unreadableRows,
      ...parsed.skippedRows,
      ...ordered.skippedRows,
    ].sort((left, right) => left.lineNumber - right.lineNumber),
    movedAppliances: summary.movedAppliances,
    leadingZeroMatches: summary.leadingZeroMatches,
    dateReading: parsed.dateReading,
    hasChanges: newCount + updatedCount + testCount > 0,
  };
}

/**
 * Works out, without writing, every row that importing `register` would store.
 * The plan is the input of commitImport, and `plan.preview` describes it.
 */
export async function planImport(runtime, options) {
  const { database, services } = runtime;
  const { register, mapping, defaultSiteId } = options;
  const reportProgress = createProgressReporter(options);
  const createPhase = (start, end) => scaleProgress(reportProgress, start, end);

  // Read first, so that a change made during planning invalidates the plan.
  const stateToken = await readStateToken(database);
  const siteIndex = await loadSiteIndex(runtime);
  const defaultSite = siteIndex.sites.findById(defaultSiteId);
  assertCanPlan(options, defaultSite);

  const parsed = await parseRegisterEntries(
    register,
    mapping,
    createPhase(0, 0.55),
  );
  const ordered = await orderEntries(parsed.entries, createPhase(0.55, 0.6));
  const { entries } = ordered;
  const customerIds = await assignCustomers(
    entries,
    { siteIndex, defaultSite },
    createPhase(0.6, 0.65),
  );
  const context = {
    database,
    mapping,
    siteIndex,
    defaultSite,
    applianceIndex: await loadApplianceIndex(database, customerIds, () =>
      reportProgress(0.65),
    ),
    hasSiteColumn: mapping.includes('siteName'),
    generateUuid: services.generateUuid,
    nowTimestamp: Date.now(),
  };
  await matchStoredTests(entries, context, createPhase(0.65, 0.75));
  const merged = await mergeEntries(entries, context, createPhase(0.75, 0.9));
  const summary = await summarizeChanges(merged, context, createPhase(0.9, 1));
  await reportProgress(1);

  // Immer would walk every record of a result that is not already frozen.
  return Object.freeze({
    fileName: register.fileName,
    stateToken,
    newCustomers: listNewCustomers(siteIndex),
    newSites: siteIndex.sites.newRows,
    newLocations: siteIndex.locations.newRows,
    newAppliances: summary.newAppliances,
    updatedAppliances: summary.updatedAppliances,
    testRecords: merged.testRecords,
    preview: buildPreview({
      register,
      parsed,
      ordered,
      merged,
      summary,
      siteIndex,
    }),
  });
}
