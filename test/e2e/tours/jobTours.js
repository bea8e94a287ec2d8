import { drawSignature, openWithSite, recordPass } from '../support/steps';

export async function visitRetests(app, capture) {
  await app.open('sample');
  await app.openMenuItem('Retests');
  await capture('to-do');
  await app.tap(/^Not found/);
  await capture('nothing-missing');
  await app.tap(/^To do/, /^Options for AB/);
  await capture('mark');
  await app.tap(/^Not found Stays/, /^Not found 1/);
  await capture('not-found');
  await app.tap(/^Done/);
  await capture('done');
  await app.tap(/^What is due/);
  await capture('visit');
  await app.tap('Done', 'Go back');
  await app.openMenuItem('Sites Due');
  await capture('sites-due');
}

export async function visitJobCompletion(app, capture) {
  await app.open('sample');
  await app.openMenuItem('Job Completion');
  await capture('unsigned');
  await app.tap('Get signature', 'Save signature');
  await capture('signature-empty');
  await drawSignature(app);
  await capture('signature');
  await app.tap('Save signature');
  await app.expectText('Signed by');
  const printRoute = new Promise(resolve =>
    app.page.route('/print-to-pdf', resolve),
  );
  await app.tap('Issue certificate');
  await capture('progress');
  await (await printRoute).continue();
  await app.getControl(/^PAT-0001/).scrollIntoViewIfNeeded({ timeout: 60000 });
  await capture('issued');
}

export async function visitSmallJob(app, capture) {
  await openWithSite(app);
  await app.openMenuItem('Job Completion');
  await capture('no-tests');
  await app.tap('Go back');
  await recordPass(app);
  await app.openMenuItem('Job Completion');
  await app.tap('Email Summary');
  await capture('email-address');
}
