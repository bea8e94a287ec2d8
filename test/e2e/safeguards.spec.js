import { expect, test } from './support/fixtures';
import {
  advanceToElectrical,
  enterApplianceId,
  openWithRegister,
  pairDevice,
  REGISTER_CSV,
  startElectricalTest,
} from './support/steps';

const PASS_BUTTON = /^Pass Visual/;
const LONG_LEAD_ROW =
  'Acme Test Ltd,Riverside Office,Office,L1,Stage cable,IEC,03/02/2021,Pass,12,0.46,>19.99';

async function failFromRetests(app) {
  await app.tap(
    /Still due here$/,
    /^K1/,
    'Fail',
    'Visual check',
    /^X – /,
    'Save',
    'Next appliance',
  );
}

test.beforeEach(({ app }) =>
  openWithRegister(app, `${REGISTER_CSV}\n${LONG_LEAD_ROW}`),
);

test('Repeat Last asks before it changes the test type', async ({ app }) => {
  await pairDevice(app, 'tester');
  await startElectricalTest(app, { description: 'Desk lamp' });
  await app.tap('Run');
  await app.expectText('readings received');
  await app.tap('Next', 'Save', 'Next appliance');
  await advanceToElectrical(app);
  await app.tap(/^Repeat Last/);
  await app.expectText('Test it as Class II?');
});

for (const [choice, expectedType] of [
  ['Just this one', 'Class I'],
  ['Remember it', 'Class II'],
]) {
  test(`after a Class II kettle and "${choice}", the next kettle is ${expectedType}`, async ({
    app,
  }) => {
    await app.tap('Quick Test', 'Kettle', 'Class II', PASS_BUTTON, choice);
    await app.expectText('A0001 saved');
    await expect(app.getControl(expectedType)).toBeChecked();
  });
}

test('changing the type does not add a leakage test to Pass', async ({
  app,
}) => {
  await app.tap('Quick Test', 'Kettle', 'Class II', 'Class I');
  await expect(app.getControl('Pass Visual, earth, insulation')).toBeVisible();
});

test('a type chosen before the description is kept', async ({ app }) => {
  await app.tap('Quick Test', 'PRCD', 'Kettle');
  await expect(app.getControl('Kettle')).toBeChecked();
  await expect(app.getControl('PRCD')).toBeChecked();
});

test('an imported description starts with its appliances’ type', async ({
  app,
}) => {
  await app.tap('Quick Test', 'Other');
  await app.fillFields({ 'Search or type a new one': 'stage' });
  await app.tap('Stage cable');
  await expect(app.getControl('Lead')).toBeChecked();
});

test('a last reading outside today’s limit is pointed out', async ({ app }) => {
  await app.tap('Quick Test');
  await enterApplianceId(app, 'L1');
  await app.expectText('Last time’s 0.46 is outside this limit');
});

test('a visual-only pass leaves an overdue appliance to do', async ({
  app,
}) => {
  await app.tap(
    '5 Still due here',
    /^K1/,
    'Visual only',
    'Save as a pass',
    'Go back',
  );
  await expect(app.getControl('1 Tested')).toBeVisible();
  await expect(app.getControl('5 Still due here')).toBeVisible();
});

test('a failed quick save stays on screen and is not discarded silently', async ({
  app,
}) => {
  await app.tap('Quick Test', 'Kettle', PASS_BUTTON);
  await app.expectText('A0001 saved');
  await app.simulate('sqlite', { shouldFailNextWrite: true });
  await app.tap(PASS_BUTTON);
  await app.expectText('A0002 is not saved');
  await app.tap('Close test');
  await app.expectText('Leave this test?');
});

test('failing an appliance from Retests returns to the list', async ({
  app,
}) => {
  await failFromRetests(app);
  await expect(app.getControl('Done 1')).toBeVisible();
});

test('passing a failed appliance names its fault and asks about the repair', async ({
  app,
}) => {
  await failFromRetests(app);
  await app.tap('Scan next');
  await app.presentBarcode('K1');
  await app.expectText('Failed the visual inspection');
  await app.tap(PASS_BUTTON);
  await app.expectText('Has it been repaired?');
});

test('an older pass says that the appliance has since failed', async ({
  app,
}) => {
  await failFromRetests(app);
  await app.tap('Done 1', /^K1/, /^Full history/, /^3 Feb 2021/);
  await app.expectText('This appliance is now recorded as failed');
});

test('changing the ID in Edit asks before relabelling other tests', async ({
  app,
}) => {
  await failFromRetests(app);
  await app.tap('Done 1', /^K1/, 'Edit');
  await app.fillFields({ 'Appliance ID': 'K99' });
  await app.tap('Save');
  await app.expectText('Relabel K1 as K99?');
});
