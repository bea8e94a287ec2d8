import { expect, test } from './support/fixtures';
import {
  enterApplianceId,
  openWithRegister,
  pairDevice,
  toggleSetting,
} from './support/steps';

const PASS_BUTTON = /^Pass Visual/;

async function countTaps(app, runJourney) {
  const initialTapCount = app.tapCount;
  await runJourney();
  return app.tapCount - initialTapCount;
}

async function passFirstKettle(app) {
  await app.tap('Quick Test', 'Kettle', PASS_BUTTON);
  await app.expectText('A0001 saved');
}

async function scanFromHome(app, applianceId) {
  await app.tap('Scan an appliance');
  await app.presentBarcode(applianceId);
  await app.expectText('Last tested');
}

async function enableAutomaticPrinting(app) {
  await pairDevice(app, 'printer');
  await app.tap(
    'Settings',
    /^Labels/,
    /^Print automatically/,
    'Go back',
    'Go back',
  );
}

test.beforeEach(({ app }) => openWithRegister(app));

test('another appliance like the last takes one tap', async ({ app }) => {
  await passFirstKettle(app);
  expect(await countTaps(app, () => app.tap(PASS_BUTTON))).toBe(1);
  await app.expectText('A0002 · Kettle');
});

test('a different common description takes two taps', async ({ app }) => {
  await passFirstKettle(app);
  expect(
    await countTaps(app, () => app.tap('Desk lamp', 'Pass Visual, insulation')),
  ).toBe(2);
  await app.expectText('A0002 · Desk lamp');
});

test('a retest takes one tap after the scan', async ({ app }) => {
  await scanFromHome(app, 'K2');
  expect(
    await countTaps(app, () => app.tap('Pass Visual, earth, insulation')),
  ).toBe(1);
  await app.expectText('K2 saved');
});

test('a retest with tester readings and a label takes one tap after the scan', async ({
  app,
}) => {
  await pairDevice(app, 'tester');
  await enableAutomaticPrinting(app);
  await scanFromHome(app, 'K2');
  expect(await countTaps(app, () => app.tap(/^Run and save/))).toBe(1);
  await expect
    .poll(() => app.readPrintedLabels())
    .toEqual([expect.stringMatching(/PASSED.*K2/s)]);
  await app.tap(/^K2 · Toaster/);
  await app.expectText('From the tester');
});

test('a failing run saves nothing and continues in the full flow', async ({
  app,
}) => {
  await pairDevice(app, 'tester');
  await app.simulate('bluetooth', { testerScenario: 'failInsulation' });
  await scanFromHome(app, 'K2');
  await app.tap(/^Run and save/);
  await expect(app.getGroup('Overall status')).toContainText('Fail');
  await app.expectNoText('K2 saved');
});

test('a tester that drops out between appliances does not turn Run into Pass', async ({
  app,
  page,
}) => {
  await pairDevice(app, 'tester');
  await app.tap('Quick Test', 'Kettle', /^Run and save/);
  await app.expectText('A0001 saved');
  await page.evaluate(() => window.simulator.bluetooth.dropConnections());
  await app.expectText('The tester is not connected');
  await expect(app.getControl(PASS_BUTTON)).toBeHidden();
  await app.tap('Test by hand instead');
  await expect(app.getControl(PASS_BUTTON)).toBeVisible();
});

test('a double tap saves once', async ({ app }) => {
  await app.tap('Quick Test', 'Kettle');
  await app.getControl(PASS_BUTTON).dblclick({ delay: 80 });
  await app.expectText('A0001 saved');
  await expect(app.getControl(PASS_BUTTON)).toBeEnabled();
  await expect(app.getField('Appliance ID')).toHaveValue('A0002');
});

test('a failing reading disables both passes', async ({ app }) => {
  await app.tap('Quick Test', 'Kettle');
  await app.fillFields({ 'Earth bond result': '0.4' });
  await expect(app.getControl(PASS_BUTTON)).toBeDisabled();
  await expect(app.getControl('Visual only')).toBeDisabled();
});

