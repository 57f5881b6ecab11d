import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, FIXED_COLORS, PAINT_COLORS, RADIUS, TOUCH_TARGET_SIZE } from '../../../theme';
import { Touchable } from '../../common/ui/touchable';

interface ColourSwatchesProps {
  value: string;
  onChange: (colour: string) => void;
}

export function ColourSwatches({ value, onChange }: ColourSwatchesProps): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Common colours" style={styles.row}>
      {PAINT_COLORS.map(({ name, fill, isLight }) => {
        const isSelected = value.trim().toLowerCase() === name.toLowerCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? '' : name)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: fill }]}>
              {isSelected && (
                <Ionicons
                  name="checkmark"
                  size={22}
                  color={isLight ? FIXED_COLORS.viewerBackground : FIXED_COLORS.white}
                />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 3 },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.round,
  },
}));
