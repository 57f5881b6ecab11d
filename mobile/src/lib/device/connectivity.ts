import { addEventListener, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds react-query's managers, which the rest of the app reads. Returns unsubscribe. */
export function trackConnectivityAndFocus(): () => void {
  // `isInternetReachable` can be wrong, so timeouts detect a connection that passes no traffic.
  const unsubscribeNetInfo = addEventListener((state) =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') void refresh();
  });

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}

/** Calls `listener` on each reconnect and each return to the foreground. Returns unsubscribe. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && listener());

  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
  };
}
