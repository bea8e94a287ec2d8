import { createBluetooth } from '../../dev/standIns/bluetooth/createBluetooth';
import { createLabelPrinter } from '../../src/devices/createLabelPrinter';
import { createTesterLink } from '../../src/devices/createTesterLink';
import { createScriptedBluetooth } from './support/scriptedBluetooth';

describe.each([
  ['tester-1', createTesterLink, 'printer-1'],
  ['printer-1', createLabelPrinter, 'tester-1'],
])('the connection to %s', (deviceId, createDriver, otherDeviceId) => {
  let bluetooth;
  let control;
  let driver;
  let statuses;
  let unsubscribe;

  beforeEach(() => {
    ({ bluetooth, control } = createBluetooth());
    driver = createDriver(bluetooth);
    statuses = [];
    unsubscribe = driver.subscribe(({ status }) => statuses.push(status));
  });

  test('opens once for concurrent connect calls', async () => {
    await Promise.all([driver.connect(deviceId), driver.connect(deviceId)]);
    expect(statuses).toEqual(['connecting', 'connected']);
  });

  test.each(['poweredOff', 'unsupported', 'denied'])(
    'rejects with the access status %s',
    async code => {
      control.accessStatus = code;
      await expect(driver.connect(deviceId)).rejects.toMatchObject({
        code,
        userMessage: expect.stringContaining('Bluetooth'),
      });
    },
  );

  test('rejects a device that is out of range', async () => {
    control.areDevicesInRange = false;
    await expect(driver.connect(deviceId)).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(statuses).toEqual(['connecting', 'disconnected']);
  });

  test.each(['speaker-1', otherDeviceId])(
    'rejects %s as the wrong kind',
    async id => {
      await expect(driver.connect(id)).rejects.toMatchObject({
        code: 'wrongDevice',
      });
    },
  );

  test('releases a device of the wrong kind', async () => {
    const scripted = createScriptedBluetooth({
      serviceUuid: 'unknown-service',
    });
    await expect(
      createDriver(scripted.bluetooth).connect(deviceId),
    ).rejects.toThrow();
    expect(scripted.device.isConnected).toBe(false);
  });

  test('rejects a link that drops while it opens', async () => {
    const { connect } = bluetooth;
    bluetooth.connect = (...parameters) =>
      connect(...parameters).finally(control.dropConnections);
    await expect(driver.connect(deviceId)).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(statuses).toEqual(['connecting', 'disconnected']);
  });

  test('reopens after a drop', async () => {
    await driver.connect(deviceId);
    control.dropConnections();
    await driver.connect(deviceId);
    expect(statuses.slice(2)).toEqual([
      'disconnected',
      'connecting',
      'connected',
    ]);
  });

  test('ends closed when disconnect is called during connect', async () => {
    await Promise.all([driver.connect(deviceId), driver.disconnect()]);
    expect(statuses.at(-1)).toBe('disconnected');
  });

  test('sends no event to an unsubscribed listener', async () => {
    unsubscribe();
    await driver.connect(deviceId);
    expect(statuses).toEqual([]);
  });
});
