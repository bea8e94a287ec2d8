export async function visitTools(app, capture) {
  await app.open('empty');
  await app.tap('Tools');
  await capture('list');
  await app.tap(/^Resistance/);
  await app.fillFields({ 'Length (m)': '20' });
  await capture('resistance');
  await app.tap('Go back', /^Risk/, 'The public');
  await capture('risk');
  await app.tap('Go back', /^Custom/);
  await capture('setups');
  await app.tap(/^Lead/, 'Duplicate');
  await capture('setup-form');
}

export async function visitSettings(app, capture) {
  await app.open('sample');
  await app.tap('Settings');
  await capture('list');
  await app.tap(/^Appliance IDs/);
  await capture('ids');
  await app.tap('Go back', /^Labels/, 'Code 39', /^Business name/);
  await capture('labels');
  await app.tap('Go back', /^Business/, 'Choose a logo');
  await capture('business');
  await app.tap('Save', /^Test instruments/);
  await capture('instruments');
  await app.tap(/^Metrel/, 'Edit');
  await capture('instrument-form');
  await app.tap('Go back', /^Metrel/, 'Remove instrument', 'Remove');
  await capture('no-instruments');
  await app.tap('Go back', 'Repair codes');
  await capture('list-editor');
  await app.tap(/^P Plug/);
  await capture('list-item');
}
