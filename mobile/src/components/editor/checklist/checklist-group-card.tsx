import {
  CHECKLIST_MARK_LABELS,
  CHECKLIST_MARKS,
  listItemsWithMark,
  type Checklist,
  type ChecklistGroup,
} from '@lotmark/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MARK_BUTTONS_WIDTH } from './mark-buttons';
import { useIsNewlyMounted } from '../../../hooks/common/use-is-newly-mounted';
import { DURATIONS_MS, SPACING } from '../../../theme';
import { ChoiceChip } from '../../common/forms/choice-chip';
import { Row } from '../../common/layout/row';
import { ScrollAnchor } from '../../common/layout/scroll-anchor';
import { AppText, Caption } from '../../common/ui/app-text';
import { ListCard } from '../../common/ui/card';
import { Icon, type IconName } from '../../common/ui/icon';
import { IconBadge } from '../../common/ui/icon-badge';
import { Touchable } from '../../common/ui/touchable';
import { MarkCountChips } from '../../inspection/mark-count-chips';

const GROUP_ICONS: Record<ChecklistGroup['key'], IconName> = {
  exterior: 'car-sport',
  interior: 'speedometer',
  engine: 'cog',
  tyres: 'disc',
  electrics: 'flash',
};

interface ChecklistGroupCardProps {
  group: ChecklistGroup;
  checklist: Checklist;
  isOpen: boolean;
  shouldScrollIntoView: boolean;
  onToggle: () => void;
  onMarkRestOk: () => void;
  /** The item rows, shown while the group is open. */
  children: ReactNode;
}

export function ChecklistGroupCard({
  group,
  checklist,
  isOpen,
  shouldScrollIntoView,
  onToggle,
  onMarkRestOk,
  children,
}: ChecklistGroupCardProps): ReactElement {
  const { itemKeys } = group;
  const unsetCount = listItemsWithMark(checklist, undefined, itemKeys).length;
  const progressText = `${itemKeys.length - unsetCount} of ${itemKeys.length}`;

  return (
    <ListCard>
      <View>
        {isOpen && shouldScrollIntoView && <ScrollAnchor />}
        <Touchable
          aria-label={`${group.label}, ${progressText}`}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={styles.header}
        >
          {unsetCount === 0 ? (
            <IconBadge icon="checkmark" tone="success" />
          ) : (
            <IconBadge icon={GROUP_ICONS[group.key]} tone="info" />
          )}
          <Row gap="tiny" isWrapping style={styles.titleRow}>
            <AppText variant="cardTitle" style={styles.title}>
              {group.label}
            </AppText>
            {!isOpen && (
              <MarkCountChips checklist={checklist} marks={['attention', 'fail']} itemKeys={itemKeys} />
            )}
          </Row>
          <Caption isTabular>{progressText}</Caption>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
        {isOpen && (
          <Animated.View entering={FadeIn.duration(DURATIONS_MS.transition)}>
            <Row isWrapping style={styles.toolbar}>
              {unsetCount > 0 && <MarkRestOkButton onPress={onMarkRestOk} />}
              <View aria-hidden style={styles.columnLabels}>
                {CHECKLIST_MARKS.map((mark) => (
                  <AppText key={mark} variant="chip" color="secondaryText" isFitted>
                    {CHECKLIST_MARK_LABELS[mark]}
                  </AppText>
                ))}
              </View>
            </Row>
            {children}
          </Animated.View>
        )}
      </View>
    </ListCard>
  );
}

function MarkRestOkButton({ onPress }: { onPress: () => void }): ReactElement {
  const isNewlyMounted = useIsNewlyMounted();
  return (
    <ChoiceChip
      role="button"
      label="Mark the rest OK"
      icon="checkmark-done"
      isSelected
      isDisabled={isNewlyMounted}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.gutter },
  titleRow: { flex: 1 },
  title: { flexGrow: 1 },
  // The height stays when the button goes, so that the rows do not move under a finger.
  toolbar: { minHeight: 58, alignContent: 'center', paddingHorizontal: SPACING.gutter, paddingBottom: 10 },
  columnLabels: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    width: MARK_BUTTONS_WIDTH,
    marginLeft: 'auto',
  },
});
