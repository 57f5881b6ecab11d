import { createDraftStorage } from './draft-storage';
import { createMemoryStorage } from '../../../../tests/support/drafts/memory-storage';
import storedDraftV1 from '../../../../tests/support/drafts/stored-draft-v1.json';
import { buildDraft } from '../../../../tests/support/factories/draft';
import { buildInspection } from '../../../../tests/support/factories/inspection';

const STORAGE_KEY = 'lotmark/drafts/agent-1/job-1/1';
const TRUNCATED_VALUE = '{"inspection":{"photos":[{"key":"jobs/job-1/photo-1.jpg"';

function setUpStorage(valuesByKey = {}) {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(valuesByKey)) storage.valuesByKey.set(key, value);
  return { storage, draftStorage: createDraftStorage(storage, 'agent-1') };
}

describe('createDraftStorage', () => {
  // Released phones hold values like this fixture, so it must never be edited to make the test pass.
  it('opens a stored draft of schema version 1 with every field', async () => {
    const { savedAt: _savedAt, ...expectedDraft } = storedDraftV1;
    const { draftStorage } = setUpStorage({
      'lotmark/drafts/agent-1/job-1/2': JSON.stringify(storedDraftV1),
    });

    expect(await draftStorage.readDrafts()).toEqual({ drafts: [expectedDraft], unreadableDrafts: [] });
  });

  it('does not read the drafts of a user whose id starts with the same characters', async () => {
    const { storage, draftStorage } = setUpStorage();
    await createDraftStorage(storage, 'agent-10').writeDraft(buildDraft());

    expect(await draftStorage.readDrafts()).toEqual({ drafts: [], unreadableDrafts: [] });
  });

  it.each([
    ['truncated', TRUNCATED_VALUE],
    ['of a later schema version', JSON.stringify(buildDraft({ schemaVersion: 2 }))],
  ])('lists a value that is %s as unreadable and opens the other drafts', async (_description, value) => {
    const { draftStorage } = setUpStorage({ [STORAGE_KEY]: value });
    const otherDraft = buildDraft({ jobId: 'job-2' });
    await draftStorage.writeDraft(otherDraft);

    expect(await draftStorage.readDrafts()).toMatchObject({
      drafts: [otherDraft],
      unreadableDrafts: [{ draftId: 'job-1/1' }],
    });
  });

  it('keeps an unreadable value when a new draft takes its key', async () => {
    const { storage, draftStorage } = setUpStorage({ [STORAGE_KEY]: TRUNCATED_VALUE });
    await draftStorage.readDrafts();

    await draftStorage.writeDraft(buildDraft());

    expect([...storage.valuesByKey.values()]).toContain(TRUNCATED_VALUE);
  });

  it('keeps the previous value instead of one that Android could not read back', async () => {
    const { draftStorage } = setUpStorage();
    const draft = buildDraft();
    await draftStorage.writeDraft(draft);
    const oversizedDraft = buildDraft({ inspection: buildInspection({ plate: '車'.repeat(700_000) }) });

    await expect(draftStorage.writeDraft(oversizedDraft)).rejects.toThrow('the limit is 660000');

    expect(await draftStorage.readDrafts()).toMatchObject({ drafts: [draft] });
  });
});
