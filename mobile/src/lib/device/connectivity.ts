import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Connectivity } from '../../services/connectivity/connectivity';

/** Feeds react-query's managers, which the rest of the app reads. Returns unsubscribe. */
export function trackConnectivityAndFocus(connectivity: Connectivity): () => void {
  const unsubscribeConnectivity = connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );

  return () => {
    unsubscribeConnectivity();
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
