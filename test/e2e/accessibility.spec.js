import { source as axeSource } from 'axe-core';
import { expect, test } from './support/fixtures';
import { forEachColorScheme } from './support/forEachColorScheme';
import * as tours from './tours';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  // A phone scrolls by touch or by screen-reader gesture, not by keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

async function listViolations(page) {
  const { violations } = await page.evaluate(
    options => window.axe.run('#root', options),
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

for (const [tourName, runTour] of Object.entries(tours)) {
  test(`${tourName} meets WCAG AA in light and dark`, async ({ app, page }) => {
    test.slow();
    await page.addInitScript(axeSource);
    const violations = [];
    await runTour(app, stateName =>
      forEachColorScheme(page, async colorScheme => {
        violations.push(
          ...(await listViolations(page)).map(
            text => `${stateName} (${colorScheme}) ${text}`,
          ),
        );
      }),
    );
    expect(violations).toEqual([]);
  });
}
