// Creates the app's TanStack Query client and tells it when the app returns and when the network does.
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const DEFAULT_OPTIONS = {
  // Services answer from local data when offline, so a query must run whatever the network state.
  queries: { networkMode: 'always', retry: false, staleTime: 30_000, refetchOnReconnect: 'always' },
  mutations: { networkMode: 'always' },
};

export function useAppQueryClient({ appState, network }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  useEffect(() => appState.subscribe((isForeground) => focusManager.setFocused(isForeground)), [appState]);
  useEffect(() => {
    onlineManager.setOnline(network.isOnline());
    return network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [network]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return queryClient;
}
