import Tts from 'react-native-tts';
import { createSpeech } from '../../src/services/speech';

jest.mock('react-native-tts', () => ({}));

let queuedUtterances;

beforeEach(() => {
  queuedUtterances = [];
  Object.assign(Tts, {
    getInitStatus: jest.fn(),
    setDefaultLanguage: jest.fn(),
    setIgnoreSilentSwitch: jest.fn(),
    speak: jest.fn(async text => queuedUtterances.push(text)),
    stop: jest.fn(async () => queuedUtterances.splice(0)),
  });
});

test('speak selects British English', async () => {
  await createSpeech().speak('Pass');

  expect(Tts.setDefaultLanguage).toHaveBeenCalledWith('en-GB');
});

test('speak ignores the iOS silent switch', async () => {
  await createSpeech().speak('Pass');

  expect(Tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
});

test('speak replaces an utterance requested in the same tick', async () => {
  const speech = createSpeech();

  await Promise.all([speech.speak('Class one'), speech.speak('Pass')]);

  expect(queuedUtterances).toEqual(['Pass']);
});

test('speak uses the default voice when no British voice is installed', async () => {
  Tts.setDefaultLanguage.mockRejectedValue(new Error('not_found'));

  await createSpeech().speak('Pass');

  expect(queuedUtterances).toEqual(['Pass']);
});

test.each(['getInitStatus', 'stop', 'speak'])(
  'speak resolves when Tts.%s rejects',
  async methodName => {
    Tts[methodName].mockRejectedValue(new Error('no_engine'));

    await expect(createSpeech().speak('Pass')).resolves.toBeUndefined();
  },
);
