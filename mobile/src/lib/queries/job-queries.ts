import {
  commentSchema,
  inspectionSchema,
  jobEventSchema,
  jobSchema,
  type Actor,
  type Comment,
  type Inspection,
  type Job,
  type JobEvent,
} from '@lotmark/domain';
import {
  collection,
  doc,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import { createDocumentListener, createPageListener } from './firestore-listeners';
import {
  evictJob,
  getCachedJobs,
  getJobContentKey,
  getJobKey,
  JOB_LIST_KEY,
  selectNewerJob,
} from './job-cache';
import { getJobCriteria, type JobCriteria, type JobFilter } from './job-filter';
import type { LiveQuery, Page } from './live-query';

export function createJobListQuery(
  firestore: Firestore,
  actor: Actor,
  filter: JobFilter,
  limit: number,
): LiveQuery<Page<Job>> {
  return {
    queryKey: [...JOB_LIST_KEY, filter],
    subscribe: (onData, onError) => {
      // Built only on subscribe: Firestore rejects a customer's "Assigned to me", which has no status.
      const jobs = buildFirestoreQuery(firestore, getJobCriteria(actor, filter));
      return createPageListener(jobs, limit, jobSchema)(onData, onError);
    },
    reconcile: (page, queryClient) => {
      const cachedJobs = getCachedJobs(queryClient);
      return { ...page, items: page.items.map((job) => selectNewerJob(job, cachedJobs.get(job.id))) };
    },
  };
}

function buildFirestoreQuery(
  firestore: Firestore,
  { visibility, statuses, searchToken, order }: JobCriteria,
): Query {
  const constraints: QueryConstraint[] = [];
  // Rules are not filters: a query without the role's constraint is denied as a whole.
  if (visibility) constraints.push(where(visibility.field, '==', visibility.value));
  if (statuses) constraints.push(where('status', 'in', statuses));
  if (searchToken) constraints.push(where('searchTokens', 'array-contains', searchToken));

  return query(collection(firestore, 'jobs'), ...constraints, orderBy(order.field, order.direction));
}

/** The data is null if the job does not exist or the user can no longer see it. */
export function createJobQuery(firestore: Firestore, jobId: string): LiveQuery<Job | null> {
  const queryKey = getJobKey(jobId);
  const subscribe = createDocumentListener(doc(firestore, 'jobs', jobId), jobSchema.nullable());

  return {
    queryKey,
    subscribe: (onData, onError) =>
      subscribe(onData, (error) => (error.reason === 'forbidden' ? onData(null) : onError(error))),
    reconcile: (job, queryClient) => {
      if (job) return selectNewerJob(job, queryClient.getQueryData<Job | null>(queryKey));
      evictJob(queryClient, jobId);
      return null;
    },
  };
}

/** Newest first. */
export function createEventListQuery(
  firestore: Firestore,
  jobId: string,
  limit: number,
): LiveQuery<Page<JobEvent>> {
  const events = query(collection(firestore, 'jobs', jobId, 'events'), orderBy('jobVersion', 'desc'));
  return {
    queryKey: [...getJobContentKey(jobId), 'events'],
    subscribe: createPageListener(events, limit, jobEventSchema),
  };
}

/** Newest first. */
export function createCommentListQuery(
  firestore: Firestore,
  jobId: string,
  limit: number,
): LiveQuery<Page<Comment>> {
  const comments = query(collection(firestore, 'jobs', jobId, 'comments'), orderBy('createdAt', 'desc'));
  return {
    queryKey: [...getJobContentKey(jobId), 'comments'],
    subscribe: createPageListener(comments, limit, commentSchema),
  };
}

export function createInspectionQuery(
  firestore: Firestore,
  jobId: string,
  revision: number,
): LiveQuery<Inspection> {
  const reference = doc(firestore, 'jobs', jobId, 'inspections', String(revision));
  return {
    queryKey: [...getJobContentKey(jobId), 'inspection', revision],
    subscribe: createDocumentListener(reference, inspectionSchema),
  };
}
