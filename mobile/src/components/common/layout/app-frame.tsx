import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '../../../theme/fonts';
import { Splash } from '../feedback/splash';

/** The fonts and native providers that every screen needs. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {areFontsLoaded || fontError ? children : <Splash />}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
