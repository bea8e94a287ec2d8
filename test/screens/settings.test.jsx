import { screen } from '@testing-library/react-native';
import { addLocalDays, getToday } from '../../src/domain/dates';
import { COLORS } from '../../src/theme/tokens';
import { fillField, pressControls, renderApp } from '../support/renderApp';

const listFuseRatings = () =>
  screen.getAllByText(/^\d+ A$/).map(({ props }) => props.children);

test('the dark theme applies at once', async () => {
  await renderApp();
  await pressControls('Settings', 'Dark');
  expect(screen.getByText('Theme')).toHaveStyle({ color: COLORS.dark.text });
});

test('the ID example follows the fields', async () => {
  await renderApp();
  await pressControls('Settings', 'Appliance IDs');
  await fillField('Next number', '42');
  await fillField('Padding', '6');
  expect(screen.getByText('AB000042')).toBeOnTheScreen();
});

describe('a list editor', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControls('Settings', 'Fuse ratings');
  });

  test('adds an entry at the end', async () => {
    await pressControls('Add to list');
    await fillField('Rating (A)', '16');
    await pressControls('Save');
    expect(listFuseRatings().at(-1)).toBe('16 A');
  });

  test('renames an entry', async () => {
    await pressControls('3 A');
    await fillField('Rating (A)', '4');
    await pressControls('Save');
    expect(listFuseRatings()[0]).toBe('4 A');
  });

  test('moves an entry up', async () => {
    await pressControls('Move 13 up');
    expect(listFuseRatings().slice(0, 3)).toEqual(['3 A', '13 A', '5 A']);
  });

  test('removes an entry', async () => {
    await pressControls('3 A', 'Remove from list', 'Delete');
    expect(listFuseRatings()).not.toContain('3 A');
  });
});

test.each([
  [31, []],
  [30, ['Calibration is due soon']],
  [-1, ['Calibration is overdue']],
])(
  'with calibration due in %i days, Home shows %j',
  async (dayCount, expectedTitles) => {
    const instrument = {
      id: 'instrument-1',
      make: 'Metrel',
      model: '',
      calibrationDueDate: addLocalDays(getToday(), dayCount),
    };
    await renderApp({ settings: { instruments: [instrument] } });
    expect(
      screen
        .queryAllByText(/^Calibration is/)
        .map(({ props }) => props.children),
    ).toEqual(expectedTitles);
  },
);
