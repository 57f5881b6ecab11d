import { commentTextSchema } from '@lotmark/domain';
import { useState } from 'react';

import { useServices } from '../../context/services-context';
import type { ApiErrorReason } from '../../services/firebase/api-error';
import { useRequest } from '../common/use-request';

export interface CommentComposerState {
  text: string;
  setText: (text: string) => void;
  /** Set while the text is over the limit. */
  validationError: string | undefined;
  canSend: boolean;
  isSending: boolean;
  errorReason: ApiErrorReason | null;
  send: () => void;
}

/** The text is cleared only once the server has stored it. */
export function useCommentComposer(jobId: string): CommentComposerState {
  const { callFunction } = useServices();
  const [text, setText] = useState('');
  const validation = commentTextSchema.safeParse(text);

  const request = useRequest({
    send: (commentText: string, requestId) =>
      callFunction('postComment', { jobId, text: commentText, requestId }),
    // Keeps whatever was typed while the request was in flight.
    onSuccess: ({ comment }) => setText((currentText) => removePrefix(currentText.trimStart(), comment.text)),
  });

  function send(): void {
    if (validation.success) request.send(validation.data);
  }

  return {
    text,
    setText,
    validationError: text.trim() === '' ? undefined : validation.error?.issues[0]?.message,
    canSend: validation.success,
    isSending: request.isPending,
    errorReason: request.errorReason,
    send,
  };
}

function removePrefix(text: string, prefix: string): string {
  return text.startsWith(prefix) ? text.slice(prefix.length).trimStart() : text;
}
