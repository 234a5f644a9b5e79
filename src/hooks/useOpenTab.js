// Returns `openTab(tabName, screenName?, params?)`, which reaches a tab's stack from any screen.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (tabName, screenName = tabName, params) =>
      navigation.navigate(
        'Tabs',
        { screen: `${tabName}Tab`, params: { screen: screenName, params, initial: false, pop: true } },
        { pop: true },
      ),
    [navigation],
  );
}
