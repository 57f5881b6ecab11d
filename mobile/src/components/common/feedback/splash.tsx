import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '../../../theme';
import { AppLogo } from '../../artwork/app-logo';

/** Continues the native splash screen while fonts and stored data load. */
export function Splash(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Opening Lotmark" style={styles.screen}>
      <StatusBar style="light" />
      <AppLogo size={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: FIXED_COLORS.brand },
});
