// The iOS audio session for speech: audible with the silent switch on and the screen off, over lowered music.
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

const SPEECH_AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};
const RELEASE_RETRY_DELAY_MS = 500;

export function createAudioSession() {
  // Android's speech engine needs no session, and setAudioModeAsync turns the speakerphone on there.
  if (Platform.OS === 'android') return { activateSession: async () => {}, releaseSession: async () => {} };

  let releaseTimer;
  return {
    async activateSession() {
      clearTimeout(releaseTimer);
      await setAudioModeAsync(SPEECH_AUDIO_MODE);
      await setIsAudioActiveAsync(true);
    },
    async releaseSession() {
      try {
        await setIsAudioActiveAsync(false);
      } catch {
        // iOS refuses while the last utterance is still leaving the output buffer.
        releaseTimer = setTimeout(() => setIsAudioActiveAsync(false).catch(() => {}), RELEASE_RETRY_DELAY_MS);
      }
    },
  };
}
