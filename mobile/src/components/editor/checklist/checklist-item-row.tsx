import {
  CHECKLIST_ITEM_LABELS,
  longTextSchema,
  type ChecklistItemKey,
  type ChecklistMark,
} from '@lotmark/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FailedItemDefect } from './failed-item-defect';
import { MarkButtons } from './mark-buttons';
import { useDraft, useDraftEditor } from '../../../context/draft-scope';
import { playSelectionHaptic } from '../../../lib/device/haptics';
import { createThemedStyles, SPACING } from '../../../theme';
import { FieldMessage } from '../../common/forms/field';
import { TextBox } from '../../common/forms/text-box';
import { Flex, Row } from '../../common/layout/row';
import { ScrollAnchor } from '../../common/layout/scroll-anchor';
import { AppText } from '../../common/ui/app-text';

const failNoteSchema = longTextSchema.min(1, 'A Fail needs a note');

interface ChecklistItemRowProps {
  itemKey: ChecklistItemKey;
  isFocused: boolean;
  wasSubmitRefused: boolean;
}

export const ChecklistItemRow = memo(function ChecklistItemRow({
  itemKey,
  isFocused,
  wasSubmitRefused,
}: ChecklistItemRowProps): ReactElement {
  const styles = useStyles();
  const editor = useDraftEditor();
  const mark = useDraft((draft) => draft.inspection.checklist[itemKey]);
  const note = useDraft((draft) => draft.inspection.checklistNotes[itemKey] ?? '');
  const label = CHECKLIST_ITEM_LABELS[itemKey];
  const noteSchema = mark === 'fail' && wasSubmitRefused ? failNoteSchema : longTextSchema;
  const noteError = noteSchema.safeParse(note).error?.issues[0]?.message;

  function handleMarkChange(newMark: ChecklistMark): void {
    editor.markItems([itemKey], newMark);
    playSelectionHaptic();
  }

  return (
    <View style={styles.row}>
      {isFocused && <ScrollAnchor />}
      <Row>
        <Flex>
          <AppText variant="bodyStrong" color={wasSubmitRefused && !mark ? 'danger' : 'text'}>
            {label}
          </AppText>
        </Flex>
        <MarkButtons itemLabel={label} value={mark} onChange={handleMarkChange} />
      </Row>
      {(mark === 'attention' || mark === 'fail') && (
        <>
          <TextBox
            label={`${label}: note`}
            placeholder={mark === 'fail' ? "What's wrong? (required)" : 'Add a note (optional)'}
            value={note}
            onChangeText={(text) => editor.setNote(itemKey, text)}
            isInvalid={noteError !== undefined}
            enterKeyHint="done"
          />
          <FieldMessage error={noteError} />
        </>
      )}
      {mark === 'fail' && <FailedItemDefect itemKey={itemKey} note={note} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
