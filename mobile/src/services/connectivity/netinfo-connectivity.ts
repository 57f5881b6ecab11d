import { addEventListener, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from './connectivity';

export const netInfoConnectivity: Connectivity = {
  subscribe: (listener) => {
    // `isInternetReachable` can be wrong, so timeouts detect a connection that passes no traffic.
    const unsubscribeNetInfo = addEventListener((state) => listener(state.isConnected !== false));
    // iOS sends no network events to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refresh();
    });

    return () => {
      unsubscribeNetInfo();
      appStateSubscription.remove();
    };
  },
};
