import { storeSite } from './factories';
import { createLegacyRuntime, PLATFORMS } from './runtimes';

export const NOW = '2027-01-09T10:00:00.000Z';

/**
 * Defines a suite under each platform's binding rules. Before each test, the
 * `context` passed to `defineTests` becomes a new runtime with one `site`, and
 * the clock stops at NOW.
 */
export function describeOnPlatforms(name, defineTests) {
  describe.each(PLATFORMS)(`${name} with %s binding rules`, platform => {
    const context = {};

    beforeEach(async () => {
      jest.useFakeTimers({ now: new Date(NOW) });
      Object.assign(context, await createLegacyRuntime(platform));
      context.site = await storeSite(context);
    });

    afterEach(() => {
      jest.useRealTimers();
      return context.database.close();
    });

    defineTests(context);
  });
}
