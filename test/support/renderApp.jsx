import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { generateBusiness } from '../../dev/sampleData/generateBusiness';
import { createHeadlessRuntime } from '../../dev/standIns/createHeadlessRuntime';
import { createMemoryHost } from '../../dev/standIns/createMemoryHost';
import { createViewStandIns } from '../../dev/standIns/views/createViewStandIns';
import { writeStoredValue } from '../../src/workflows/storage/storedValues';

// Riverside Office (16 tests, 6 of them today) and Print Studio (20 tests).
const SMALL_BUSINESS = {
  testCount: 36,
  yearCount: 1,
  appliancesPerSite: 10,
  seed: 3,
};
const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 3;

/** Lets chained queries, renders and animations finish. */
async function waitUntilSettled() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

/**
 * Renders the whole app on a small business, with fake timers. `settings` and
 * `services` override the defaults.
 */
export async function renderApp({ settings, services } = {}) {
  jest.useRealTimers();
  const host = createMemoryHost();
  const runtime = await createHeadlessRuntime({
    host,
  });
  await writeStoredValue(runtime.services, 'settings', {
    ...(await generateBusiness(runtime, SMALL_BUSINESS)),
    ...settings,
  });
  await runtime.database.close();

  jest.useFakeTimers();
  const views = createViewStandIns({ simulator: runtime.simulator, host });
  render(<App services={{ ...runtime.services, ...views, ...services }} />);
  await waitUntilSettled();
  return runtime.simulator;
}

function getControl(name) {
  return screen.getAllByRole(/^(button|radio|switch|tab)$/, { name }).at(-1);
}

/** The drawer's animation does not run here, so its items stay hidden. */
function getMenuItem(name) {
  return screen.getByText(name, { includeHiddenElements: true });
}

/** Presses the topmost control with each of these names, in order. */
export async function pressControls(...names) {
  for (const [index, name] of names.entries()) {
    fireEvent.press(
      names[index - 1] === 'Open menu' ? getMenuItem(name) : getControl(name),
    );
    await waitUntilSettled();
  }
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}
