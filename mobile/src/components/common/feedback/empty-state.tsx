import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenSize } from '../../../hooks/common/use-screen-size';
import { createThemedStyles, RADIUS, SPACING, type Tone } from '../../../theme';
import { SlotOutline } from '../../artwork/slot-outline';
import { AppText } from '../ui/app-text';
import type { IconName } from '../ui/icon';
import { IconBadge } from '../ui/icon-badge';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon the state shows the outline of a car. */
  icon?: IconName;
  tone?: Tone;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone = 'info', children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useScreenSize();

  return (
    <View style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} tone={tone} size={isShort ? 80 : 120} />
      ) : (
        <View style={[styles.outlineCircle, isShort && styles.smallOutlineCircle]}>
          <SlotOutline slot="front" />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="pageTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="input" color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.large,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.large,
    paddingBottom: 40,
  },
  outlineCircle: {
    width: 200,
    height: 200,
    padding: SPACING.gap,
    borderRadius: RADIUS.round,
    backgroundColor: colors.infoFill,
  },
  smallOutlineCircle: { width: 120, height: 120 },
  action: { maxWidth: '100%' },
  text: { gap: SPACING.small, maxWidth: 330 },
}));
