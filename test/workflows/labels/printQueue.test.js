import { createBluetooth } from '../../../dev/standIns/bluetooth/createBluetooth';
import {
  deleteApplianceRow,
  updateAppliance,
} from '../../../src/database/appliances';
import { listPrintJobs } from '../../../src/database/printJobs';
import { createLabelPrinter } from '../../../src/devices/createLabelPrinter';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createRuntime } from '../../../src/workflows/createRuntime';
import {
  printApplianceLabel,
  printSampleLabel,
  processPrintQueue,
  removePrintJobs,
} from '../../../src/workflows/labels/labels';
import { deleteTestRecord } from '../../../src/workflows/testing/deleteTestRecord';
import { settlePromise } from '../../devices/support/scriptedBluetooth';
import {
  buildMeasurement,
  storeAppliance,
  storeSite,
  storeTestRecord,
} from '../../support/factories';
import { createLegacyRuntime, PLATFORMS } from '../../support/runtimes';

const FAILURE = { measurements: [buildMeasurement('insulation', '0.4', 1)] };

describe.each(PLATFORMS)('the print queue with %s binding rules', platform => {
  let runtime;
  let bluetooth;
  let control;
  let settings;
  let site;

  const processQueue = () => processPrintQueue(runtime, { settings });
  const printLabel = ({ id }) =>
    printApplianceLabel(runtime, { applianceUuid: id, settings });
  const listQueuedIds = async () =>
    (await listPrintJobs(runtime.database)).map(job => job.applianceId);
  const listPrintedLabels = () =>
    control.printedLabels.map(zpl =>
      /(PASSED|FAILED).*MM,A(\w+)/.exec(zpl).slice(1).join(' '),
    );

  async function storeTestedAppliance(applianceId) {
    const appliance = await storeAppliance(runtime, site, { applianceId });
    const testRecord = await storeTestRecord(runtime, appliance);
    return { ...appliance, testId: testRecord.id };
  }

  async function queueLabel(applianceId) {
    const appliance = await storeTestedAppliance(applianceId);
    control.printerState = 'absent';
    await printLabel(appliance);
    control.printerState = 'ready';
    return appliance;
  }

  beforeEach(async () => {
    ({ bluetooth, control } = createBluetooth());
    runtime = {
      ...(await createLegacyRuntime(platform)),
      labelPrinter: createLabelPrinter(bluetooth),
    };
    settings = { ...DEFAULT_SETTINGS, printerId: 'printer-1' };
    site = await storeSite(runtime);
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
    return runtime.database.close();
  });

  test('a ready printer is connected and prints at once', async () => {
    const appliance = await storeTestedAppliance('A1');
    expect(await printLabel(appliance)).toEqual({
      printedTestIds: [appliance.testId],
      queuedCount: 0,
      failureMessage: null,
    });
    expect(listPrintedLabels()).toEqual(['PASSED A1']);
  });

  test.each([
    ['absent', 'Could not reach'],
    ['paperOut', 'out of labels'],
    ['headOpen', 'cover is open'],
    ['silent', 'not responding'],
  ])('the state %s queues the label', async (printerState, cause) => {
    const appliance = await storeTestedAppliance('A1');
    control.printerState = printerState;
    expect(await settlePromise(printLabel(appliance))).toEqual({
      printedTestIds: [],
      queuedCount: 1,
      failureMessage: expect.stringContaining(cause),
    });
  });

  test('a label is queued when no printer is paired', async () => {
    settings.printerId = null;
    expect(await printLabel(await storeTestedAppliance('A1'))).toMatchObject({
      queuedCount: 1,
      failureMessage: expect.stringContaining('No label printer'),
    });
  });

  test('an empty queue needs no printer', async () => {
    control.printerState = 'absent';
    expect((await processQueue()).failureMessage).toBeNull();
  });

  test('jobs survive a restart and print in order', async () => {
    await queueLabel('B2');
    await queueLabel('A1');
    await runtime.database.close();
    runtime = {
      ...createRuntime(runtime.services),
      labelPrinter: createLabelPrinter(bluetooth),
    };
    await processQueue();
    expect(listPrintedLabels()).toEqual(['PASSED B2', 'PASSED A1']);
  });

  test('an appliance queued twice keeps its one position', async () => {
    const appliance = await queueLabel('A1');
    await queueLabel('B2');
    control.printerState = 'paperOut';
    await printLabel(appliance);
    expect(await listQueuedIds()).toEqual(['A1', 'B2']);
  });

  test('a job prints the latest test with the current ID', async () => {
    const appliance = await queueLabel('A1');
    await storeTestRecord(runtime, appliance, FAILURE);
    await runtime.database.runTransaction(executor =>
      updateAppliance(executor, { ...appliance, applianceId: 'Z9' }),
    );
    await processQueue();
    expect(listPrintedLabels()).toEqual(['FAILED Z9']);
  });

  test('a job is listed as failed while a failure is unresolved', async () => {
    const appliance = await queueLabel('A1');
    await storeTestRecord(runtime, appliance, FAILURE);
    const { testedAt } = await storeTestRecord(runtime, appliance, {
      measurements: [],
    });
    expect(await listPrintJobs(runtime.database)).toEqual([
      {
        applianceUuid: appliance.id,
        applianceId: 'A1',
        description: 'Kettle',
        latestStatus: 'fail',
        latestTestedAt: testedAt,
      },
    ]);
  });

  test('a job whose only test was deleted is skipped', async () => {
    const { testId } = await queueLabel('A1');
    await queueLabel('B2');
    await deleteTestRecord(runtime, { testId });
    expect((await processQueue()).queuedCount).toBe(0);
    expect(listPrintedLabels()).toEqual(['PASSED B2']);
  });

  test('deleting an appliance removes its job', async () => {
    const { id } = await queueLabel('A1');
    await runtime.database.runTransaction(executor =>
      deleteApplianceRow(executor, id),
    );
    expect(await listQueuedIds()).toEqual([]);
  });

  test('a label that changes while it prints is printed again', async () => {
    const appliance = await queueLabel('A1');
    const { print } = runtime.labelPrinter;
    jest
      .spyOn(runtime.labelPrinter, 'print')
      .mockImplementationOnce(async (...parameters) => {
        await storeTestRecord(runtime, appliance, FAILURE);
        await print(...parameters);
      });
    await processQueue();
    expect(listPrintedLabels()).toEqual(['PASSED A1', 'FAILED A1']);
  });

  test('a fault after the first label keeps the remaining jobs', async () => {
    const { testId } = await queueLabel('A1');
    await queueLabel('B2');
    const { print } = runtime.labelPrinter;
    runtime.labelPrinter.print = async (...parameters) => {
      await print(...parameters);
      control.printerState = 'paperOut';
    };
    expect((await processQueue()).printedTestIds).toEqual([testId]);
    expect(await listQueuedIds()).toEqual(['B2']);
  });

  test('concurrent calls print each label once', async () => {
    const appliance = await queueLabel('A1');
    await Promise.all([processQueue(), printLabel(appliance), processQueue()]);
    expect(listPrintedLabels()).toEqual(['PASSED A1']);
  });

  test('removePrintJobs removes only the given appliances', async () => {
    const { id } = await queueLabel('A1');
    await queueLabel('B2');
    await removePrintJobs(runtime, [id]);
    expect(await listQueuedIds()).toEqual(['B2']);
  });

  test('a sample label does not read as a pass', async () => {
    await printSampleLabel(runtime, { settings });
    expect(control.printedLabels[0]).toContain('NOT A RESULT');
    expect(control.printedLabels[0]).not.toContain('PASSED');
  });

  test('a sample label rejects when the printer fails', async () => {
    control.printerState = 'paperOut';
    await expect(printSampleLabel(runtime, { settings })).rejects.toMatchObject(
      { code: 'paperOut' },
    );
  });
});
