// Returns `openModal(routeName, params)`, which resolves when the calling screen has the focus again.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenModal() {
  const navigation = useNavigation();
  return useCallback(
    (routeName, params) =>
      new Promise((resolve) => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        navigation.navigate(routeName, params);
      }),
    [navigation],
  );
}
