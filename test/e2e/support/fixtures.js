import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

// Logged by libraries about their own code.
const LIBRARY_NOTICES =
  /pointerEvents is deprecated|"shadow\*" style props|Reduced motion setting|useNativeDriver/;

/** Adds `app`, and fails any test during which our code logs an error or warning. */
export const test = baseTest.extend({
  async app({ page }, runTest) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(new AppDriver(page));
    expect(problems.filter(text => !LIBRARY_NOTICES.test(text))).toEqual([]);
  },
});

export { expect };