test('Fail continues in the full flow with the readings, then returns', async ({
  app,
}) => {
  await app.tap('Quick Test', 'Kettle');
  await app.fillFields({ 'Earth bond result': '0.4' });
  await app.tap('Fail');
  await app.expectText('Look over');
  await app.tap('Pass', 'Next');
  await expect(app.getField('Earth bond result')).toHaveValue('0.4');
  await app.tap('Next', /^X – /, 'Save', 'Next appliance');
  await expect(app.getByRole('heading', 'Quick Test')).toBeVisible();
});

test('Visual only is saved as a visual-only pass', async ({ app }) => {
  await app.tap('Quick Test', 'Kettle', 'Visual only');
  await expect(
    app.getControl(/^A0001 · Kettle Pass \(visual only\)/),
  ).toBeVisible();
});

test('Undo removes the test and restores the next ID', async ({ app }) => {
  await passFirstKettle(app);
  await app.tap('Undo A0001', 'Undo test');
  await expect(app.getField('Appliance ID')).toHaveValue('A0001');
  await app.tap('Close test');
  await expect(app.getControl('0 Tested')).toBeVisible();
});

test('Undo asks for a printed label to be removed', async ({ app }) => {
  await enableAutomaticPrinting(app);
  await passFirstKettle(app);
  await expect.poll(() => app.readPrintedLabels()).toHaveLength(1);
  await expect(app.getControl(PASS_BUTTON)).toBeEnabled();
  await app.tap('Undo A0001');
  await app.expectText('Take it off the appliance');
});

test('numbering can continue from a pre-printed label', async ({ app }) => {
  await app.tap('Quick Test', 'Kettle');
  await enterApplianceId(app, 'ROLL-0099');
  await app.tap(PASS_BUTTON, 'Continue numbering');
  await expect(app.getField('Appliance ID')).toHaveValue('ROLL-0100');
});

test('a description remembers which rows are performed', async ({ app }) => {
  await app.tap(
    'Quick Test',
    'Kettle',
    'Substitute leakage performed',
    PASS_BUTTON,
  );
  await app.expectText('A0001 saved');
  await app.tap('Desk lamp', 'Kettle');
  await expect(
    app.getControl('Pass Visual, earth, insulation, leakage'),
  ).toBeVisible();
});

test('a calculated earth limit is offered to the next lead but not applied', async ({
  app,
}) => {
  await app.tap('Quick Test', 'IEC lead', 'Cable size', '1.5');
  await app.fillFields({ 'Length (m)': '10' });
  await app.tap('Set earth bond limit', PASS_BUTTON);
  await app.expectText('A0001 saved');
  await expect(app.getGroup('Earth bond')).toContainText('≤ 0.1 Ω');
  await expect(app.getControl('10 m of 1.5 mm²')).toBeVisible();
});

test('with extended visual on, Pass asks the questions first', async ({
  app,
}) => {
  await toggleSetting(app, 'Extended visual');
  await app.tap('Quick Test', 'Kettle', PASS_BUTTON);
  await expect(app.getControl('Continue')).toBeDisabled();
  await app.tap('Pass the rest', 'Continue');
  await app.expectText('A0001 saved');
});

test('an appliance scanned in another room shows both rooms', async ({
  app,
}) => {
  await app.tap('Quick Test', /^Location/, 'Office', 'Scan');
  await app.presentBarcode('K1');
  await app.expectText('Last seen in Kitchen. It will be saved in Office.');
  await app.tap('Keep it in Kitchen');
  await expect(app.getControl('Location, Kitchen')).toBeVisible();
});

test('the 5th edition gives a new appliance a leakage limit of 5 mA', async ({
  app,
}) => {
  await app.tap('Settings', '5th edition', 'Go back', 'Quick Test', 'Kettle');
  await expect(app.getGroup('Substitute leakage')).toContainText('≤ 5 mA');
});
