import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from './row';
import { createThemedStyles, DURATIONS_MS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';

interface SheetProps {
  title: string;
  message?: string;
  /** Shown above the title. */
  badge?: ReactNode;
  /** For a sheet whose content has no button that closes it. */
  hasCloseButton?: boolean;
  /** A tap outside and Android's Back then only hide the keyboard, so that no typed text is lost. */
  hasInput?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. */
export function Sheet({
  title,
  message,
  badge,
  hasCloseButton,
  hasInput,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const handleDismiss = hasInput ? Keyboard.dismiss : onClose;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isFocused}
      onRequestClose={handleDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + TOUCH_TARGET_SIZE }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={handleDismiss}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={SlideInDown.duration(DURATIONS_MS.transition)}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.large }]}
          >
            {badge}
            <Row>
              <AppText role="heading" variant="screenTitle" style={styles.title}>
                {title}
              </AppText>
              {hasCloseButton && (
                <IconButton
                  icon="close"
                  label="Close sheet"
                  color="secondaryText"
                  onPress={onClose}
                  style={styles.closeButton}
                />
              )}
            </Row>
            {message ? <AppText color="secondaryText">{message}</AppText> : null}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  closeButton: { margin: -SPACING.gap },
  content: { gap: SPACING.gap, padding: SPACING.large, paddingTop: RADIUS.sheet },
}));
