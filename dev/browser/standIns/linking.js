// A linking adapter for the browser preview. Outside links open in a new tab.
import { buildMapsUrl } from '../../../domain/links.js';

export function createLinkingStandIn({ initialUrl = null } = {}) {
  const openUrl = async (url) => void window.open(url, '_blank', 'noopener');
  return {
    getInitialUrl: async () => initialUrl,
    subscribeToUrls: () => () => {},
    openUrl,
    // iOS's maps URL is a web address; a browser cannot open Android's geo URI.
    openInMaps: (marker) => openUrl(buildMapsUrl(marker, 'ios')),
    openSettings: async () => window.alert('On a phone, this opens the system settings for Wayside.'),
  };
}
