import { throwIfAborted } from '../domain/UserFacingError';

const BATCH_SIZE = 500;
// A timer costs up to a frame on a phone, so not every batch waits for one.
const YIELD_INTERVAL_MS = 40;

/**
 * Returns `reportProgress(fraction)`, which long work awaits between batches.
 * It lets the event loop run, and throws once `signal` is aborted.
 */
export function createProgressReporter({ onProgress, signal }) {
  let lastYieldTime = Date.now();
  return async function reportProgress(fraction) {
    onProgress?.(fraction);
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    throwIfAborted(signal);
  };
}

/** Returns a reporter whose range of 0 to 1 covers `start` to `end`. */
export function scaleProgress(reportProgress, start, end) {
  return fraction =>
    reportProgress(Math.min(start + fraction * (end - start), end));
}

export async function processInBatches(items, reportProgress, processBatch) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    await processBatch(batch);
    await reportProgress((start + batch.length) / items.length);
  }
}

export function processEachItem(items, reportProgress, processItem) {
  return processInBatches(items, reportProgress, batch =>
    batch.forEach(item => processItem(item)),
  );
}
