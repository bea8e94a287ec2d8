import { REGISTER_CSV } from '../support/steps';

export async function visitImport(app, capture) {
  await app.open('empty');
  await app.tap('Import last year’s records');
  await capture('start');
  await app.provideFile(
    'photo.png',
    [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13],
  );
  await app.tap('Choose a file');
  await app.expectText('cannot be imported');
  await capture('wrong-file');
  await app.provideFile('register.csv', REGISTER_CSV);
  await app.tap('Choose another file');
  await app.expectText('Check the Columns');
  await capture('columns');
  await app.tap('Preview');
  await app.expectText('Preview the Import');
  await capture('preview');
  await app.tap('Import');
  await app.expectText('Import finished');
  await capture('done');
}

export async function visitDataTransfer(app, capture) {
  await app.open('sample');
  await app.openMenuItem('Data Transfer');
  await app.expectText('Daily copy');
  await capture('overview');
  await app.tap(/^Export CSV/);
  await capture('export');
  await app.tap(/^Export \d/);
  await capture('destination');
  await app.tap(/^Send over Wi-Fi/, 'Send');
  await capture('wifi-setup');
  await app.tap('Close', 'Close', 'Go back', /^Daily copy/);
  await app.expectText('Restore these records?');
  await capture('restore');
  await app.damageDatabaseAndRestart();
  await app.expectText('could not be opened');
  await capture('cannot-open');
}
