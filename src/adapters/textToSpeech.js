// The phone's speech engine. It queues utterances natively, so a reading continues while JavaScript is idle.
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android builds a Locale from the whole string, so it takes no region.
const LANGUAGE = Platform.select({ android: 'en', default: 'en-US' });

export function createTextToSpeech() {
  return {
    /** @param options `{ rate, onStart, onDone, onStopped, onError }` */
    enqueueUtterance: (text, options) => Speech.speak(text, { language: LANGUAGE, ...options }),
    stopUtterances: () => Speech.stop(),
  };
}
