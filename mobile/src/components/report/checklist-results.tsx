import { CHECKLIST_MARK_LABELS, CHECKLIST_MARKS, type Checklist, type Inspection } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { listFindings, listOkItemsByGroup } from '../../lib/report/checklist-findings';
import { MARK_TONES, SPACING } from '../../theme';
import { Row } from '../common/layout/row';
import { SectionTitle } from '../common/layout/section-title';
import { Caption } from '../common/ui/app-text';
import { CardSection, ListCard } from '../common/ui/card';
import { Chip } from '../common/ui/chip';
import { Icon } from '../common/ui/icon';
import { IconBadge } from '../common/ui/icon-badge';
import { ListRow } from '../common/ui/list-row';
import { Touchable } from '../common/ui/touchable';
import { MarkCountChips } from '../inspection/mark-count-chips';
import { MARK_ICONS } from '../inspection/mark-icons';

interface ChecklistResultsProps {
  checklist: Checklist;
  notes: Inspection['checklistNotes'];
}

export function ChecklistResults({ checklist, notes }: ChecklistResultsProps): ReactElement | null {
  if (Object.keys(checklist).length === 0) return null;

  return (
    <ListCard>
      <CardSection>
        <SectionTitle title="Checklist" />
        <Row isWrapping>
          <MarkCountChips checklist={checklist} marks={CHECKLIST_MARKS} />
        </Row>
      </CardSection>
      {listFindings(checklist, notes).map(({ label, mark, note }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={note}
          leading={<IconBadge icon={MARK_ICONS[mark]} tone={MARK_TONES[mark]} />}
          trailing={<Chip label={CHECKLIST_MARK_LABELS[mark]} tone={MARK_TONES[mark]} />}
        />
      ))}
      {listOkItemsByGroup(checklist).map((group) => (
        <OkGroup key={group.label} {...group} />
      ))}
    </ListCard>
  );
}

function OkGroup({ label, itemLabels }: { label: string; itemLabels: string[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <ListRow
        title={label}
        leading={<IconBadge icon={MARK_ICONS.ok} tone={MARK_TONES.ok} />}
        trailing={
          <>
            <Caption isTabular>{`${itemLabels.length} OK`}</Caption>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondaryText" />
          </>
        }
      />
      {isExpanded && (
        <Row isWrapping style={styles.items}>
          {itemLabels.map((itemLabel) => (
            <Chip key={itemLabel} label={itemLabel} tone="neutral" />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  items: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
