import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While something is at stake, the screen closes only if `mayLeave` agrees, however the user goes back. */
export function useLeaveGuard(isAtStake: boolean, mayLeave: () => boolean | Promise<boolean>) {
  const navigation = useNavigation();

  usePreventRemove(isAtStake, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
}
