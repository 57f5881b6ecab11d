import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, DURATIONS_MS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme';
import { AppText } from '../ui/app-text';

interface SheetProps {
  title: string;
  message?: string;
  /** Shown above the title. */
  badge?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. */
export function Sheet({ title, message, badge, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + TOUCH_TARGET_SIZE }]}
      >
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={StyleSheet.absoluteFill} />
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
            <AppText role="heading" variant="screenTitle">
              {title}
            </AppText>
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
  content: { gap: SPACING.gap, padding: SPACING.large, paddingTop: RADIUS.sheet },
}));
