import { z } from 'zod';

/**
 * `users/{userId}/readMarkers/{jobId}`: how many of the job's comments the user has read. Posting
 * increments the author's count, so a user's own comments are never unread.
 */
export const readMarkerSchema = z.object({ readCount: z.int().nonnegative() });
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export function getUnreadCount(commentCount: number, readMarker: ReadMarker | null): number {
  return Math.max(0, commentCount - (readMarker?.readCount ?? 0));
}
