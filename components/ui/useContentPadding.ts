import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from './theme';

/** Height of a floating bar with the gaps above and below it. */
export const BAR_HEIGHT = sizes.pillHeight + 2 * sizes.barGap;

/** Padding that keeps scrolling content clear of the floating bars and the system bars. */
export function useContentPadding(headerAccessoryHeight = 0) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return {
    paddingTop: insets.top + BAR_HEIGHT + headerAccessoryHeight + sizes.barGap,
    paddingBottom: insets.bottom + (hasTabBar ? BAR_HEIGHT : 0) + 2 * sizes.screenPadding,
    paddingHorizontal: sizes.screenPadding,
  };
}
