/** What the agent entered. Compression sets the photo sizes later, so photos count by key. */
export function serializeContent({ inspection, defectForm = null }) {
  const { plate, photos, defects } = inspection;
  const photoKeys = photos.map((photo) => photo.key);
  const defectIds = defects.map((defect) => defect.id);
  return JSON.stringify({ plate, photoKeys, defectIds, openDefectId: defectForm?.defectId });
}

const NO_DRAFT = { content: null, isQueued: false };

/**
 * The model. For each draft it holds the versions that the agent has produced since the app last showed
 * "Saved". A running app must hold the last of them, and a restarted app any of them.
 */
export function createExpectedDrafts() {
  const expectedDrafts = new Map();

  /** Call after each action of the agent. `draft` is undefined after Discard. */
  function recordVersion(userId, draftId, draft) {
    const key = `${userId}/${draftId}`;
    if (!expectedDrafts.has(key)) expectedDrafts.set(key, { userId, draftId, versions: [NO_DRAFT] });

    const isQueued = ['queued', 'submitting'].includes(draft?.queue.state);
    expectedDrafts.get(key).versions.push(draft ? { content: serializeContent(draft), isQueued } : NO_DRAFT);
  }

  return { recordVersion, listDrafts: () => [...expectedDrafts.values()] };
}
