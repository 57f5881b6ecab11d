import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DatePickerDialogProps } from './date-picker';
import {
  createThemedStyles,
  DURATIONS_MS,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  TOUCH_TARGET_SIZE,
  useColors,
} from '../../theme';

/** iOS has a picker view but no picker dialog. The view follows the system theme by itself. */
export function IosDatePickerDialog({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerDialogProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The view shows a later `initialValue` as `maximumDate` without reporting a change.
  const [value, setValue] = useState(maximumDate && initialValue > maximumDate ? maximumDate : initialValue);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { paddingTop: insets.top }]}>
        <Pressable accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={SlideInDown.duration(DURATIONS_MS.transition)}
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.gap }]}
        >
          <View style={styles.toolbar}>
            <ToolbarButton label="Cancel" onPress={onDismiss} />
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            <ToolbarButton label="Done" isPrimary onPress={() => onConfirm(value)} />
          </View>
          <ScrollView bounces={false} contentContainerStyle={styles.pickerContainer}>
            <DateTimePicker
              display="inline"
              mode={mode}
              value={value}
              maximumDate={maximumDate}
              accentColor={colors.primaryText}
              onValueChange={(_event, pickedValue) => setValue(pickedValue)}
            />
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

interface ToolbarButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function ToolbarButton({ label, isPrimary, onPress }: ToolbarButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={isPrimary ? styles.primaryLabel : styles.label}>{label}</Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.small,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { ...TEXT_VARIANTS.cardTitle, flex: 1, textAlign: 'center', color: colors.text },
  button: { minWidth: 80, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  label: { ...TEXT_VARIANTS.input, color: colors.secondaryText },
  primaryLabel: { ...TEXT_VARIANTS.button, color: colors.primaryText },
  pickerContainer: { alignItems: 'center' },
}));
