import { groupItems } from '../../domain/collections';
import { computeOutcome, getDisplayStatus } from '../../domain/outcome';
import { createMatchKey } from '../../domain/text';
import { processEachItem, scaleProgress } from '../progress';

function createUnpaddedKey(customerId, idKey) {
  return `${customerId} ${idKey.replace(/^0+/, '')}`;
}

function isChanged({ stored, planned }) {
  return Object.keys(planned).some(field => planned[field] !== stored[field]);
}

/** Sorts the merged appliances into new and updated, and finds what to flag. */
export async function summarizeChanges(
  { states, testRecords },
  { siteIndex, applianceIndex },
  reportProgress,
) {
  const storedByUnpaddedId = groupItems(
    applianceIndex.storedStates,
    ({ stored }) => createUnpaddedKey(stored.customerId, stored.applianceIdKey),
  );
  const summary = {
    newAppliances: [],
    updatedAppliances: [],
    movedAppliances: [],
    leadingZeroMatches: [],
    testCounts: { pass: 0, visualOnly: 0, fail: 0 },
  };

  function addNewAppliance({ planned }) {
    const { customerId, applianceId } = planned;
    const similarStates = storedByUnpaddedId.get(
      createUnpaddedKey(customerId, createMatchKey(applianceId)),
    );
    summary.newAppliances.push(planned);
    if (similarStates) {
      summary.leadingZeroMatches.push({
        applianceId,
        storedApplianceId: similarStates[0].stored.applianceId,
      });
    }
  }

  function addUpdatedAppliance({ stored, planned }) {
    summary.updatedAppliances.push(planned);
    if (planned.siteId !== stored.siteId) {
      summary.movedAppliances.push({
        applianceId: planned.applianceId,
        fromSiteName: siteIndex.sites.findById(stored.siteId).name,
        toSiteName: siteIndex.sites.findById(planned.siteId).name,
      });
    }
  }

  await processEachItem(
    states,
    scaleProgress(reportProgress, 0, 0.5),
    state => {
      if (state.stored === null) {
        addNewAppliance(state);
      } else if (isChanged(state)) {
        addUpdatedAppliance(state);
      }
    },
  );
  await processEachItem(
    testRecords,
    scaleProgress(reportProgress, 0.5, 1),
    test => {
      summary.testCounts[getDisplayStatus(computeOutcome(test))] += 1;
    },
  );
  return summary;
}
