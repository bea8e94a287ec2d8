import Papa from 'papaparse';
import { expect, test } from './support/fixtures';
import {
  drawTwoArrows,
  finishAsInsulationFailure,
  finishAsPass,
  openResult,
  openWithSite,
  pairDevice,
  recordPass,
  returnHome,
  startElectricalTest,
  toggleSetting,
} from './support/steps';

test('1: a fresh install has no customers, and lists one that is added', async ({
  app,
}) => {
  await app.open('empty');
  await app.selectTab('Customers');
  await app.expectText('No customers yet – add one');
  await app.tap('Add customer');
  await app.fillFields({ Name: 'Acme Test Ltd' });
  await app.tap('Save');
  await expect(app.getControl(/^Acme Test Ltd/)).toBeVisible();
});

test('2: the ID follows the prefix, number and padding, and advances on save', async ({
  app,
}) => {
  await openWithSite(app);
  await app.tap('Settings', /^Appliance IDs/);
  await app.fillFields({ Prefix: 'AB', 'Next number': '7', Padding: '4' });
  await app.tap('Save', 'Go back', 'New Test');
  await expect(app.getField('Appliance ID')).toHaveValue('AB0007');
  await app.tap('Kettle', 'Next', 'Pass', 'Next');
  await finishAsPass(app);
  await app.tap('Next appliance');
  await expect(app.getField('Appliance ID')).toHaveValue('AB0008');
});

test('3: insulation of 0.5 MΩ fails, and saving needs a repair code', async ({
  app,
}) => {
  await openWithSite(app);
  await startElectricalTest(app);
  await app.fillFields({ 'Insulation result': '0.5' });
  await expect(app.getGroup('Insulation')).toContainText('Fail');
  await app.tap('Rest Not Tested', 'Next', 'Save');
  await expect(app.getGroup('Overall status')).toContainText('Fail');
  await app.expectText('A failed appliance needs a repair code');
  await app.tap(/^X – /, 'Save');
  await app.expectText('A0001 saved');
});

test('4: 10 m of 1.5 mm² is 0.11 Ω and sets an earth limit of 0.21 Ω', async ({
  app,
}) => {
  await openWithSite(app);
  await startElectricalTest(app);
  await app.tap('Resistance Calculator', '1.5');
  await app.fillFields({ 'Length (m)': '10' });
  await app.expectText('0.11 Ω');
  await app.tap('Set earth bond limit');
  await expect(app.getGroup('Earth bond')).toContainText('≤ 0.21 Ω');
});

test('5: one failed answer fails an extended visual check', async ({ app }) => {
  await openWithSite(app);
  await toggleSetting(app, 'Extended visual');
  await app.tap('New Test', 'Kettle', 'Next');
  await app.tapWithin(
    app.getByRole('radiogroup', 'Gripped at both ends'),
    'Fail',
  );
  await app.tap('Pass the rest');
  await expect(
    app.getGroup('Visual status').getByText('Fail', { exact: true }),
  ).toBeVisible();
});

test('6: with Extra Info off there are no make, model or serial fields', async ({
  app,
}) => {
  await openWithSite(app);
  await app.tap('New Test');
  await expect(app.getField(/^(Make|Model|Serial number)$/)).toHaveCount(3);
  await app.tap('Close test');
  await toggleSetting(app, 'Extra Info');
  await app.tap('New Test');
  await expect(app.getField('Appliance ID')).toBeVisible();
  await expect(app.getField(/^(Make|Model|Serial number)$/)).toHaveCount(0);
});

test('7: with the camera denied, Scan explains and the ID can be typed', async ({
  app,
}) => {
  await openWithSite(app);
  await app.simulate('state', { cameraStatus: 'denied' });
  await app.tap('New Test', 'Scan');
  await app.expectText('Camera access is off');
  await expect(app.getControl('Open Settings')).toBeVisible();
  await app.tap('Not now');
  await app.fillFields({ 'Appliance ID': 'TYPED-1' });
  await expect(app.getField('Appliance ID')).toHaveValue('TYPED-1');
});

test('8: Review shows a photo with both of its arrows', async ({ app }) => {
  await openWithSite(app);
  await startElectricalTest(app);
  await drawTwoArrows(app);
  await app.tap('Save photo');
  await finishAsPass(app);
  await returnHome(app);
  await openResult(app, 'A0001');
  await expect(
    app.getByRole('img', 'Photo with 2 arrows').locator('path'),
  ).toHaveCount(2);
});

test('9: a run fills the rows, and a disconnect records nothing', async ({
  app,
}) => {
  await openWithSite(app);
  await pairDevice(app, 'tester');
  await startElectricalTest(app);
  await app.tap('Run');
  await app.expectText('readings received');
  await expect(app.getField('Earth bond result')).toHaveValue('0.05');
  await expect(app.getField('Insulation result')).toHaveValue('>199.9');

  await app.simulate('bluetooth', { testerScenario: 'disconnect' });
  await app.tap('Run');
  await app.expectText('Tester disconnected – test not recorded');
  await expect(app.getControl('Retry')).toBeEnabled();
  await expect(app.getField('Earth bond result')).toHaveValue('');
  await app.selectTab('Appliance');
  await app.tap('Close test', 'Discard', 'Results');
  await app.expectText('No results yet');
});

// `npm run bench` measures the time that this search takes.
test('10: a serial search finds its appliance among 20,000 tests', async ({
  app,
}) => {
  await app.open('large');
  await app.selectTab('Results');
  await app.fillFields({ 'ID, description or serial': '-103210' });
  await expect(app.getControl(/^AB3210/)).toBeVisible();
  await expect(app.getControl(/^AB(?!3210)/)).toBeHidden();
});

test('11: the CSV has a header and one row for each test in the filter', async ({
  app,
}) => {
  await openWithSite(app);
  await recordPass(app);
  await startElectricalTest(app);
  await finishAsInsulationFailure(app);
  await returnHome(app);
  await app.tap('1 Failed', 'Export CSV', /^Share/);
  await app.expectText('Handed to the app you chose');
  const [{ files }] = await app.readOutbox('shares');
  const { data } = Papa.parse(String(await app.readFile(files[0].path)), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toMatchObject([{ 'Asset Id': 'A0002', 'Pass/Fail': 'Fail' }]);
});

test('12: voice is off by default, and speaks a saved result when on', async ({
  app,
}) => {
  await openWithSite(app);
  await recordPass(app);
  expect(await app.readOutbox('speech')).toEqual([]);
  await toggleSetting(app, 'Voice prompts');
  await recordPass(app, { 'Insulation result': '>19.99' });
  expect((await app.readOutbox('speech')).at(-1)).toMatch(
    /^Kettle passed\..*greater than 19\.99 megohms/,
  );
});
