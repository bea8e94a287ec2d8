import { findAppliance } from '../../database/appliances';
import {
  deletePrintJobRows,
  insertPrintJob,
  listPrintJobs,
} from '../../database/printJobs';
import { createTaskQueue } from '../../domain/createTaskQueue';
import { getCurrentInstant } from '../../domain/dates';
import { calculateDueDate } from '../../domain/dueDates';
import { trimToNull } from '../../domain/text';
import { UserFacingError } from '../../domain/UserFacingError';

const SAMPLE_RETEST_MONTHS = 12;

const taskQueuesByPrinter = new WeakMap();

function enqueuePrinterTask({ labelPrinter }, task) {
  if (!taskQueuesByPrinter.has(labelPrinter)) {
    taskQueuesByPrinter.set(labelPrinter, createTaskQueue());
  }
  return taskQueuesByPrinter.get(labelPrinter)(task);
}

function createPayload({ dueDate, ...testFields }, settings) {
  return {
    ...testFields,
    dueDate: settings.labelShowsDueDate ? dueDate : null,
    businessName: settings.labelShowsBusinessName
      ? trimToNull(settings.business.name)
      : null,
    dpi: settings.printerDpi,
  };
}

async function readPayload(executor, { applianceUuid, settings }) {
  const appliance = await findAppliance(executor, applianceUuid);
  if (!appliance?.latestTestId) {
    return null;
  }
  return createPayload(
    {
      testId: appliance.latestTestId,
      status: appliance.isFailed ? 'fail' : appliance.latestStatus,
      applianceId: appliance.applianceId,
      testedAt: appliance.latestTestedAt,
      dueDate: appliance.dueDate,
    },
    settings,
  );
}

/** Returns the label of the appliance's latest test, or null if it has none. */
export function loadLabelPayload({ database }, { applianceUuid, settings }) {
  return readPayload(database, { applianceUuid, settings });
}

/** The status 'sample' keeps a trial print from passing for a result. */
export function createSampleLabelPayload(settings) {
  const testedAt = getCurrentInstant();
  return createPayload(
    {
      testId: null,
      status: 'sample',
      applianceId: 'SAMPLE-01',
      testedAt,
      dueDate: calculateDueDate(testedAt, SAMPLE_RETEST_MONTHS),
    },
    settings,
  );
}

async function connectPrinter({ labelPrinter }, { printerId }) {
  if (!printerId) {
    throw new UserFacingError('settings.printerId is not set', {
      userMessage: 'No label printer is paired. Pair one in Devices.',
      code: 'noPrinter',
    });
  }
  await labelPrinter.connect(printerId);
}

/** Returns the printed test's ID, or null if no job was left to print. */
async function printFirstJob({ database, labelPrinter }, settings) {
  const [printJob] = await listPrintJobs(database);
  const request = { applianceUuid: printJob?.applianceUuid, settings };
  const payload = printJob && (await readPayload(database, request));
  if (!payload) {
    return null;
  }
  await labelPrinter.print(settings.labelFormat, payload);
  await database.runTransaction(async executor => {
    // A label that changed while it was printing stays queued.
    const currentPayload = (await readPayload(executor, request)) ?? payload;
    if (JSON.stringify(currentPayload) === JSON.stringify(payload)) {
      await deletePrintJobRows(executor, [printJob.applianceUuid]);
    }
  });
  return payload.testId;
}

/**
 * Prints the queue in order until it is empty or the printer fails.
 * @returns {Promise<{ printedTestIds, queuedCount, failureMessage }>}
 */
export function processPrintQueue(runtime, { settings }) {
  const countJobs = async () => (await listPrintJobs(runtime.database)).length;
  return enqueuePrinterTask(runtime, async () => {
    const testIds = [];
    let failureMessage = null;
    try {
      while ((await countJobs()) > 0) {
        // Connecting can take seconds, so the job is read afterwards.
        await connectPrinter(runtime, settings);
        testIds.push(await printFirstJob(runtime, settings));
      }
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
      failureMessage = error.userMessage;
    }
    return {
      printedTestIds: testIds.filter(Boolean),
      queuedCount: await countJobs(),
      failureMessage,
    };
  });
}

/**
 * Stores the job at once, then processes the queue. If a call already in
 * progress prints the label, that call's `printedTestIds` reports it.
 */
export async function printApplianceLabel(
  runtime,
  { applianceUuid, settings },
) {
  await runtime.database.runTransaction(executor =>
    insertPrintJob(executor, applianceUuid),
  );
  return processPrintQueue(runtime, { settings });
}

/** Rejects if the printer fails: a sample is never queued. */
export function printSampleLabel(runtime, { settings }) {
  return enqueuePrinterTask(runtime, async () => {
    await connectPrinter(runtime, settings);
    await runtime.labelPrinter.print(
      settings.labelFormat,
      createSampleLabelPayload(settings),
    );
  });
}

export async function removePrintJobs({ database }, applianceUuids) {
  await database.runTransaction(executor =>
    deletePrintJobRows(executor, applianceUuids),
  );
}
