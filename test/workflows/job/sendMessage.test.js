import { sendMessage } from '../../../src/workflows/job/sendMessage';

const MESSAGE = {
  recipient: 'manager@acme.example',
  subject: 'Results',
  body: 'Attached.',
  attachments: [{ path: '/cache/results.csv', mimeType: 'text/csv' }],
};

function createRuntime({ mailResult, isShared = true }) {
  return {
    services: {
      mail: { composeMail: async () => mailResult },
      share: { shareContent: jest.fn(async () => isShared) },
    },
  };
}

describe('sendMessage', () => {
  test.each(['sent', 'saved', 'cancelled', 'opened'])(
    'returns the composer result %s',
    async mailResult => {
      expect(await sendMessage(createRuntime({ mailResult }), MESSAGE)).toBe(
        mailResult,
      );
    },
  );

  test('shares the message when mail is unavailable', async () => {
    const runtime = createRuntime({ mailResult: 'unavailable' });

    expect(await sendMessage(runtime, MESSAGE)).toBe('shared');
    expect(runtime.services.share.shareContent).toHaveBeenCalledWith({
      files: MESSAGE.attachments,
      subject: 'Results',
      message: 'Attached.',
    });
  });

  test('returns cancelled when the share sheet is dismissed', async () => {
    const runtime = createRuntime({
      mailResult: 'unavailable',
      isShared: false,
    });

    expect(await sendMessage(runtime, MESSAGE)).toBe('cancelled');
  });
});
