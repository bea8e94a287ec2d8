import { expect, test } from './support/fixtures';
import {
  advanceToElectrical,
  finishAsPass,
  openResult,
  openWithSite,
  pairDevice,
  returnHome,
  startElectricalTest,
} from './support/steps';

test.beforeEach(({ app }) => openWithSite(app));

test.describe('with a tester', () => {
  test.beforeEach(({ app }) => pairDevice(app, 'tester'));

  async function runTester(app) {
    await app.tap('Run');
    await app.expectText('readings received');
  }

  test('the tester reconnects after a restart', async ({ app, page }) => {
    await page.reload();
    await app.expectText('Tester connected');
  });

  test('a visual failure disables Run and Repeat Last', async ({ app }) => {
    await startElectricalTest(app);
    await runTester(app);
    await app.tap('Back', 'Fail', 'Next');
    await expect(app.getControl('Run')).toBeDisabled();
    await expect(app.getControl(/^Repeat Last/)).toBeDisabled();
  });

  test('Stop discards the readings so far', async ({ app }) => {
    await app.simulate('bluetooth', { testerScenario: 'prompt' });
    await startElectricalTest(app);
    await app.tap('Run');
    await app.expectText('The tester is waiting');
    await app.tap('Stop');
    await expect(app.getField('Earth bond result')).toHaveValue('');
  });

  test('a failure in a step that has no row fails the test', async ({
    app,
  }) => {
    await app.simulate('bluetooth', { testerScenario: 'failUnknownStep' });
    await startElectricalTest(app);
    await runTester(app);
    await app.tap('Next');
    await expect(app.getGroup('Overall status')).toContainText('Fail');
  });

  test('Repeat Last runs the previous setup on the next appliance', async ({
    app,
  }) => {
    await startElectricalTest(app, { description: 'IEC lead' });
    await runTester(app);
    await app.tap('Next', 'Both 12 months', 'Save', 'Next appliance');
    await advanceToElectrical(app, { description: 'IEC lead' });
    await expect(app.getField('Earth bond result')).toHaveValue('');
    await app.tap('Repeat Last Lead');
    await expect(app.getControl('Polarity result, Correct')).toBeVisible();
  });

  test('editing a received reading makes the source manual', async ({
    app,
  }) => {
    await startElectricalTest(app);
    await runTester(app);
    await app.fillFields({ 'Earth bond result': '0.06' });
    await app.tap('Next', 'Both 12 months', 'Save');
    await returnHome(app);
    await openResult(app, 'A0001');
    await app.expectText('Entered by hand');
  });

  test('a custom setup judges the run by its own limits', async ({ app }) => {
    await app.tap('Tools', /^Custom/, 'New setup', 'Remove Substitute leakage');
    await app.fillFields({
      'Setup name': 'Strict',
      'Sequence name on the tester': 'Earth and insulation',
      'Earth bond, maximum (Ω)': '0.04',
    });
    await app.tap('Save');
    await app.expectText('Your setups');
    await app.tap('Go back', 'Go back');
    await startElectricalTest(app);
    await app.tap(/^Setup/, /^Strict/);
    await runTester(app);
    await expect(app.getGroup('Earth bond')).toContainText('Fail');
  });
});

test.describe('with a printer and a saved test', () => {
  test.beforeEach(async ({ app }) => {
    await pairDevice(app, 'printer');
    await startElectricalTest(app);
    await finishAsPass(app);
  });

  test('a label queued without paper prints after a restart', async ({
    app,
    page,
  }) => {
    await app.simulate('bluetooth', { printerState: 'paperOut' });
    await app.tap('Print Label', 'Later');
    await page.reload();
    await app.tap('Retry printing');
    await expect
      .poll(() => app.readPrintedLabels())
      .toEqual([expect.stringContaining('A0001')]);
    await app.expectNoText('waiting to print');
  });

  test('the queue can be cleared', async ({ app }) => {
    await app.simulate('bluetooth', { printerState: 'headOpen' });
    await app.tap('Print Label', 'Later');
    await returnHome(app);
    await app.tap('View queue', 'Clear', 'Clear queue');
    await app.expectText('No labels waiting');
  });

  test('the label can be shared as a PNG', async ({ app }) => {
    await app.tap('Share as image');
    await expect.poll(() => app.readOutbox('shares')).toHaveLength(1);
    const [{ files }] = await app.readOutbox('shares');
    expect((await app.readFile(files[0].path)).toString('latin1', 1, 4)).toBe(
      'PNG',
    );
  });
});
