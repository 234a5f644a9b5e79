// Opens deep links and tapped notifications above the current screen, also from a cold start.
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { LINK_PREFIX } from '../../domain/links.js';
import { useServices } from '../hooks/useServices.js';
import { getRouteForLink } from './deepLinks.js';
import { navigationRef } from './navigationRef.js';

function openLink(url) {
  const route = url ? getRouteForLink(url) : null;
  if (route) navigationRef.dispatch(StackActions.push(route.name, route.params));
}

/** The system also launches the app with URLs of other schemes, which name no screen. */
function openSystemUrl(url) {
  if (url?.startsWith(LINK_PREFIX)) openLink(url);
}

export function useDeepLinks(isNavigatorReady) {
  const { linking, notifications } = useServices();
  useEffect(() => {
    if (!isNavigatorReady) return undefined;
    linking.getInitialUrl().then(openSystemUrl);
    openLink(notifications.getInitialUrl());
    const unsubscribeFromUrls = linking.subscribeToUrls(openSystemUrl);
    const unsubscribeFromTaps = notifications.subscribeToTaps(openLink);
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromTaps();
    };
  }, [isNavigatorReady, linking, notifications]);
}
