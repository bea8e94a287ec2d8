import { expect, test } from './support/fixtures';
import {
  addAnotherSite,
  advanceToElectrical,
  enterApplianceId,
  openResult,
  openWithSite,
  recordPass,
  startElectricalTest,
  toggleSetting,
} from './support/steps';

test.beforeEach(async ({ app }) => {
  await openWithSite(app);
  await recordPass(app, { 'Earth bond result': '0.03' });
});

test('a known ID in any letter case starts a retest with blank results', async ({
  app,
}) => {
  await app.tap('New Test');
  await app.fillFields({ 'Appliance ID': 'a0001' });
  await app.expectText('Retest · Kettle');
  await advanceToElectrical(app, { description: null });
  await app.expectText('last 0.03');
  await expect(app.getField('Earth bond result')).toHaveValue('');
});

test('a much worse reading gets a notice and still passes', async ({ app }) => {
  await app.tap('Quick Test');
  await enterApplianceId(app, 'A0001');
  await app.expectText('Retest · Kettle');
  await app.fillFields({ 'Earth bond result': '0.09' });
  await app.expectText('Much worse than last time (0.03)');
  await expect(app.getControl(/^Pass Visual/)).toBeEnabled();
});

test('a keyboard-mode scanner replaces the generated ID', async ({
  app,
  page,
}) => {
  await toggleSetting(app, 'Handheld scanner');
  await app.tap('Quick Test');
  await expect(app.getField('Appliance ID')).toBeFocused();
  await expect
    .poll(() => page.evaluate(() => String(getSelection())))
    .toBe('A0002');
  await page.keyboard.type('A0001\n');
  await app.expectText('Retest · Kettle');
});

test('an ID from another site of the customer asks before moving', async ({
  app,
}) => {
  await addAnotherSite(app, 'Acme Test Ltd', 'Depot');
  await app.tap('New Test');
  await enterApplianceId(app, 'A0001');
  await app.tap('Move it here');
  await app.expectText('Saving moves it here from Riverside Office');
});

test('cancelling a question about the ID also cancels the Pass', async ({
  app,
}) => {
  await addAnotherSite(app, 'Other Ltd', 'Depot');
  await app.tap('Quick Test', 'Kettle');
  await app.fillFields({ 'Appliance ID': 'A0001' });
  await app.tap(/^Pass Visual/, 'Cancel');
  await expect(app.getField('Appliance ID')).toHaveValue('A0002');
  await app.expectNoText('Both 12');
});

test.describe('an ID that another customer uses', () => {
  test.beforeEach(async ({ app }) => {
    await addAnotherSite(app, 'Other Ltd', 'Depot');
    await app.tap('Quick Test');
    await enterApplianceId(app, 'A0001');
  });

  test('can be added here without changing theirs', async ({ app }) => {
    await app.tap(
      'Add a new appliance here',
      'Monitor',
      /^Pass Visual/,
      'Both 12 months',
      'Continue',
    );
    await app.expectText('A0001 saved');
    await app.tap('Close test', 'Results');
    await app.expectText('A0001 · Monitor');
    await app.expectText('A0001 · Kettle');
  });

  test('can switch to their site', async ({ app }) => {
    await app.tap(/^Switch to Acme Test Ltd/);
    await app.expectText('Retest · Kettle');
    await app.expectText('Acme Test Ltd · Riverside Office');
  });
});

for (const [choice, expectedResult] of [
  ['Keep results', '0.07'],
  ['Discard results', ''],
]) {
  test(`changing the ID of a draft with results offers "${choice}"`, async ({
    app,
  }) => {
    await startElectricalTest(app);
    await app.fillFields({ 'Earth bond result': '0.07' });
    await app.selectTab('Appliance');
    await enterApplianceId(app, 'A0001');
    await app.tap(choice);
    await app.expectText('Retest · Kettle');
    await advanceToElectrical(app, { description: null });
    await expect(app.getField('Earth bond result')).toHaveValue(expectedResult);
  });
}

test('starting another test asks about the unfinished one', async ({ app }) => {
  await startElectricalTest(app);
  await app.selectTab('Appliance');
  await app.tap('Close test', 'Keep for later', 'Scan an appliance');
  await app.presentBarcode('A0001');
  await app.tap('Continue that test');
  await expect(app.getField('Appliance ID')).toHaveValue('A0002');
});

test('relabelling changes the ID and keeps the history', async ({ app }) => {
  await openResult(app, 'A0001');
  await app.tap(/^Full history/, 'Appliance options', /^Relabel/);
  await app.fillFields({ 'New appliance ID': 'NEW-9' });
  await app.tap('Save');
  await app.expectText('NEW-9');
  await expect(app.getByRole('heading', '1 test')).toBeVisible();
});
