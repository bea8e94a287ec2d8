import { expect, test } from './support/fixtures';
import {
  advanceToElectrical,
  finishAsPass,
  openResult,
  openWithSite,
  returnHome,
  startElectricalTest,
} from './support/steps';

test.beforeEach(({ app }) => openWithSite(app));

test('the manual flow works with every permission denied', async ({ app }) => {
  await app.simulate('state', {
    cameraStatus: 'denied',
    calendarStatus: 'denied',
    isSpeechAvailable: false,
  });
  await app.simulate('bluetooth', { accessStatus: 'denied' });
  await startElectricalTest(app);
  await finishAsPass(app);
  await expect(app.getControl('Add to Calendar Access is off')).toBeVisible();
  await returnHome(app);
  await openResult(app, 'A0001');
  await expect(app.getGroup('Overall status')).toContainText('Pass');
});

test('scanning recovers once the camera is allowed', async ({ app }) => {
  await app.simulate('state', { cameraStatus: 'denied' });
  await app.tap('New Test', 'Scan serial number', 'Open Settings');
  await app.simulate('state', { cameraStatus: 'granted' });
  await app.tap('Scan serial number');
  await app.presentBarcode('SN-4471');
  await expect(app.getField('Serial number')).toHaveValue('SN-4471');
});

test('a phone without a camera says so', async ({ app }) => {
  await app.simulate('state', { cameraStatus: 'unavailable' });
  await app.tap('New Test', 'Take photo');
  await app.expectText('No camera found');
});

test('two appliances due on the same day make one calendar event', async ({
  app,
}) => {
  await startElectricalTest(app);
  await finishAsPass(app);
  await app.tap('Add to Calendar', /^Work/);
  await app.expectText('Added to your calendar');
  await app.tap('Next appliance');
  await advanceToElectrical(app);
  await finishAsPass(app);
  await app.tap('Add to Calendar');
  await app.expectText('Already in your calendar');
  expect(await app.readOutbox('calendarEvents')).toHaveLength(1);
});

test('discarding a draft deletes its photo', async ({ app }) => {
  await app.tap('New Test', 'Take photo', 'Save photo');
  expect(await app.listFiles('/data/photos')).toHaveLength(1);
  await app.tap('Close test', 'Discard');
  await expect.poll(() => app.listFiles('/data/photos')).toEqual([]);
});
