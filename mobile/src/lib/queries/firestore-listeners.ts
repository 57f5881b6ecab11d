import {
  limit,
  onSnapshot,
  query,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { LiveQuery, Page } from './live-query';
import { toApiError, type ApiError } from '../../services/firebase/api-error';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

type Subscribe<Data> = LiveQuery<Data>['subscribe'];

export function createDocumentListener<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
): Subscribe<Data> {
  return (onData, onError) =>
    onSnapshot(
      reference,
      LISTEN_OPTIONS,
      (snapshot) =>
        emitServerData(snapshot.metadata, () => onData(schema.parse(snapshot.data() ?? null)), onError),
      (error) => onError(toApiError(error)),
    );
}

export function createPageListener<Item>(
  baseQuery: Query,
  itemLimit: number,
  schema: z.ZodType<Item>,
): Subscribe<Page<Item>> {
  return (onData, onError) =>
    onSnapshot(
      query(baseQuery, limit(itemLimit)),
      LISTEN_OPTIONS,
      ({ metadata, docs }) =>
        emitServerData(
          metadata,
          () => onData({ items: docs.map((document) => schema.parse(document.data())), limit: itemLimit }),
          onError,
        ),
      (error) => onError(toApiError(error)),
    );
}

function emitServerData(
  metadata: SnapshotMetadata,
  parseAndEmit: () => void,
  onError: (error: ApiError) => void,
): void {
  // Offline, the SDK emits an empty snapshot from its cache, which must not replace the stored data.
  if (metadata.fromCache) return;

  try {
    parseAndEmit();
  } catch (error) {
    onError(toApiError(error));
  }
}
