import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const CONTENT_GAP = 16;

/** Returns the distance from the bottom of the screen to a floating bar or a footer. */
export function useBottomBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, CONTENT_GAP);
}

/** Returns the bottom padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return useBottomBarOffset() + (hasTabBar ? TAB_BAR_HEIGHT : 0) + CONTENT_GAP;
}
