import {
  CHECKLIST_MARKS,
  estimateRepairs,
  GRADE_LABELS,
  GRADES,
  listItemsWithMark,
  suggestGrade,
  validateGrade,
  type Grade,
} from '@lotmark/domain';
import type { ReactElement } from 'react';

import { useDraft, useDraftEditor } from '../../../context/draft-scope';
import { playSelectionHaptic } from '../../../lib/device/haptics';
import { formatDefectCount } from '../../../lib/format/format-job';
import { formatRepairTotal } from '../../../lib/format/format-repairs';
import { joinDetails } from '../../../lib/format/format-text';
import { describeDraftError } from '../../../lib/inspection/describe-draft-error';
import { createThemedStyles, GRADE_TONES, RADIUS, SOLID_COLORS, SPACING } from '../../../theme';
import { FieldMessage } from '../../common/forms/field';
import { Row } from '../../common/layout/row';
import { SectionTitle } from '../../common/layout/section-title';
import { AppText } from '../../common/ui/app-text';
import { Card } from '../../common/ui/card';
import { Chip } from '../../common/ui/chip';
import { Touchable } from '../../common/ui/touchable';
import { MarkCountChips } from '../../inspection/mark-count-chips';

const GRADE_DESCRIPTIONS: Record<Grade, string> = {
  A: 'Close to new. At most a cosmetic mark or two.',
  B: 'Light wear and a few small repairs.',
  C: 'Clear wear. Needs several repairs, or one large one.',
  D: 'Heavy wear or damage. Needs substantial work.',
  E: 'Serious damage. Repairs may cost more than they return.',
};

export function GradeCard({ wasSubmitRefused }: { wasSubmitRefused: boolean }): ReactElement {
  const styles = useStyles();
  const editor = useDraftEditor();
  const { grade, checklist, defects } = useDraft((draft) => draft.inspection);
  const currency = useDraft((draft) => draft.job.currency);
  const repairs = estimateRepairs(defects);
  const canSuggest = listItemsWithMark(checklist, undefined).length === 0;
  const suggestionHint = canSuggest
    ? 'Suggested from your checklist and defects.'
    : 'Finish the checklist to get a suggestion.';
  const [error] = grade !== null || wasSubmitRefused ? validateGrade({ grade, defects }) : [];

  function selectGrade(option: Grade): void {
    editor.setFields({ grade: option });
    playSelectionHaptic();
  }

  return (
    <Card>
      <SectionTitle
        title="Overall grade"
        detail={canSuggest ? `Suggested: ${suggestGrade(checklist, defects)}` : undefined}
      />
      <Row role="radiogroup" gap="tiny" align="stretch">
        {GRADES.map((option) => {
          const isSelected = option === grade;
          const color = isSelected ? 'onSolid' : 'secondaryText';
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={`Grade ${option}, ${GRADE_LABELS[option]}`}
              aria-checked={isSelected}
              onPress={() => selectGrade(option)}
              style={[styles.option, isSelected && { backgroundColor: SOLID_COLORS[GRADE_TONES[option]] }]}
            >
              <AppText variant="pageTitle" color={color}>
                {option}
              </AppText>
              <AppText variant="chip" color={color} isFitted isCentered style={styles.optionLabel}>
                {GRADE_LABELS[option]}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <FieldMessage
        error={error && describeDraftError(error).message}
        hint={grade ? GRADE_DESCRIPTIONS[grade] : suggestionHint}
      />
      <Row isWrapping>
        <MarkCountChips checklist={checklist} marks={CHECKLIST_MARKS} />
        <Chip
          tone="neutral"
          label={joinDetails(
            formatDefectCount(defects.length),
            repairs.repairTotalCents > 0 && formatRepairTotal(repairs, currency),
          )}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 42,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.input,
    backgroundColor: colors.neutralFill,
  },
  optionLabel: { minWidth: 38, letterSpacing: -0.2 },
}));
