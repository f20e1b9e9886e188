import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useSessionStatus } from '../hooks/useSession';
import { StackNavigator } from './navigation/StackNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { ConfirmationHost } from './ui/ConfirmationHost';
import { OverlayHost } from './ui/Overlay';
import { navigationTheme, paperTheme } from './ui/providerThemes';
import { colors } from './ui/theme';
import { ToastHost } from './ui/ToastHost';

const FONTS = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  /** Rendered beside the navigator, inside the theme and overlay providers. */
  children?: ReactNode;
}

export function AppRoot({ children }: AppRootProps) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionRestored = useSessionStatus() !== 'restoring';
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <NavigationContainer theme={navigationTheme}>
                <OverlayHost>
                  <StackNavigator />
                  <ConfirmationHost />
                  {children}
                </OverlayHost>
              </NavigationContainer>
            </ErrorBoundary>
            <ToastHost />
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
