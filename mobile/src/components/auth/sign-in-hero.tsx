import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenSize } from '../../hooks/common/use-screen-size';
import { FIXED_COLORS, RADIUS, SPACING } from '../../theme';
import { AppLogo } from '../artwork/app-logo';
import { SlotOutline } from '../artwork/slot-outline';
import { Row } from '../common/layout/row';
import { AppText } from '../common/ui/app-text';

/** A short screen drops the drawing, so that the sign-in button stays in view. */
export function SignInHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const { isShort } = useScreenSize();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + (isShort ? SPACING.large : 44) }]}>
      <Row gap="gap" style={styles.brand}>
        <AppLogo size={54} />
        <AppText variant="pageTitle" color="onSolid">
          Lotmark
        </AppText>
      </Row>
      <AppText variant={isShort ? 'pageTitle' : 'hero'} color="onSolid">
        Know the car{'\n'}before you bid.
      </AppText>
      <AppText variant="input" color="onSolid">
        Inspect, approve and buy from auctions and dealers, with no paperwork.
      </AppText>
      {!isShort && (
        <View aria-hidden style={styles.drawing}>
          <SlotOutline slot="left" color={FIXED_COLORS.brandLine} />
          <View style={[styles.marker, styles.frontMarker]} />
          <View style={[styles.marker, styles.rearMarker]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: SPACING.gutter, paddingHorizontal: 24, paddingBottom: SPACING.large },
  brand: { marginBottom: SPACING.large },
  drawing: { aspectRatio: 420 / 260, marginVertical: 'auto' },
  marker: {
    position: 'absolute',
    top: '49%',
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.round,
  },
  frontMarker: { left: '39%', backgroundColor: FIXED_COLORS.brandAmber },
  rearMarker: { left: '85%', backgroundColor: FIXED_COLORS.brandGreen },
});
