import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Feeds the phone's network and foreground state to react-query's managers, which the rest of the
 * app reads. Returns a function that stops doing so.
 */
export function trackConnectivity(): () => void {
  // NetInfo would poll a Google URL. A request that fails reports an unreachable server anyway.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // NetInfo misses changes while the app is in the background.
    if (appState === 'active') void NetInfo.refresh();
    focusManager.setFocused(appState !== 'background');
  });

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
