import { EMPTY_INSPECTION_INPUT } from '@lotmark/domain';

import { formatDraftProgress, getSectionProgress } from './section-progress';
import { buildDraft } from '../../../../tests/support/factories/draft';
import { buildChecklist, buildInspection, buildPhoto } from '../../../../tests/support/factories/inspection';
import { createDefectForm } from '../drafts/draft-defects';

it('counts no section of a new draft as complete', () => {
  expect(formatDraftProgress(buildDraft({ inspection: EMPTY_INSPECTION_INPUT }))).toBe('0 of 5 sections');
});

it('counts every section of a valid draft without defects as complete', () => {
  expect(formatDraftProgress(buildDraft())).toBe('5 of 5 sections');
});

it('leaves a fully marked checklist incomplete while a Fail lacks its note', () => {
  const inspection = buildInspection({ checklist: buildChecklist({ leaks: 'fail' }) });

  expect(getSectionProgress(buildDraft({ inspection }), 'checklist')).toBeLessThan(1);
});

it('leaves Defects incomplete while a defect form is unfinished', () => {
  const draft = buildDraft({ defectForm: createDefectForm({ id: 'new' }) });

  expect(getSectionProgress(draft, 'defects')).toBeLessThan(1);
});

it('counts filled required slots, not photos', () => {
  const photos = ['front', 'front', 'left', 'rear', 'other'].map((slot) => buildPhoto({ slot }));

  expect(getSectionProgress(buildDraft({ inspection: buildInspection({ photos }) }), 'photos')).toBe(0.5);
});
