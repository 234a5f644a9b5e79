import { mockControls } from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioSession } from '../../../src/adapters/audioSession.js';

afterEach(() => jest.restoreAllMocks());

it('sets no audio mode on Android, where that turns the speakerphone on', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createAudioSession().activateSession();

  expect(mockControls.getSession().mode).toBeNull();
});
