import {
  openWithSite,
  pairDevice,
  returnHome,
  startElectricalTest,
} from '../support/steps';

export async function visitDevices(app, capture) {
  await openWithSite(app);
  await app.openMenuItem('Devices');
  await capture('unpaired');
  await app.tap(/^Label queue/);
  await capture('empty-queue');
  await app.tap('Go back');
  for (const accessStatus of ['denied', 'poweredOff', 'unsupported']) {
    await app.simulate('bluetooth', { accessStatus });
    await app.tap('Pair a tester');
    await capture(accessStatus);
    await app.tap('Close');
  }
  await app.simulate('bluetooth', {
    accessStatus: 'ready',
    areDevicesInRange: false,
  });
  await app.tap('Pair a tester');
  await app.expectText('No devices found');
  await capture('nothing-found');
  await app.simulate('bluetooth', { areDevicesInRange: true });
  await app.tap('Search again');
  await app.expectText('Kitchen Speaker');
  await capture('scanning');
  await app.tap(/^Kitchen Speaker/);
  await app.expectText('not a supported tester');
  await capture('wrong-kind');
  await app.tap(/^MI 3360/, 'Pair a printer', /^Zebra/);
  await app.expectText('Print a test label');
  await capture('paired');
}

export async function visitTesterRun(app, capture) {
  await openWithSite(app);
  await pairDevice(app, 'tester');
  await pairDevice(app, 'printer');
  await app.simulate('bluetooth', {
    testerScenario: 'disconnect',
    printerState: 'paperOut',
  });
  await startElectricalTest(app);
  await app.tap('Run');
  await app.expectText('test not recorded');
  await capture('disconnected');
  await app.simulate('bluetooth', { testerScenario: 'prompt' });
  await app.tap('Retry');
  await app.expectText('The tester is waiting');
  await capture('prompt');
  await app.tap('Continue');
  await app.expectText('readings received');
  await capture('readings');
  await app.tap('Next', 'Both 12 months', 'Save', 'Print Label');
  await app.expectText('1 label queued');
  await capture('label-queued');
  await app.tap('Later');
  await returnHome(app);
  await capture('home');
  await app.tap('View queue');
  await capture('queue');
  await app.tap('Go back', 'Quick Test', 'Kettle');
  await capture('quick-test');
}
