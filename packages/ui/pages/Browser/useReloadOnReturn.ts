import { useNavigation } from '@react-navigation/native';
import { useReloadCatalog } from '@ui/service/catalog';
import { useEffect, useRef } from 'react';

/** Gives a function to call before opening a screen that can create or drop objects. */
export function useReloadOnReturn(connectionId: string) {
  const navigation = useNavigation();
  const reload = useReloadCatalog(connectionId);
  const isDue = useRef(false);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (isDue.current) reload();
        isDue.current = false;
      }),
    [navigation, reload],
  );

  return () => {
    isDue.current = true;
  };
}
