import Tts from 'react-native-tts';

async function configureEngine() {
  await Tts.getInitStatus();
  // An engine without a British voice rejects the language and keeps its own.
  await Promise.allSettled([
    Tts.setDefaultLanguage('en-GB'),
    Tts.setIgnoreSilentSwitch('ignore'),
  ]);
}

export function createSpeech() {
  let engineConfiguration;

  return {
    /**
     * Replaces the current utterance with `text`. Resolves when the engine has
     * accepted it, and never rejects.
     */
    async speak(text) {
      try {
        engineConfiguration ??= configureEngine();
        await engineConfiguration;
        // Both calls are sent in one tick so that another speak() cannot
        // queue its utterance between them.
        await Promise.all([Tts.stop(false), Tts.speak(text)]);
      } catch {
        // A phone without a working speech engine stays silent.
      }
    },
  };
}
