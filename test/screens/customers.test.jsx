import { screen } from '@testing-library/react-native';
import { fillField, pressControls, renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressControls('Customers');
});

test('a misspelt search still finds the customer', async () => {
  await fillField('Search customers', 'riversde');
  expect(screen.getByText('Riverside Design Ltd')).toBeOnTheScreen();
});

test('a duplicate name is refused beside its field', async () => {
  await pressControls('New customer');
  await fillField('Name', 'riverside design ltd');
  await pressControls('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(
    '“Riverside Design Ltd” is already in use',
  );
});

test('leaving a form with typed text asks first', async () => {
  await pressControls('New customer');
  await fillField('Name', 'Acme');
  await pressControls('Go back', 'Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Acme');
});

test('a customer with sites cannot be deleted', async () => {
  await pressControls(
    'Riverside Design Ltd',
    'Customer options',
    'Delete customer',
  );
  expect(
    screen.getByText(/has 2 sites, so it cannot be deleted/),
  ).toBeOnTheScreen();
});

test('a customer without sites is deleted after a confirmation', async () => {
  await pressControls('New customer');
  await fillField('Name', 'Acme');
  await pressControls(
    'Save',
    'Acme',
    'Customer options',
    'Delete customer',
    'Delete',
  );
  expect(screen.queryByText('Acme')).toBeNull();
});

test('deleting a site counts its tests first', async () => {
  await pressControls(
    'Riverside Design Ltd',
    'Print Studio',
    'Site options',
    'Delete site',
  );
  expect(screen.getByText(/This also deletes .* 20 tests/)).toBeOnTheScreen();
});

test('deleting the current site leaves Home asking for one', async () => {
  await pressControls(
    'Riverside Design Ltd',
    'Riverside Office',
    'Site options',
    'Delete site',
    'Delete',
    'Go back',
    'Home',
  );
  expect(screen.getByText('Choose a site')).toBeOnTheScreen();
});

test('a site made current shows on Home', async () => {
  await pressControls(
    'Riverside Design Ltd',
    'Make current: Print Studio',
    'Go back',
    'Home',
  );
  expect(screen.getByText('Print Studio')).toBeOnTheScreen();
});

test('a location can be added from a suggestion', async () => {
  await pressControls(
    'Riverside Design Ltd',
    'Print Studio',
    'Add location',
    'Server room',
    'Save',
  );
  expect(screen.getByRole('button', { name: 'Server room' })).toHaveTextContent(
    /0 appliances/,
  );
});
