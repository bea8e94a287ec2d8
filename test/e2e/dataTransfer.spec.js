import { expect, test } from './support/fixtures';
import {
  drawTwoArrows,
  finishAsPass,
  openResult,
  openWithRegister,
  openWithSite,
  previewImport,
  recordPass,
  returnHome,
  signJob,
  startElectricalTest,
  submitNewSite,
} from './support/steps';

/** From Data Transfer; returns the bytes that were shared. */
async function shareFile(app, controlName) {
  await app.tap(controlName, /^Share/);
  await app.expectText('Handed to the app you chose');
  const [{ files }] = await app.readOutbox('shares');
  return app.readFile(files[0].path);
}

async function inspectOnEmptyInstall(app, fileName, bytes) {
  await app.open('empty');
  await app.openMenuItem('Data Transfer');
  await app.provideFile(fileName, bytes);
  await app.tap(/^Restore from a file/);
}

async function confirmRestore(app) {
  await app.tap('Replace my records');
  await app.expectText('Records restored');
}

async function recordTestWithPhoto(app) {
  await openWithSite(app);
  await startElectricalTest(app);
  await drawTwoArrows(app);
  await app.tap('Save photo');
  await finishAsPass(app);
  await returnHome(app);
}

test('importing the same file twice adds nothing', async ({ app }) => {
  await openWithRegister(app);
  await app.openMenuItem('Data Transfer');
  await app.tap(/^Import a file/);
  await previewImport(app);
  await app.expectText('Nothing to import');
  await expect(app.getControl('Import')).toBeDisabled();
});

test('an import can be undone', async ({ app }) => {
  await openWithRegister(app);
  await app.openMenuItem('Data Transfer');
  await app.tap('Undo import', 'Undo it');
  await app.expectText('Welcome to Plugmark');
});

test('a file that names no site asks for one', async ({ app }) => {
  await app.open('empty');
  await app.provideFile('list.csv', 'Asset Id;Description\nX1;Kettle');
  await app.tap('Import last year’s records', 'Choose a file', 'Preview');
  await submitNewSite(app, 'Acme Test Ltd', 'Depot');
  await app.tap('Preview');
  await expect(app.getGroup('New appliances 1')).toBeVisible();
});

test('a corrected column is remembered for the same headers', async ({
  app,
}) => {
  const csvText = 'Asset Id,Thingy\nX1,Kettle';
  await app.open('empty');
  await app.provideFile('list.csv', csvText);
  await app.tap(
    'Import last year’s records',
    'Choose a file',
    /^Thingy/,
    'Description',
    'Go back',
  );
  await app.provideFile('other.csv', csvText);
  await app.tap('Import last year’s records', 'Choose a file');
  await expect(app.getControl('Thingy Kettle Description')).toBeVisible();
});

test('an imported appliance that was never tested can be found', async ({
  app,
}) => {
  await openWithRegister(
    app,
    'Client Name,Site Name,Asset Id\nAcme Test Ltd,Riverside Office,X77',
  );
  await app.selectTab('Results');
  await app.fillFields({ 'ID, description or serial': 'x77' });
  await app.tap('Search appliances', /^X77/);
  await app.expectText('This appliance has never been tested');
});

test('a backup restores its records, photo and signature on an empty install', async ({
  app,
}) => {
  await recordTestWithPhoto(app);
  await app.openMenuItem('Job Completion');
  await signJob(app);
  await app.tap('Go back');
  await app.openMenuItem('Data Transfer');
  await inspectOnEmptyInstall(
    app,
    'backup.zip',
    await shareFile(app, 'Back up now'),
  );
  await confirmRestore(app);
  await app.openMenuItem('Job Completion');
  await expect(app.getByRole('img', 'Signature of Site Manager')).toBeVisible();
  await app.tap(/^A0001/);
  await expect(
    app.getByRole('img', 'Photo with 2 arrows').locator('img'),
  ).toHaveJSProperty('naturalWidth', 900);
});

test('a bare database file reports its missing photo and shows a placeholder', async ({
  app,
}) => {
  await recordTestWithPhoto(app);
  await app.openMenuItem('Data Transfer');
  await inspectOnEmptyInstall(
    app,
    'plugmark.db',
    await shareFile(app, /^Export database file/),
  );
  await app.expectText('This copy lacks 1 photo');
  await confirmRestore(app);
  await openResult(app, 'A0001');
  await app.expectText('File missing');
});

test('a restore can be undone', async ({ app }) => {
  await openWithSite(app);
  await app.openMenuItem('Data Transfer');
  const backupBytes = await shareFile(app, 'Back up now');
  await app.tap('Go back');
  await recordPass(app);
  await app.openMenuItem('Data Transfer');
  await app.provideFile('backup.zip', backupBytes);
  await app.tap(/^Restore from a file/);
  await app.expectText('This copy lacks 1 test');
  await confirmRestore(app);
  await expect(app.getControl('0 Tested')).toBeVisible();
  await app.openMenuItem('Data Transfer');
  await app.tap(/^Undo the restore/, 'Replace my records');
  await expect(app.getControl('1 Tested')).toBeVisible();
});

test('a CSV reaches the preview’s own receiver over Wi-Fi', async ({
  app,
  baseURL,
  request,
}) => {
  await openWithRegister(app);
  await app.openMenuItem('Data Transfer');
  await app.tap(/^Export CSV/, 'Export 4 tests', /^Send over Wi-Fi/);
  await app.fillFields({ Address: `${baseURL}/receiver` });
  await app.tap('Send');
  const fileName = await app.getText(/^Plugmark-.*\.csv$/).textContent();
  expect(await (await request.get(`/receiver/${fileName}`)).text()).toContain(
    'Toaster',
  );
  await app.tap('Go back');
  await expect(app.getControl(/^Wi-Fi transfer Sent/)).toBeVisible();
});

test('the Wi-Fi password is not stored', async ({ app, baseURL, page }) => {
  await app.open('empty');
  await app.openMenuItem('Data Transfer');
  await app.tap(/^Wi-Fi transfer/);
  await app.fillFields({
    Address: `${baseURL}/receiver`,
    'User name, if it needs one': 'office-user',
    Password: 'secret-text',
  });
  await app.tap('Save');
  await app.expectText('Nothing sent yet');
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).toContain('office-user');
  expect(storedText).not.toContain('secret-text');
});

test('a damaged database can be replaced by the daily copy', async ({
  app,
}) => {
  await app.open('sample');
  await app.openMenuItem('Data Transfer');
  await app.expectText('Daily copy');
  await app.damageDatabaseAndRestart();
  await app.tap('Retry', /^Daily copy/);
  await confirmRestore(app);
  await expect(app.getControl('30 Tested')).toBeVisible();
});

test('Home asks for a backup when a test has gone a week without one', async ({
  app,
  page,
}) => {
  await openWithSite(app);
  await recordPass(app);
  await app.expectNoText('Time for a backup');
  await page.clock.install({ time: Date.now() + 8 * 24 * 3600 * 1000 });
  await page.reload();
  await app.expectText('Time for a backup');
});
