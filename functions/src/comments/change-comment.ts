import { canEditComment, COMMENT_EDIT_WINDOW_MINUTES, type Comment } from '@lotmark/domain';

import { runCommentMutation } from './run-comment-mutation';
import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';
import type { Mutation } from '../api/run-mutation';
import { getCommentsCollection } from '../database/collections';
import { readDocument } from '../database/transactions';

export const editComment: Handler<'editComment'> = (request, context) =>
  runCommentMutation(request, context, (_job, mutation) =>
    changeComment(mutation, request, { text: request.text, editedAt: mutation.timestamp }),
  );

export const deleteComment: Handler<'deleteComment'> = (request, context) =>
  runCommentMutation(request, context, (_job, mutation) =>
    changeComment(mutation, request, { text: '', deleted: true }),
  );

async function changeComment(
  { transaction, caller, timestamp }: Mutation,
  { jobId, commentId }: { jobId: string; commentId: string },
  changes: Partial<Comment>,
): Promise<string> {
  const commentRef = getCommentsCollection(jobId).doc(commentId);
  const comment = await readDocument(transaction, commentRef);

  if (!comment || !canEditComment(comment, caller.id, new Date(timestamp))) {
    const message = `Comment ${commentId} is missing, deleted, older than ${COMMENT_EDIT_WINDOW_MINUTES} minutes or not by user ${caller.id}`;
    throw createRefusal('commentLocked', message);
  }
  transaction.set(commentRef, { ...comment, ...changes });
  return commentId;
}
