import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import {
  BUTTON_HEIGHT,
  createThemedStyles,
  RADIUS,
  SOLID_COLORS,
  SPACING,
  useColors,
  type ColorName,
} from '../../../theme';

export type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'danger' | 'dangerSecondary';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses without changing the look. */
  isDisabled?: boolean;
  /** Takes the remaining width of a `Row`. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onSolid',
  secondary: 'primaryText',
  outline: 'text',
  danger: 'onSolid',
  dangerSecondary: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  isFlexible,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isFlexible && styles.flexible, style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText variant="button" color={color} isCentered>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.round,
  },
  flexible: { flex: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryTint, borderWidth: 1, borderColor: colors.border },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.secondaryText },
  danger: { backgroundColor: SOLID_COLORS.danger },
  dangerSecondary: { backgroundColor: colors.dangerFill },
}));
