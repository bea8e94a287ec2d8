import { createHeadlessRuntime } from '../../dev/standIns/createHeadlessRuntime';
import { createStore } from '../../src/store/createStore';
import { customerEndpoints } from '../../src/store/endpoints/customers';
import { deviceEndpoints } from '../../src/store/endpoints/devices';
import { draftEndpoints } from '../../src/store/endpoints/drafts';
import { setTestDraft } from '../../src/store/testDraftSlice';
import { getDefaultSetup } from '../../src/domain/testSetups';
import { buildDraft } from '../support/drafts';
import { storeAppliance, storeSite } from '../support/factories';

let runtime;
let store;

const runEndpoint = (endpoint, argument) =>
  store.dispatch(endpoint.initiate(argument));

/** Makes the tester's connection wait for the returned function. */
function deferConnection() {
  let finishConnecting;
  const connection = new Promise(resolve => {
    finishConnecting = resolve;
  });
  runtime.testerLink.connect = () => connection;
  return finishConnecting;
}

beforeEach(async () => {
  runtime = await createHeadlessRuntime();
  jest.useFakeTimers();
  store = createStore(runtime);
});

afterEach(() => jest.useRealTimers());

test('a list refreshes after a save while a Bluetooth connection is pending', async () => {
  deferConnection();
  await runEndpoint(customerEndpoints.listCustomers);
  runEndpoint(deviceEndpoints.connectDevice, {
    deviceKind: 'tester',
    device: { id: 'tester-1' },
  });
  await runEndpoint(customerEndpoints.saveCustomer, { name: 'Acme Test Ltd' });
  await jest.advanceTimersByTimeAsync(0);
  expect(
    customerEndpoints.listCustomers.select()(store.getState()).data,
  ).toMatchObject([{ name: 'Acme Test Ltd' }]);
});

test('loading an appliance does not replace text typed meanwhile', async () => {
  const site = await storeSite(runtime);
  const appliance = await storeAppliance(runtime, site, { applianceId: '57' });
  store.dispatch(setTestDraft({ ...buildDraft(), idText: '57' }));
  const { execute } = runtime.database;
  jest.spyOn(runtime.database, 'execute').mockImplementationOnce((...query) => {
    store.dispatch(setTestDraft({ ...buildDraft(), idText: '572' }));
    return execute(...query);
  });
  await runEndpoint(draftEndpoints.switchAppliance, {
    siteId: site.id,
    applianceUuid: appliance.id,
    applianceId: '57',
  });
  expect(store.getState().testDrafts.new).toMatchObject({
    idText: '572',
    applianceUuid: null,
  });
});

test('Stop during a reconnection prevents the run', async () => {
  const finishConnecting = deferConnection();
  const runTest = jest.spyOn(runtime.testerLink, 'runTest');
  const run = runEndpoint(deviceEndpoints.runTester, {
    testDraft: buildDraft(),
    setup: getDefaultSetup('ClassI'),
  });
  await runEndpoint(deviceEndpoints.stopTester);
  finishConnecting();
  expect(await run).toEqual({ data: null });
  expect(runTest).not.toHaveBeenCalled();
});
