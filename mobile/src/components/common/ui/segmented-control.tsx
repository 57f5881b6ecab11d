import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Touchable } from './touchable';
import { createThemedStyles, RADIUS, TOUCH_TARGET_SIZE } from '../../../theme';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` when the control switches views rather than sets a value. */
  optionRole?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = optionRole === 'tab';

  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" color={isSelected ? 'onSolid' : 'secondaryText'} isFitted>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.input + 2, backgroundColor: colors.primaryTint },
  target: { flex: 1, minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, padding: 4 },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
  selected: { backgroundColor: colors.primary },
}));
