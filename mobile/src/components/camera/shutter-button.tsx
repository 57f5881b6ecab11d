import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS } from '../../theme';
import { Touchable } from '../common/ui/touchable';

export function ShutterButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>{isBusy && <ActivityIndicator color={FIXED_COLORS.viewerBackground} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 88,
    height: 88,
    padding: 4,
    borderWidth: 4,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.round,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.white,
  },
});
