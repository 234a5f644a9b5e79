// A notifications adapter for the browser preview, which draws each notification as a tappable banner.
import { NOT_FOUND_LINK } from '../../../domain/links.js';

const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `position: fixed; z-index: 10000; top: 12px; left: 50%; transform: translateX(-50%);
  width: min(366px, 94vw); padding: 12px 16px; border: 0; border-radius: 18px; cursor: pointer; text-align: left;
  background: #f2f2f4; color: #111; box-shadow: 0 8px 24px #0006; font: 14px/19px system-ui, sans-serif;`;

/** `isBannerHidden` keeps banners out of a screenshot. */
export function createNotificationsStandIn({ permission = 'granted', isBannerHidden = false } = {}) {
  const listeners = new Set();
  const pendingTimers = new Map();
  let status = permission;

  function showBanner({ title, body, url = NOT_FOUND_LINK }) {
    if (status !== 'granted' || isBannerHidden) return;
    const banner = document.createElement('button');
    banner.style.cssText = BANNER_STYLE;
    banner.ariaLabel = `Notification: ${title}`;
    banner.append(
      Object.assign(document.createElement('strong'), { textContent: title }),
      Object.assign(document.createElement('div'), { textContent: body }),
    );
    banner.addEventListener('click', () => {
      banner.remove();
      listeners.forEach((listener) => listener(url));
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  async function cancelPending(id) {
    clearTimeout(pendingTimers.get(id));
    pendingTimers.delete(id);
  }

  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined') status = 'granted';
      return status;
    },
    async showNotification({ id, delayMs = 0, ...content }) {
      await cancelPending(id);
      const timer = setTimeout(() => {
        pendingTimers.delete(id);
        showBanner(content);
      }, delayMs);
      pendingTimers.set(id, timer);
    },
    isPending: async (id) => pendingTimers.has(id),
    cancelPending,
    getInitialUrl: () => null,
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
