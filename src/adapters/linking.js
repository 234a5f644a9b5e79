// Links into and out of the app.
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { buildMapsUrl } from '../../domain/links.js';

export function createLinking() {
  return {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openUrl: (url) => Linking.openURL(url),
    openInMaps: (marker) => Linking.openURL(buildMapsUrl(marker, Platform.OS)),
    openSettings: () => Linking.openSettings(),
  };
}
