import { CHECKLIST_MARK_LABELS, CHECKLIST_MARKS, type ChecklistMark } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MARK_TONES, RADIUS, SOLID_COLORS, TOUCH_TARGET_SIZE } from '../../../theme';
import { Icon } from '../../common/ui/icon';
import { Touchable } from '../../common/ui/touchable';
import { MARK_ICONS } from '../../inspection/mark-icons';

const BUTTON_GAP = 6;
export const MARK_BUTTONS_WIDTH = 3 * TOUCH_TARGET_SIZE + 2 * BUTTON_GAP;

interface MarkButtonsProps {
  itemLabel: string;
  value: ChecklistMark | undefined;
  onChange: (mark: ChecklistMark) => void;
}

export function MarkButtons({ itemLabel, value, onChange }: MarkButtonsProps): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.group}>
      {CHECKLIST_MARKS.map((mark) => (
        <Touchable
          key={mark}
          role="radio"
          aria-label={`${itemLabel}: ${CHECKLIST_MARK_LABELS[mark]}`}
          aria-checked={mark === value}
          onPress={() => onChange(mark)}
          style={[styles.button, mark === value && { backgroundColor: SOLID_COLORS[MARK_TONES[mark]] }]}
        >
          <Icon name={MARK_ICONS[mark]} size={24} color={mark === value ? 'onSolid' : 'secondaryText'} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', gap: BUTTON_GAP },
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.neutralFill,
  },
}));
