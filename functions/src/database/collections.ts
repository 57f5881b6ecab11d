import {
  branchSchema,
  commentSchema,
  idSchema,
  inspectionSchema,
  jobEventSchema,
  jobSchema,
  mediaKeySchema,
  notificationSchema,
  readMarkerSchema,
  timestampSchema,
  userSchema,
  type Branch,
  type Comment,
  type Inspection,
  type Job,
  type JobEvent,
  type Notification,
  type ReadMarker,
  type User,
} from '@lotmark/domain';
import { getFirestore, type CollectionReference, type DocumentData } from 'firebase-admin/firestore';
import { z } from 'zod';

// The documents that only the server reads.
const requestRecordSchema = z.object({
  payloadHash: z.string(),
  result: z.unknown(),
  createdAt: timestampSchema,
});
const mediaTombstoneSchema = z.object({ key: mediaKeySchema });
const pendingPushSchema = z.object({ userId: idSchema, notification: notificationSchema });

export function getUsersCollection(): CollectionReference<User> {
  return getCollection('users', userSchema);
}

export function getReadMarkersCollection(userId: string): CollectionReference<ReadMarker> {
  return getCollection(`users/${userId}/readMarkers`, readMarkerSchema);
}

export function getNotificationsCollection(userId: string): CollectionReference<Notification> {
  return getCollection(`users/${userId}/notifications`, notificationSchema);
}

export function getRequestsCollection(
  userId: string,
): CollectionReference<z.infer<typeof requestRecordSchema>> {
  return getCollection(`users/${userId}/requests`, requestRecordSchema);
}

export function getBranchesCollection(): CollectionReference<Branch> {
  return getCollection('branches', branchSchema);
}

export function getJobsCollection(): CollectionReference<Job> {
  return getCollection('jobs', jobSchema);
}

export function getEventsCollection(jobId: string): CollectionReference<JobEvent> {
  return getCollection(`jobs/${jobId}/events`, jobEventSchema);
}

export function getCommentsCollection(jobId: string): CollectionReference<Comment> {
  return getCollection(`jobs/${jobId}/comments`, commentSchema);
}

export function getInspectionsCollection(jobId: string): CollectionReference<Inspection> {
  return getCollection(`jobs/${jobId}/inspections`, inspectionSchema);
}

export function getMediaTombstonesCollection(
  jobId: string,
): CollectionReference<z.infer<typeof mediaTombstoneSchema>> {
  return getCollection(`jobs/${jobId}/mediaTombstones`, mediaTombstoneSchema);
}

export function getPendingPushesCollection(): CollectionReference<z.infer<typeof pendingPushSchema>> {
  return getCollection('pendingPushes', pendingPushSchema);
}

function getCollection<Model extends DocumentData>(
  path: string,
  schema: z.ZodType<Model>,
): CollectionReference<Model> {
  return getFirestore()
    .collection(path)
    .withConverter<Model>({
      toFirestore: (model: DocumentData) => model,
      fromFirestore: (snapshot) => schema.parse(snapshot.data()),
    });
}
