const QUIET_PERIOD_MS = 200;

/** Resolves once no element or text has been added or removed for a moment. */
function waitUntilRendered(page) {
  return page.evaluate(
    quietPeriodMs =>
      new Promise(resolve => {
        let timeoutId;
        const observer = new MutationObserver(restartTimer);
        function restartTimer() {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(
            () => resolve(observer.disconnect()),
            quietPeriodMs,
          );
        }
        observer.observe(document.getElementById('root'), {
          childList: true,
          characterData: true,
          subtree: true,
        });
        requestAnimationFrame(restartTimer);
      }),
    QUIET_PERIOD_MS,
  );
}

export async function forEachColorScheme(page, inspectPage) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitUntilRendered(page);
    await inspectPage(colorScheme);
  }
}
