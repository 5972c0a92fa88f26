import { CommonActions, useNavigation } from '@react-navigation/native';
import type { PageProps } from '@ui/router/routes';

/** This screen and the grid below it both know the table by its name. */
export function useTableScreens(connectionId: string) {
  const navigation = useNavigation<PageProps<'Structure'>['navigation']>();
  return {
    followRename(name: string) {
      const screens = navigation.getState().routes.filter((route) => ['Table', 'Structure'].includes(route.name));
      for (const { key } of screens) navigation.dispatch({ ...CommonActions.setParams({ name }), source: key });
    },
    close: () => navigation.popTo('Browser', { connectionId }),
  };
}
