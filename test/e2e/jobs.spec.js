import { extractText } from 'unpdf';
import { expect, test } from './support/fixtures';
import {
  openResult,
  openWithRegister,
  openWithSite,
  recordPass,
  signJob,
} from './support/steps';

async function emailSummary(app) {
  await app.tap('Email Summary');
  await app.fillFields({ 'Email address': 'office@acme.example' });
  await app.tap('Continue');
}

async function issueCertificate(app, number) {
  await app.tap('Issue certificate');
  await expect(app.getText(`Certificate ${number} issued`)).toBeVisible({
    timeout: 60000,
  });
  await expect(app.getControl('View certificate')).toBeVisible();
}

async function correctFirstTest(app) {
  await app.tap(/^A0001/, 'Edit', 'Edit anyway');
  await app.selectTab('Finish');
  await app.fillFields({ 'Test notes': 'Corrected' });
  await app.tap('Save');
  await app.expectText('Review Result');
  await app.tap('Go back');
}

test.describe('a signed job of one test', () => {
  test.beforeEach(async ({ app }) => {
    await openWithSite(app);
    await recordPass(app);
    await app.openMenuItem('Job Completion');
    await signJob(app);
  });

  test('is emailed with its CSV, and is not reported as sent', async ({
    app,
  }) => {
    await emailSummary(app);
    await app.expectText('Opened in your mail app');
    const [message] = await app.readOutbox('mail');
    expect(message).toMatchObject({
      recipient: 'office@acme.example',
      body: expect.stringContaining('Site Manager'),
    });
    expect(String(await app.readFile(message.attachments[0].path))).toContain(
      'A0001',
    );
  });

  test('goes to the share sheet without a mail account', async ({ app }) => {
    await app.simulate('state', { isMailAvailable: false });
    await emailSummary(app);
    await expect.poll(() => app.readOutbox('shares')).toHaveLength(1);
  });

  test('gets a certificate that names the customer, appliance and signer', async ({
    app,
  }) => {
    await issueCertificate(app, 'PAT-0001');
    await app.tap('Share PAT-0001');
    await expect.poll(() => app.readOutbox('shares')).toHaveLength(1);
    const [{ files }] = await app.readOutbox('shares');
    const { text } = await extractText(
      new Uint8Array(await app.readFile(files[0].path)),
      { mergePages: true },
    );
    expect(text).toMatch(/Acme Test Ltd.*Site Manager.*A0001/s);
  });

  test('attaches its certificate to the email', async ({ app }) => {
    await issueCertificate(app, 'PAT-0001');
    await emailSummary(app);
    await expect.poll(() => app.readOutbox('mail')).toHaveLength(1);
    const [{ attachments }] = await app.readOutbox('mail');
    expect(attachments.map(({ mimeType }) => mimeType).sort()).toEqual([
      'application/pdf',
      'text/csv',
    ]);
  });

  test('shows "Changed since signing" after a correction', async ({ app }) => {
    await correctFirstTest(app);
    await app.expectText('Changed since signing');
    await expect(app.getControl('Get signature')).toBeVisible();
  });

  test('gets a new revision when issued after a correction', async ({
    app,
  }) => {
    await issueCertificate(app, 'PAT-0001');
    await correctFirstTest(app);
    await issueCertificate(app, 'PAT-0001 rev 2');
  });
});

test('a test keeps the engineer that it was saved with', async ({ app }) => {
  async function setEngineer(name) {
    await app.tap('Settings', /^Business/);
    await app.fillFields({ 'Engineer’s name': name });
    await app.tap('Save');
    await app.expectText('On your certificates');
    await app.tap('Go back');
  }
  await openWithSite(app);
  await setEngineer('Engineer 1');
  await recordPass(app);
  await setEngineer('Engineer 2');
  await openResult(app, 'A0001');
  await app.expectText('Engineer 1');
});

test('an imported register is retested by room, with one item not found, and signed off', async ({
  app,
}) => {
  await openWithRegister(app);
  await app.tap(
    '4 Still due here',
    /^K1/,
    /^Pass Visual/,
    /^K2 · Toaster Class/,
    /^Pass Visual/,
  );
  await app.tap('Options for K3 · Fridge', /^Not found Stays/);
  await expect(app.getByRole('radiogroup', 'List')).toHaveText(
    'To do 1Done 2Not found 1',
  );
  await app.tap(
    'Options for the rest of Office',
    /^In use/,
    'Complete the job',
  );
  await expect(app.getGroup('Passed 2')).toBeVisible();
  await app.expectText(/K3 · Fridge.*Not found/);
  await signJob(app);
});

test('a mark on an appliance can be taken back', async ({ app }) => {
  await openWithRegister(app);
  await app.tap(
    '4 Still due here',
    'Options for K3 · Fridge',
    /^Disposed of/,
    'Not found 1',
  );
  await app.tap('Options for K3 · Fridge', 'Back to To do');
  await expect(app.getControl('To do 4')).toBeVisible();
});

test('a reminder names the overdue appliances', async ({ app }) => {
  await openWithRegister(app);
  await app.openMenuItem('Sites Due');
  await app.tap('Remind');
  await app.fillFields({ 'Email address': 'office@acme.example' });
  await app.tap('Continue');
  await expect
    .poll(() => app.readOutbox('mail'))
    .toMatchObject([
      { body: expect.stringContaining('Overdue: 4 appliances') },
    ]);
});
