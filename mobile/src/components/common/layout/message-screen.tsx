import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './footer';
import { createThemedStyles } from '../../../theme';

/** A full screen without a header, for a state outside the navigator. */
export function MessageScreen({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
