import { COMMENT_EDIT_WINDOW_MINUTES, commentTextSchema, type Comment } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { useCommentActions } from '../../hooks/comments/use-comment-actions';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { ApiErrorBanner } from '../common/feedback/error-banner';
import { SheetForm } from '../common/forms/sheet-form';
import { TextField } from '../common/forms/text-field';
import { Sheet } from '../common/layout/sheet';
import { Button } from '../common/ui/button';
import { IconBadge } from '../common/ui/icon-badge';

const commentFormSchema = z.object({ text: commentTextSchema });

export function CommentMenuSheet({
  comment,
  onClose,
}: {
  comment: Comment;
  onClose: () => void;
}): ReactElement {
  const { isEditable, editRequest, deleteRequest } = useCommentActions(comment, onClose);
  const form = useZodForm(commentFormSchema, { text: comment.text });
  const { isDirty } = form.formState;
  const [page, setPage] = useState<'menu' | 'edit' | 'delete'>('menu');

  switch (page) {
    case 'menu':
      return (
        <Sheet
          title={isEditable ? 'Your comment' : 'This comment is final'}
          message={`A comment can be changed for ${COMMENT_EDIT_WINDOW_MINUTES} minutes after it is posted.`}
          onClose={onClose}
        >
          {isEditable && <Button label="Edit" icon="create-outline" onPress={() => setPage('edit')} />}
          {isEditable && (
            <Button
              label="Delete"
              icon="trash-outline"
              variant="dangerSecondary"
              onPress={() => setPage('delete')}
            />
          )}
          <Button label="Close" variant="secondary" onPress={onClose} />
        </Sheet>
      );
    case 'edit':
      return (
        <Sheet title="Edit comment" hasInput={isDirty} onClose={onClose}>
          <SheetForm form={form} request={editRequest} submitLabel="Save comment">
            <TextField name="text" label="Your comment" multiline autoFocus />
          </SheetForm>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </Sheet>
      );
    case 'delete':
      return (
        <Sheet
          title="Delete this comment?"
          message="Its text is erased for everyone."
          badge={<IconBadge icon="trash" tone="danger" size={52} />}
          onClose={onClose}
        >
          <ApiErrorBanner reason={deleteRequest.errorReason} />
          <Button
            label="Delete comment"
            variant="danger"
            isBusy={deleteRequest.isPending}
            onPress={deleteRequest.send}
          />
          <Button label="Keep it" variant="secondary" onPress={onClose} />
        </Sheet>
      );
  }
}
