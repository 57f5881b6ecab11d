import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type Toast } from '../../../context/toast-context';
import { useAnnouncement } from '../../../hooks/common/use-announcement';
import {
  BUTTON_HEIGHT,
  DURATIONS_MS,
  FIXED_COLORS,
  RADIUS,
  SHADOWS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../../theme';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

const TOAST_VISIBLE_MS = 4_000;
const ACTION_TOAST_VISIBLE_MS = 10_000;
const FOOTER_CLEARANCE = BUTTON_HEIGHT + 3 * SPACING.gap;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_TOAST_VISIBLE_MS : TOAST_VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = useCallback((newToast: Toast) => {
    setToast(newToast);
    return () => setToast((currentToast) => (currentToast === newToast ? null : currentToast));
  }, []);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.anchor, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
      >
        {toast && (
          <Animated.View
            entering={FadeInDown.duration(DURATIONS_MS.toast)}
            exiting={FadeOut.duration(DURATIONS_MS.toast)}
            style={styles.toast}
          >
            <Icon name={toast.kind === 'success' ? 'checkmark-circle' : 'alert-circle'} color="onSolid" />
            <View accessible role="alert" style={styles.message}>
              <AppText variant="label" color="onSolid">
                {toast.message}
              </AppText>
            </View>
            {toast.action && (
              <Touchable onPress={handleActionPress} style={styles.action}>
                <AppText variant="label" style={styles.actionLabel}>
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Only the action takes touches, so that a toast never blocks the control beneath it.
  anchor: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.toast,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: SPACING.gutter, pointerEvents: 'none' },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { color: FIXED_COLORS.viewerAccent },
});
