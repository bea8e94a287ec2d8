import {
  advanceToElectrical,
  drawTwoArrows,
  enterApplianceId,
  openResult,
  openWithSite,
  returnHome,
  toggleSetting,
} from '../support/steps';

export async function visitNewTest(app, capture) {
  await app.open('sample');
  await app.tap('New Test', 'Scan');
  await capture('scanner');
  await app.presentBarcode('AB0001');
  await app.expectText('Last tested');
  await capture('appliance-retest');
  await enterApplianceId(app, 'N100');
  await app.expectNoText('Last tested');
  await app.tap('Kettle');
  await capture('appliance');
  await app.tap('Next', 'Pass');
  await capture('visual-basic');
  await app.tap('Next');
  await capture('electrical-blank');
  await app.tap('Resistance Calculator', '1.5');
  await app.fillFields({ 'Length (m)': '10' });
  await capture('resistance-sheet');
  await app.tap('Set earth bond limit', /choose Insulation result/);
  await capture('result-sheet');
  await app.tap('>19.99', /^Limit ≤ 0.75/);
  await capture('limit-sheet');
  await app.tap('Close');
  await app.fillFields({
    'Earth bond result': '0.06',
    'Substitute leakage result': '1.2',
  });
  await capture('electrical-fail');
  await app.fillFields({ 'Substitute leakage result': '0.21' });
  await app.tap('Next');
  await capture('finish-pass');
  await app.tap('Save');
  await capture('saved');
  await app.tap('Add to Calendar');
  await capture('calendar-picker');
}

export async function visitFailedTest(app, capture) {
  await openWithSite(app);
  await toggleSetting(app, 'Extended visual');
  await app.tap('New Test', 'IEC lead', 'Next', 'Fail');
  await capture('visual-extended');
  await drawTwoArrows(app);
  await capture('photo-editor');
  await app.tap('Save photo', 'Pass the rest', 'Next', 'Rest Not Tested');
  await capture('electrical-not-tested');
  await app.tap('Next', 'Save');
  await capture('finish-needs-repair');
  await app.tap(/^X – /, 'Save');
  await capture('saved');
  await returnHome(app);
  await openResult(app, 'A0001');
  await capture('review');
  await app.tap('Open photo 1');
  await capture('photo');
}

export async function visitQuickTest(app, capture) {
  await app.open('sample');
  await app.tap('Quick Test', 'Kettle');
  await capture('kettle');
  await app.fillFields({ 'Earth bond result': '0.4' });
  await capture('failing-reading');
  await app.fillFields({ 'Earth bond result': '' });
  await app.tap('IEC lead');
  await capture('lead');
  await app.tap('Fail');
  await capture('what-failed');
  await app.tap('Close', /^Retest in/);
  await capture('periods');
  await app.tap('Done');
  await enterApplianceId(app, 'ROLL-0500');
  await app.tap(/^Pass Visual/);
  await capture('saved');
  await app.tap(/^Undo/);
  await capture('undo');
}

export async function visitInterruptions(app, capture) {
  await openWithSite(app);
  await app.simulate('state', {
    cameraStatus: 'denied',
    calendarStatus: 'denied',
  });
  await app.tap('New Test', 'Scan');
  await capture('camera-denied');
  await app.tap('Not now', 'Kettle', 'Close test');
  await capture('leave-test');
  await app.tap('Keep for later');
  await capture('home-unfinished-test');
  await app.tap('Continue');
  await advanceToElectrical(app);
  await app.simulate('sqlite', { shouldFailNextWrite: true });
  await app.tap('Pass the rest', 'Next', 'Both 12 months', 'Save');
  await capture('write-failed');
  await app.tap('Save');
  await capture('calendar-denied');
}
