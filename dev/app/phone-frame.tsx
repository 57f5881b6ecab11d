import { createThemedStyles, RADIUS, SHADOWS } from '@lotmark/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WINDOW_WIDTH = 600;

export function isWideWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WINDOW_WIDTH;
}

/** Loads this page again in an iframe, so that modals and window dimensions are phone-sized too. */
export function PhoneFrame(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe title="Lotmark" src={window.location.href} style={{ flex: 1, border: 0 }} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.border },
  phone: {
    ...PHONE_SIZE,
    maxHeight: '96%',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.floating,
  },
}));
