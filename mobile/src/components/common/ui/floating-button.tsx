import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './button';
import { BUTTON_HEIGHT, SHADOWS, SPACING } from '../../../theme';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SPACING.gutter;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.gutter,
    boxShadow: SHADOWS.floating,
  },
});
