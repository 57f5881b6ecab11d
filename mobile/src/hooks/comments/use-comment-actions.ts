import { canEditComment, type Comment } from '@lotmark/domain';
import { useState } from 'react';

import { useAccount } from '../../context/auth-context';
import { useServices } from '../../context/services-context';
import { useRequest, type ServerRequest } from '../common/use-request';

interface CommentActions {
  /** By the server's clock, at the time of the first render. */
  isEditable: boolean;
  editRequest: ServerRequest<{ text: string }>;
  deleteRequest: ServerRequest<void>;
}

export function useCommentActions(comment: Comment, onSuccess: () => void): CommentActions {
  const { callFunction } = useServices();
  const { user, clockOffsetMs } = useAccount();
  const [isEditable] = useState(() => canEditComment(comment, user.id, new Date(Date.now() + clockOffsetMs)));
  const target = { jobId: comment.jobId, commentId: comment.id };

  const editRequest = useRequest({
    send: ({ text }: { text: string }, requestId) =>
      callFunction('editComment', { ...target, text, requestId }),
    onSuccess,
  });
  const deleteRequest = useRequest({
    send: (_values: void, requestId) => callFunction('deleteComment', { ...target, requestId }),
    onSuccess,
  });
  return { isEditable, editRequest, deleteRequest };
}
