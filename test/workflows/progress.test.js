import { createProgressReporter } from '../../src/workflows/progress';

test('reportProgress lets a timer cancel work that never waits otherwise', async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter({ signal: controller.signal });
  const deadline = Date.now() + 5000;
  async function runUntilDeadline() {
    while (Date.now() < deadline) {
      await reportProgress(0);
    }
  }
  setTimeout(() => controller.abort(), 0);
  await expect(runUntilDeadline()).rejects.toMatchObject({ code: 'cancelled' });
});
