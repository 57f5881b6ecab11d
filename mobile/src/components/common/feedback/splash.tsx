import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../theme';
import { AppLogo } from '../../artwork/app-logo';

/** Continues the native splash screen of app.json while fonts and stored data load. */
export function Splash(): ReactElement {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="Opening Lotmark" style={styles.screen}>
      <AppLogo size={120} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
