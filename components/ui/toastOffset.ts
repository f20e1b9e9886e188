import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { sizes } from './theme';
import { BAR_HEIGHT } from './useContentPadding';

const useTabBarStore = create(() => ({ isVisible: false }));

/** Keeps toasts above the tab bar while the calling screen has focus. */
export function useToastsAboveTabBar(): void {
  useFocusEffect(
    useCallback(() => {
      useTabBarStore.setState({ isVisible: true });
      return () => useTabBarStore.setState({ isVisible: false });
    }, []),
  );
}

/** The distance from the window's bottom edge at which a toast clears the keyboard and the bars. */
export function useToastOffset(): number {
  const insets = useSafeAreaInsets();
  const isTabBarVisible = useTabBarStore((state) => state.isVisible);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const barHeight = insets.bottom + (isTabBarVisible ? BAR_HEIGHT : 0);
  return Math.max(keyboardHeight, barHeight) + sizes.barGap;
}
