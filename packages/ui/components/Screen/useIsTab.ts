import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

/** Whether this screen is one of the five tabs, with the tab bar below it. */
export function useIsTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
