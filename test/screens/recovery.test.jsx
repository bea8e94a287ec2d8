import { screen } from '@testing-library/react-native';
import { pressControls, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a render error shows a recovery screen and keeps the draft', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function CodeScannerView() {
    throw new Error('Simulated render error');
  }
  await renderApp({ services: { CodeScannerView } });
  await pressControls('New Test', 'Monitor', 'Scan');
  expect(screen.queryByText(/Simulated render error/)).toBeNull();
  await pressControls('Go to Home', 'Continue');
  expect(
    screen.getByRole('button', { name: 'Description, Monitor' }),
  ).toBeOnTheScreen();
});

test('a setting that cannot be stored is reported', async () => {
  const keyValueStorage = {
    getItem: async () => null,
    setItem: () => Promise.reject(new Error('Simulated full disk')),
  };
  await renderApp({ services: { keyValueStorage } });
  await pressControls('Settings', 'Voice prompts');
  expect(screen.getByText('Your last change was not stored')).toBeOnTheScreen();
});
