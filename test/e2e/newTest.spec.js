import { expect, test } from './support/fixtures';
import {
  advanceToElectrical,
  finishAsInsulationFailure,
  finishAsPass,
  openResult,
  openWithSite,
  recordPass,
  returnHome,
  startElectricalTest,
} from './support/steps';

test.beforeEach(({ app }) => openWithSite(app));

test('a blank result blocks the next step', async ({ app }) => {
  await startElectricalTest(app);
  await app.tap('Next');
  await app.expectText('Enter every result, or mark it Not Tested');
});

test('typing into a tapped row replaces its result and keeps every digit', async ({
  app,
  page,
}) => {
  await startElectricalTest(app);
  await app.fillFields({
    'Substitute leakage result': '0.2',
    'Earth bond result': '0.05',
  });
  await app.getField('Substitute leakage result').click();
  await page.keyboard.type('1.25', { delay: 50 });
  await expect(app.getField('Substitute leakage result')).toHaveValue('1.25');
});

test('the comparator key bounds a typed reading', async ({ app }) => {
  await startElectricalTest(app);
  await app.fillFields({ 'Earth bond result': '0.05' });
  await app.tap('> greater than');
  await expect(app.getField('Earth bond result')).toHaveValue('>0.05');
  await expect(app.getGroup('Earth bond')).toContainText('Fail');
});

test('a failing leakage row names its limit and passes under another', async ({
  app,
}) => {
  await startElectricalTest(app);
  await app.fillFields({ 'Substitute leakage result': '1,2' });
  await app.expectText('0.75 mA is the Class I hand-held or portable limit');
  await app.tap(/^Limit ≤ 0.75/, /^3.5 mA/);
  await expect(app.getGroup('Substitute leakage')).not.toContainText('Fail');
});

test('a second earth row is saved with the test', async ({ app }) => {
  await startElectricalTest(app, { description: 'Extension lead' });
  await app.tap('Add a row', 'Earth bond');
  await app.fillFields({ 'Earth bond 2 result': '0.08' });
  await finishAsPass(app);
  await returnHome(app);
  await openResult(app, 'A0001');
  await app.expectText(/Earth bond 2.*0\.08 Ω/);
});

test('a pass without an earth bond result asks first', async ({ app }) => {
  await startElectricalTest(app);
  await app.tap(
    /choose Earth bond result/,
    'Not Tested',
    'Pass the rest',
    'Next',
    'Both 12 months',
    'Save',
  );
  await app.expectText('Pass without an earth bond test?');
});

test('the first test at a site asks for the retest periods', async ({
  app,
}) => {
  await startElectricalTest(app);
  await app.tap('Pass the rest', 'Next', 'Save');
  await app.expectText('Choose both retest periods');
});

test('the risk calculator fills both retest periods', async ({ app }) => {
  await startElectricalTest(app);
  await app.tap(
    'Pass the rest',
    'Next',
    'Risk Calculator',
    'Construction',
    'Use these periods',
  );
  await expect(app.getControl('Visual retest, 1 month')).toBeVisible();
  await expect(app.getControl('Electrical retest, 3 months')).toBeVisible();
});

test('the next test starts in the same location', async ({ app }) => {
  await app.tap('New Test', /^Location/, 'Kitchen');
  await advanceToElectrical(app);
  await finishAsPass(app);
  await app.tap('Next appliance');
  await expect(app.getControl('Location, Kitchen')).toBeVisible();
});

test('a failed write keeps the form, and saving again stores one test', async ({
  app,
}) => {
  await startElectricalTest(app);
  await app.simulate('sqlite', { shouldFailNextWrite: true });
  await app.tap('Pass the rest', 'Next', 'Both 12 months', 'Save');
  await app.expectText('Test not saved');
  await app.expectNoText('A0001 saved');
  await app.tap('Save');
  await app.expectText('A0001 saved');
  expect(await app.getText('Test not saved').count()).toBe(0);
  await returnHome(app);
  await expect(app.getControl('1 Tested')).toBeVisible();
});

test('an interrupted draft reopens at the next start', async ({
  app,
  page,
}) => {
  await startElectricalTest(app);
  await app.fillFields({ 'Earth bond result': '0.07' });
  await page.reload();
  await expect(app.getField('Earth bond result')).toHaveValue('0.07');
});

test('a saved test survives a restart', async ({ app, page }) => {
  await startElectricalTest(app);
  await finishAsPass(app);
  await page.reload();
  await expect(app.getControl('1 Passed')).toBeVisible();
});

test('Android back closes a sheet before it goes back a step', async ({
  app,
}) => {
  await startElectricalTest(app);
  await app.tap('Resistance Calculator');
  await app.expectText('Cable resistance');
  await app.pressAndroidBack();
  await expect(app.getGroup('Earth bond')).toBeVisible();
  await app.pressAndroidBack();
  await app.expectText('Look over');
});

test('editing a reading changes the stored outcome', async ({ app }) => {
  await recordPass(app);
  await openResult(app, 'A0001');
  await app.tap('Edit');
  await app.selectTab('Electrical');
  await app.fillFields({ 'Insulation result': '0.2' });
  await app.tap('Save', /^R – /, 'Save');
  await app.expectText('The outcome changed');
  await app.expectText('Review Result');
  await expect(app.getGroup('Overall status')).toContainText('Fail');
});

test('a discarded edit does not come back after a restart', async ({
  app,
  page,
}) => {
  await recordPass(app);
  await openResult(app, 'A0001');
  await app.tap('Edit');
  await app.fillFields({ Make: 'Voltara' });
  await app.tap('Close test', 'Discard');
  await app.expectText('Review Result');
  await page.reload();
  await expect(app.getControl('1 Tested')).toBeVisible();
});

test('a deleted result leaves the list', async ({ app }) => {
  await recordPass(app);
  await openResult(app, 'A0001');
  await app.tap('Result options', 'Delete result', 'Delete');
  await app.expectText('No results yet');
});

test.describe('after an insulation failure', () => {
  test.beforeEach(async ({ app }) => {
    await startElectricalTest(app);
    await finishAsInsulationFailure(app);
    await returnHome(app);
    await openResult(app, 'A0001');
    await app.tap('Repair and retest');
    await advanceToElectrical(app, { description: null });
  });

  test('a visual-only check cannot be saved as a pass', async ({ app }) => {
    await app.tap('Rest Not Tested', 'Next', 'Both 12 months', 'Save');
    await app.expectText('A visual check cannot clear that');
    await expect(app.getGroup('Overall status')).toContainText('Incomplete');
  });

  test('the retest starts without the failure’s repair codes', async ({
    app,
  }) => {
    await app.tap('Pass the rest', 'Next');
    await expect(app.getControl(/^X – /)).not.toBeChecked();
  });

  test('a passing retest keeps the failure in the history', async ({ app }) => {
    await app.tap('Pass the rest', 'Next', 'Both 12 months', /^C – /, 'Save');
    await app.tap('Next appliance', 'Close test', 'Full history 2 tests');
    await app.expectText('In date');
  });
});
