import type { Role } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { getInitials } from '../../../lib/format/format-text';
import { RADIUS, useColors, type Tone } from '../../../theme';

interface AvatarProps {
  name: string;
  /** Decides the colour. Null greys the avatar out. */
  userRole: Role | null;
  size?: number;
  /** Uses the surface colour, on which the initials stand out from a header. */
  isOnHeader?: boolean;
}

const ROLE_TONES: Record<Role, Tone> = {
  customer: 'success',
  organizer: 'info',
  saleAgent: 'warning',
  localManager: 'review',
  purchaseManager: 'review',
  buyingManager: 'review',
  accountManager: 'review',
};

export function Avatar({ name, userRole, size = 40, isOnHeader }: AvatarProps): ReactElement {
  const colors = useColors();
  const tone = userRole ? ROLE_TONES[userRole] : 'neutral';

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        isOnHeader && { borderWidth: 1, borderColor: colors.border },
        {
          width: size,
          height: size,
          backgroundColor: colors[isOnHeader ? 'surface' : (`${tone}Fill` as const)],
        },
      ]}
    >
      <AppText
        variant="cardTitle"
        color={isOnHeader ? 'primaryText' : tone}
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
