import {
  CHECKLIST_ITEM_KEYS,
  formatCount,
  listMissingPhotoSlots,
  type InspectionInput,
} from '@lotmark/domain';
import type { ReactElement } from 'react';

import { GradeCard } from './grade-card';
import { SubmitErrors } from './submit-errors';
import { useDraft } from '../../../context/draft-scope';
import type { DraftSubmission } from '../../../hooks/drafts/use-draft-submission';
import type { EditorSection } from '../../../lib/drafts/draft';
import { formatDefectCount } from '../../../lib/format/format-job';
import { getSectionProgress, SECTION_LABELS } from '../../../lib/inspection/section-progress';
import { formatTypedOdometer } from '../../../lib/report/vehicle-details';
import { ScrollAnchor } from '../../common/layout/scroll-anchor';
import { Caption } from '../../common/ui/app-text';
import { ListCard } from '../../common/ui/card';
import { Icon } from '../../common/ui/icon';
import { LinkRow } from '../../common/ui/list-row';

export function GradeSection({ submission }: { submission: DraftSubmission }): ReactElement {
  const draft = useDraft((current) => current);
  const { refusalCount, focusedError, jumpToError, openSection } = submission;

  return (
    <>
      {focusedError && <ScrollAnchor />}
      <GradeCard wasSubmitRefused={refusalCount > 0} />
      {refusalCount > 0 && <SubmitErrors key={refusalCount} onErrorPress={jumpToError} />}
      <ListCard>
        {listSectionSummaries(draft.inspection).map(({ section, summary }) => (
          <LinkRow
            key={section}
            title={SECTION_LABELS[section]}
            leading={
              getSectionProgress(draft, section) === 1 ? (
                <Icon name="checkmark-circle" size={24} color="success" />
              ) : (
                <Icon name="ellipse-outline" size={24} color="placeholderText" />
              )
            }
            trailing={<Caption isTabular>{summary}</Caption>}
            onPress={() => openSection(section)}
          />
        ))}
      </ListCard>
    </>
  );
}

function listSectionSummaries(inspection: InspectionInput): { section: EditorSection; summary: string }[] {
  const missingCount = listMissingPhotoSlots(inspection.photos).length;

  return [
    { section: 'vehicle', summary: formatTypedOdometer(inspection) ?? 'No odometer yet' },
    {
      section: 'checklist',
      summary: `${Object.keys(inspection.checklist).length} of ${CHECKLIST_ITEM_KEYS.length}`,
    },
    { section: 'defects', summary: formatDefectCount(inspection.defects.length) },
    {
      section: 'photos',
      summary: missingCount > 0 ? `${missingCount} missing` : formatCount(inspection.photos.length, 'photo'),
    },
  ];
}
