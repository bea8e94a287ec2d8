import { Linking } from 'react-native';
import Mailer from 'react-native-mail';
import { mail } from '../../src/services/mail';
import { setPlatform } from './support/setPlatform';

jest.mock('react-native-mail', () => ({ mail: jest.fn() }));

const MESSAGE = {
  recipient: 'office@example.com',
  subject: 'Test summary',
  body: '12 passed',
  attachments: [
    { path: '/cache/job/tests.csv', mimeType: 'text/csv', name: 'tests.csv' },
  ],
};

function setComposerResult(errorCode, result) {
  Mailer.mail.mockImplementation((options, callback) =>
    callback(errorCode, result),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setComposerResult(null, 'sent');
});

test('composeMail passes a plain-text message with typed, named attachments', async () => {
  await mail.composeMail(MESSAGE);

  expect(Mailer.mail.mock.lastCall[0]).toEqual({
    recipients: ['office@example.com'],
    subject: 'Test summary',
    body: '12 passed',
    attachments: MESSAGE.attachments,
  });
});

test.each(['sent', 'saved', 'cancelled'])(
  'composeMail returns %s on iOS',
  async result => {
    setComposerResult(null, result);

    expect(await mail.composeMail(MESSAGE)).toBe(result);
  },
);

test('composeMail returns unavailable without an iOS mail account', async () => {
  setComposerResult('not_available');

  expect(await mail.composeMail(MESSAGE)).toBe('unavailable');
});

test('composeMail rejects when the composer fails', async () => {
  setComposerResult('error');

  await expect(mail.composeMail(MESSAGE)).rejects.toThrow(
    'Mail composer failed: error',
  );
});

test('composeMail returns opened on Android', async () => {
  setPlatform('android');
  Linking.canOpenURL.mockResolvedValue(true);
  setComposerResult(null, 'opened');

  expect(await mail.composeMail(MESSAGE)).toBe('opened');
});

test('composeMail returns unavailable without an Android mail app', async () => {
  setPlatform('android');
  Linking.canOpenURL.mockResolvedValue(false);

  expect(await mail.composeMail(MESSAGE)).toBe('unavailable');
  expect(Mailer.mail).not.toHaveBeenCalled();
});
