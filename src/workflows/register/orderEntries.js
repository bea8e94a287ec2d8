import { processEachItem } from '../progress';

// A row without a date describes the appliance as it is now.
const getSortTime = entry => entry.timestamp ?? Number.MAX_SAFE_INTEGER;

/** At one time, tests come before other rows, and then the file's order holds. */
function compareEntries(left, right) {
  return (
    getSortTime(left) - getSortTime(right) ||
    Number(left.test === null) - Number(right.test === null) ||
    left.lineNumber - right.lineNumber
  );
}

function isExactRepeat(entry, previousEntry) {
  return (
    entry.importKey === previousEntry?.importKey &&
    entry.cells.join('\0') === previousEntry.cells.join('\0')
  );
}

/**
 * Sorts entries oldest first and removes the tests that the file repeats. Only
 * a copy of an appliance's preceding test is a repeat, so that Fail, Pass, Fail
 * on one day still ends in Fail.
 */
export async function orderEntries(unorderedEntries, reportProgress) {
  const entries = [];
  const skippedRows = [];
  let repeatedTestCount = 0;
  const previousEntries = new Map();
  const entriesByReference = new Map();

  await processEachItem(
    [...unorderedEntries].sort(compareEntries),
    reportProgress,
    entry => {
      const { idKey, reference, importKey, lineNumber } = entry;
      const referenceOwner = reference && entriesByReference.get(reference);
      if (entry.test === null) {
        entries.push(entry);
      } else if (referenceOwner && referenceOwner.importKey !== importKey) {
        skippedRows.push({
          lineNumber,
          reason: `Line ${referenceOwner.lineNumber} has the same test reference. Clear the reference if this is another test`,
        });
      } else if (
        referenceOwner ||
        isExactRepeat(entry, previousEntries.get(idKey))
      ) {
        repeatedTestCount += 1;
      } else {
        entries.push(entry);
        previousEntries.set(idKey, entry);
        entriesByReference.set(reference, entry);
      }
    },
  );
  return { entries, skippedRows, repeatedTestCount };
}
