import { commentSchema, idSchema, type Comment, type Job } from '@lotmark/domain';

import type { CallContext } from '../api/handler';
import { runMutation, type Mutation } from '../api/run-mutation';
import { getCommentsCollection } from '../database/collections';
import { readVisibleJob } from '../jobs/job-access';

/**
 * `mutate` returns the comment's id. The request record stores only that id, so deleting the comment leaves
 * no copy of its text.
 */
export async function runCommentMutation(
  request: { requestId: string; jobId: string },
  context: CallContext,
  mutate: (job: Job, mutation: Mutation) => Promise<string>,
): Promise<{ comment: Comment }> {
  const commentId = await runMutation(request, context, idSchema, async (mutation) => {
    const job = await readVisibleJob(mutation.transaction, mutation.caller, request.jobId);
    return mutate(job, mutation);
  });

  const snapshot = await getCommentsCollection(request.jobId).doc(commentId).get();
  return { comment: commentSchema.parse(snapshot.data()) };
}
