import path from 'node:path';
import { test } from '../../test/e2e/support/fixtures';
import { forEachColorScheme } from '../../test/e2e/support/forEachColorScheme';
import * as tours from '../../test/e2e/tours';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

for (const [tourName, runTour] of Object.entries(tours)) {
  test(tourName, async ({ app, page }, { project }) => {
    let captureCount = 0;
    await runTour(app, stateName => {
      captureCount += 1;
      const fileName = [
        tourName.replace('visit', ''),
        String(captureCount).padStart(2, '0'),
        `${stateName}.png`,
      ].join('-');
      return forEachColorScheme(page, colorScheme =>
        page.screenshot({
          path: path.join(
            OUTPUT_DIRECTORY,
            `${project.name}-${colorScheme}`,
            fileName,
          ),
        }),
      );
    });
  });
}
