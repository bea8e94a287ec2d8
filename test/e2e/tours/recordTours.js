import { openResult } from '../support/steps';

const LONG_NAME =
  'The Worshipful Company of Spectacle Makers and Allied Optical Trades (Northern Division) Limited';

export async function visitFirstRun(app, capture) {
  await app.open('empty');
  await capture('home');
  await app.selectTab('Results');
  await app.expectText('No results yet');
  await capture('results');
  await app.selectTab('New Test');
  await capture('no-site');
  await app.tap('Add a customer and site', 'Use this site');
  await capture('new-site-errors');
  await app.tap('Close', 'Go back');
  await app.openMenuItem('Sites Due');
  await capture('sites-due');
  await app.tap('Go back');
  await app.selectTab('Customers');
  await capture('customers');
  await app.tap('Add customer');
  await app.fillFields({ Email: 'office' });
  await app.tap('Save');
  await capture('customer-form-errors');
  await app.fillFields({ Name: LONG_NAME, Email: '' });
  await app.tap('Save', /^The Worshipful/);
  await capture('no-sites');
  await app.tap('Add site');
  await capture('site-form');
  await app.fillFields({ 'Site name': LONG_NAME });
  await app.tap('Save', /^The Worshipful/);
  await capture('no-locations');
  await app.tap('Go back', 'Go back');
  await app.selectTab('Home');
  await capture('home-long-names');
}

export async function visitCustomers(app, capture) {
  await app.open('sample');
  await capture('home');
  await app.tap(/^Riverside Design/);
  await capture('site-picker');
  await app.tap('Close');
  await app.selectTab('Customers');
  await capture('list');
  await app.fillFields({ 'Search customers': 'zzzz' });
  await capture('no-match');
  await app.tap('Show all', /^Riverside Design/);
  await capture('sites');
  await app.tap(/^Print Studio/);
  await capture('locations');
  await app.tap(/^First floor kitchen/);
  await capture('location-form');
  await app.tap('Close', 'Site options', 'Delete site');
  await capture('delete-site');
  await app.tap('Cancel', 'Go back', 'Go back', 'Open menu');
  await capture('drawer');
}

export async function visitResults(app, capture) {
  await app.open('sample');
  await app.selectTab('Results');
  await capture('list');
  await app.fillFields({ 'ID, description or serial': 'zzzz' });
  await capture('no-match');
  await app.tap('Clear search', 'Filters', 'Choose dates');
  await capture('filters');
  await app.tap(/^From/);
  await capture('date-picker');
  await app.tap('Done', 'Any date', 'Fail', 'Show results');
  await capture('failures');
  await openResult(app, 'AB');
  await capture('review-fail');
  await app.tap('Print Label');
  await capture('label');
  await app.tap('Close', 'Edit');
  await capture('edit');
  await app.tap('Close test', 'Go back', /remove filter$/);
  await openResult(app, 'AB');
  await capture('review-pass');
  await app.getControl(/^Full history/).scrollIntoViewIfNeeded();
  await capture('review-details');
}

export async function visitAppliances(app, capture) {
  await app.open('sample');
  await app.tap(/Still due here$/, 'Search appliances');
  await capture('list');
  await app.tap(/^AB0001/);
  await capture('history');
  await app.tap('Appliance options');
  await capture('menu');
  await app.tap(/^Relabel/);
  await app.fillFields({ 'New appliance ID': 'AB0002' });
  await app.tap('Save');
  await capture('relabel-duplicate');
  await app.tap('Close', 'Discard', 'Appliance options', /^Move/);
  await capture('move');
  await app.tap('Close', 'Appliance options', 'Edit details');
  await capture('form');
}
