import { CHECKLIST_MARK_LABELS, CHECKLIST_MARKS, type Checklist, type Inspection } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { joinDetails } from '../../lib/format/format-text';
import { listFindings, listOkItemsByGroup } from '../../lib/report/checklist-findings';
import { MARK_TONES } from '../../theme';
import { Row } from '../common/layout/row';
import { SectionTitle } from '../common/layout/section-title';
import { CardSection, ListCard } from '../common/ui/card';
import { Chip } from '../common/ui/chip';
import { IconBadge } from '../common/ui/icon-badge';
import { ListRow } from '../common/ui/list-row';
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
      {listOkItemsByGroup(checklist).map(({ label, itemLabels }) => (
        <ListRow
          key={label}
          title={`${label}: ${itemLabels.length} OK`}
          subtitle={joinDetails(...itemLabels)}
          leading={<IconBadge icon={MARK_ICONS.ok} tone={MARK_TONES.ok} />}
        />
      ))}
    </ListCard>
  );
}
