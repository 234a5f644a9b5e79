// Opens web pages, mail and maps in other apps, and says so when the phone has no app for one.
import { useShowToast } from '../components/feedback/Toast.js';
import { useServices } from './useServices.js';

export function useOpenExternal() {
  const { linking } = useServices();
  const showToast = useShowToast();
  return {
    openUrl: (url) =>
      linking.openUrl(url).catch(() => showToast({ message: 'No app on this phone can open that link.' })),
    openInMaps: (marker) =>
      linking.openInMaps(marker).catch(() => showToast({ message: 'Install a maps app to get directions.' })),
  };
}
