// Sequences that several tests share. Each names the screen it starts from.

/** From Home on an empty install. */
async function addFirstSite(app) {
  await app.tap('Add a customer and site');
  await submitNewSite(app, 'Acme Test Ltd', 'Riverside Office');
}

/** From Home. */
export async function addAnotherSite(app, customerName, siteName) {
  await app.tap(/^Acme Test Ltd/, 'Add a site');
  await submitNewSite(app, customerName, siteName);
}

export async function submitNewSite(app, customerName, siteName) {
  await app.fillFields({
    'Customer name': customerName,
    'Site name': siteName,
  });
  await app.tap('Use this site');
  await app.expectNoText('Use this site');
}

export async function openWithSite(app) {
  await app.open('empty');
  await addFirstSite(app);
}

/** From Home and back to it. */
export async function toggleSetting(app, title) {
  await app.tap('Settings', new RegExp(`^${title}`), 'Go back');
}

/** From the Appliance step to the Electrical step. */
export async function advanceToElectrical(
  app,
  { description = 'Kettle', visual = 'Pass' } = {},
) {
  if (description) {
    await app.tap(description);
  }
  await app.tap('Next', visual, 'Next');
  await app.expectText('Class II');
}

/** From Home to the Electrical step. */
export async function startElectricalTest(app, options) {
  await app.tap('New Test');
  await advanceToElectrical(app, options);
}

/** From the Electrical step to the saved-test sheet. */
export async function finishAsPass(app) {
  await app.tap('Pass the rest', 'Next', 'Both 12 months', 'Save');
  await app.expectText('Next appliance');
}

/** From the Electrical step to the saved-test sheet. */
export async function finishAsInsulationFailure(app) {
  await app.fillFields({ 'Insulation result': '0.5' });
  await app.tap('Rest Not Tested', 'Next', /^X – /, 'Save');
  await app.expectText('Next appliance');
}

/** From the saved-test sheet. */
export async function returnHome(app) {
  await app.tap('Next appliance', 'Close test');
}

/** From Home and back to it: a passing kettle with these `readings`. */
export async function recordPass(app, readings = {}) {
  await startElectricalTest(app);
  await app.fillFields(readings);
  await finishAsPass(app);
  await returnHome(app);
}

export async function enterApplianceId(app, applianceId) {
  await app.fillFields({ 'Appliance ID': applianceId });
  await app.page.keyboard.press('Enter');
}

/** From a tab. */
export async function openResult(app, applianceId) {
  await app.selectTab('Results');
  await app.tap(new RegExp(`^${applianceId}`));
  await app.expectText('Review Result');
}

const DEVICE_NAMES = { tester: /^MI 3360/, printer: /^Zebra/ };

/** From Home and back to it. */
export async function pairDevice(app, deviceKind) {
  await app.simulate('bluetooth', { stepDelayMs: 20 });
  await app.openMenuItem('Devices');
  await app.tap(`Pair a ${deviceKind}`, DEVICE_NAMES[deviceKind]);
  await app
    .getGroup(deviceKind)
    .getByText('Connected', { exact: true })
    .waitFor();
  await app.tap('Go back');
}

/** From any step of a test, to the photo editor with two arrows drawn. */
export async function drawTwoArrows(app) {
  await app.tap('Take photo');
  const photo = app.getByRole(
    'img',
    /^Photo with/,
    app.page.getByRole('dialog'),
  );
  await app.dragAcross(photo, [
    [0.9, 0.2],
    [0.68, 0.43],
  ]);
  await app.tap('Yellow');
  await app.dragAcross(photo, [
    [0.12, 0.88],
    [0.42, 0.76],
  ]);
}

/** From the signature screen. */
export async function drawSignature(app) {
  await app.fillFields({ 'Name of the person signing': 'Site Manager' });
  await app.dragAcross(app.getByRole('img', 'Signature pad'), [
    [0.1, 0.7],
    [0.3, 0.2],
    [0.35, 0.75],
    [0.5, 0.4],
    [0.55, 0.65],
    [0.9, 0.45],
  ]);
}

/** From Job Completion and back to it. */
export async function signJob(app) {
  await app.tap('Get signature');
  await drawSignature(app);
  await app.tap('Save signature');
  await app.expectText('Signed by Site Manager');
}

export const REGISTER_CSV = [
  'Client Name,Site Name,Location Name,Asset Id,Asset Description,Asset Class,Test Date,Pass/Fail,Retest (Months),Earth Bond (Ohm),Insulation (MOhm)',
  'Acme Test Ltd,Riverside Office,Kitchen,K1,Kettle,1,03/02/2021,Pass,12,0.05,>19.99',
  'Acme Test Ltd,Riverside Office,Kitchen,K2,Toaster,1,03/02/2021,Pass,12,0.06,>19.99',
  'Acme Test Ltd,Riverside Office,Kitchen,K3,Fridge,1,03/02/2021,Pass,12,0.04,>19.99',
  'Acme Test Ltd,Riverside Office,Office,D1,Desk lamp,2,03/02/2021,Pass,12,,>19.99',
  'Acme Test Ltd,Riverside Office,Office,D2,Monitor,1,03/02/2021,Maybe,12,0.05,>19.99',
].join('\n');

/** From the Import screen to its preview. */
export async function previewImport(app, csvText = REGISTER_CSV) {
  await app.provideFile('register.csv', csvText);
  await app.tap('Choose a file', 'Preview');
  await app.expectText('Preview the Import');
}

/** Ends on Home, with the register's site current. */
export async function openWithRegister(app, csvText) {
  await app.open('empty');
  await app.tap('Import last year’s records');
  await previewImport(app, csvText);
  await app.tap('Import', 'Done');
}
