import { draftSchema, type Draft } from './draft';
import type { KeyValueStorage } from '../storage/key-value-storage';

const DRAFT_KEY_PREFIX = 'lotmark/drafts/';
/** Android writes a value above 2 MB but cannot read it back. A UTF-16 code unit takes up to 3 bytes. */
const MAX_VALUE_LENGTH = 660_000;

export interface UnreadableDraft {
  draftId: string;
  error: unknown;
}

export interface StoredDrafts {
  drafts: Draft[];
  unreadableDrafts: UnreadableDraft[];
}

export interface DraftStorage {
  readDrafts: () => Promise<StoredDrafts>;
  writeDraft: (draft: Draft) => Promise<void>;
  removeDraft: (draftId: string) => Promise<void>;
}

/** Stores one value per draft, under `lotmark/drafts/<userId>/<jobId>/<revision>`. */
export function createDraftStorage(storage: KeyValueStorage, userId: string): DraftStorage {
  const keyPrefix = `${DRAFT_KEY_PREFIX}${userId}/`;
  const unreadableKeys = new Set<string>();

  async function readDrafts(): Promise<StoredDrafts> {
    const result: StoredDrafts = { drafts: [], unreadableDrafts: [] };
    for (const key of await listKeys(storage, keyPrefix)) {
      // A failed read rejects, so that the caller retries; only a value that does not parse is unreadable.
      const value = await storage.getItem(key);
      try {
        if (value !== null) result.drafts.push(draftSchema.parse(JSON.parse(value)));
      } catch (error) {
        unreadableKeys.add(key);
        result.unreadableDrafts.push({ draftId: key.slice(keyPrefix.length), error });
      }
    }
    return result;
  }

  async function writeDraft(draft: Draft): Promise<void> {
    const key = keyPrefix + draft.id;
    const value = JSON.stringify({ ...draft, savedAt: new Date().toISOString() });
    if (value.length > MAX_VALUE_LENGTH) {
      throw new Error(`Draft ${draft.id} has length ${value.length}, the limit is ${MAX_VALUE_LENGTH}`);
    }

    if (unreadableKeys.has(key)) await backUpUnreadableValue(key);
    await storage.setItem(key, value);
  }

  async function backUpUnreadableValue(key: string): Promise<void> {
    const value = await storage.getItem(key);
    if (value !== null) await storage.setItem(`${key}/unreadable-${Date.now()}`, value);
    unreadableKeys.delete(key);
  }

  return { readDrafts, writeDraft, removeDraft: (draftId) => storage.removeItem(keyPrefix + draftId) };
}

/** The unparsed draft values of every user. */
export async function readRawDraftValues(storage: KeyValueStorage): Promise<(string | null)[]> {
  const keys = await listKeys(storage, DRAFT_KEY_PREFIX);
  return Promise.all(keys.map((key) => storage.getItem(key)));
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
