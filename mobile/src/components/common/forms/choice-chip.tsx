import type { ReactElement } from 'react';

import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme';
import { Row } from '../layout/row';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Touchable } from '../ui/touchable';

interface ChoiceChipProps {
  label: string;
  /** A second line. Chips with one share the width of their row equally. */
  detail?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceChip({
  label,
  detail,
  icon,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'secondaryText';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, detail !== undefined && styles.withDetail, isSelected && styles.selected]}
    >
      <Row style={styles.labelRow}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText
          variant="label"
          color={detail && !isSelected ? 'text' : color}
          isFitted={detail !== undefined}
        >
          {label}
        </AppText>
      </Row>
      {detail ? (
        <AppText variant="hint" color={color} isCentered>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.gap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  withDetail: { flex: 1, paddingHorizontal: 2, paddingVertical: SPACING.small },
  selected: { borderColor: colors.primary, backgroundColor: colors.infoFill },
  labelRow: { gap: 6, maxWidth: '100%' },
}));
