import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the default action of Android's back button. The handler enabled last has priority. */
export function useAndroidBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
