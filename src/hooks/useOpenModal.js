// Returns `openModal(routeName, params)`, which resolves when the calling screen has the focus again.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

export function useOpenModal() {
  const navigation = useNavigation();
  const unsubscribeRef = useRef(null);
  return useCallback(
    (routeName, params) =>
      new Promise((resolve) => {
        // After a double tap only the last call resolves, so that its action runs once.
        unsubscribeRef.current?.();
        unsubscribeRef.current = navigation.addListener('focus', () => {
          unsubscribeRef.current();
          resolve();
        });
        navigation.navigate(routeName, params);
      }),
    [navigation],
  );
}
