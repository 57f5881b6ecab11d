import { selectRecipients } from '@lotmark/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { runCommentMutation } from './run-comment-mutation';
import type { Handler } from '../api/handler';
import { getCommentsCollection, getJobsCollection, getReadMarkersCollection } from '../database/collections';
import { addParticipant } from '../jobs/save-job';
import { readFollowers } from '../notifications/read-recipients';
import { writeNotification } from '../notifications/write-notification';

export const postComment: Handler<'postComment'> = (request, context) =>
  runCommentMutation(request, context, async (job, mutation) => {
    const { transaction, caller, timestamp } = mutation;
    const followers = await readFollowers(transaction, job);
    const commentRef = getCommentsCollection(job.id).doc();
    const readMarkerRef = getReadMarkersCollection(caller.id).doc(job.id);

    transaction.create(commentRef, {
      id: commentRef.id,
      jobId: job.id,
      authorId: caller.id,
      authorName: caller.name,
      authorRole: caller.role,
      text: request.text,
      createdAt: timestamp,
      editedAt: null,
      deleted: false,
    });
    transaction.set(getJobsCollection().doc(job.id), {
      ...addParticipant(job, caller.id),
      commentCount: job.commentCount + 1,
    });
    transaction.set(readMarkerRef, { readCount: FieldValue.increment(1) }, { merge: true });
    for (const recipient of selectRecipients(followers, job, caller.id)) {
      writeNotification(mutation, recipient, job, {
        type: 'commented',
        message: 'New comment',
        isActionRequired: false,
      });
    }
    return commentRef.id;
  });
