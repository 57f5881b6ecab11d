import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDraft } from '../../context/draft-scope';
import { EDITOR_SECTIONS, type EditorSection } from '../../lib/drafts/draft';
import { getSectionProgress, SECTION_LABELS } from '../../lib/inspection/section-progress';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../common/ui/app-text';
import { ProgressBar } from '../common/ui/progress-bar';
import { Touchable } from '../common/ui/touchable';

/** Marks the current section before it has any progress. */
const MIN_SELECTED_FRACTION = 0.15;
const HALF_GAP = 3;

interface SectionTabsProps {
  onSelect: (section: EditorSection) => void;
}

export function SectionTabs({ onSelect }: SectionTabsProps): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {EDITOR_SECTIONS.map((section) => (
        <SectionTab key={section} section={section} onSelect={onSelect} />
      ))}
    </View>
  );
}

function SectionTab({ section, onSelect }: SectionTabsProps & { section: EditorSection }): ReactElement {
  const isSelected = useDraft((draft) => draft.section === section);
  const fraction = useDraft((draft) => getSectionProgress(draft, section));

  return (
    <Touchable
      role="tab"
      aria-label={SECTION_LABELS[section]}
      aria-selected={isSelected}
      aria-valuetext={`${Math.round(fraction * 100)}% complete`}
      onPress={() => onSelect(section)}
      style={styles.tab}
    >
      <View style={styles.bar}>
        <ProgressBar
          fraction={isSelected ? Math.max(fraction, MIN_SELECTED_FRACTION) : fraction}
          tone={fraction === 1 && !isSelected ? 'success' : 'info'}
        />
      </View>
      <AppText variant="chip" color={isSelected ? 'primaryText' : 'secondaryText'} isFitted isCentered>
        {SECTION_LABELS[section]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.gutter - HALF_GAP },
  tab: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
  bar: { paddingHorizontal: HALF_GAP, paddingVertical: 7 },
});
