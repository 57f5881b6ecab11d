import { CHECKLIST_ITEM_KEYS, inspectionSchema, listMediaKeys } from '@lotmark/domain';

import { DEV_SETTINGS } from '../../dev/functions/dev-settings';
import { uploadMedia } from '../../dev/seed/upload-media';
import { expectRefusal } from '../support/emulator/call-outcomes';
import { readDocument } from '../support/emulator/documents';
import { performAction, postComment } from '../support/emulator/job-actions';
import { createJobInStatus } from '../support/emulator/jobs';
import { downloadKey, PHOTO_BYTES, uploadKey } from '../support/emulator/photos';
import { resetWithTeam } from '../support/emulator/team';
import { buildDefect, buildInspection, buildPhoto } from '../support/factories/inspection';

/** Three UTF-8 bytes, the most that one UTF-16 code unit takes in a Firestore document. */
const WIDE_CHARACTER = '傷';

let team;
let job;

beforeAll(async () => {
  team = await resetWithTeam();
});

beforeEach(async () => {
  job = await createJobInStatus(team, 'inspecting');
});

function buildLargeInspection({
  defectCount = 100,
  photoCount = 200,
  textLength = 1_000,
  plateLength = 120,
} = {}) {
  const text = WIDE_CHARACTER.repeat(textLength);
  const inspection = buildInspection({
    jobId: job.id,
    plate: WIDE_CHARACTER.repeat(plateLength),
    checklist: Object.fromEntries(CHECKLIST_ITEM_KEYS.map((itemKey) => [itemKey, 'fail'])),
    checklistNotes: Object.fromEntries(CHECKLIST_ITEM_KEYS.map((itemKey) => [itemKey, text])),
    defects: Array.from({ length: defectCount }, () =>
      buildDefect({ jobId: job.id, description: text, checklistItemKeys: CHECKLIST_ITEM_KEYS }),
    ),
  });
  while (inspection.photos.length < photoCount) inspection.photos.push(buildPhoto({ jobId: job.id }));
  return inspection;
}

/** The in-memory bucket checks no signature, which saves 400 calls of createUploadUrl. */
async function storePhotos(photos) {
  const { endpoint, bucketName } = DEV_SETTINGS.media;
  for (const key of photos.flatMap((photo) => listMediaKeys(photo.key))) {
    await uploadMedia({ uploadUrl: `${endpoint}/${bucketName}/${key}`, headers: {} }, PHOTO_BYTES);
  }
}

describe('at the limit', () => {
  it('an inspection with 100 defects, 200 photos and the longest texts is stored whole', async () => {
    const inspection = buildLargeInspection();
    const { defects, photos, checklistNotes } = inspection;
    await storePhotos(photos);

    await performAction(team, job, 'submitInspection', { inspection });

    const storedInspection = inspectionSchema.parse(await readDocument(`jobs/${job.id}/inspections/1`));
    expect(storedInspection).toMatchObject({ defects, photos, checklistNotes });
  });

  it('a request with the longest texts and the largest amount is stored whole', async () => {
    const fields = { make: 'x'.repeat(120), notes: 'x'.repeat(1_000), budgetCents: 1_000_000_000_000 };

    expect(await createJobInStatus(team, 'requested', fields)).toMatchObject(fields);
  });

  it('a comment of 2,000 characters is stored whole', async () => {
    const comment = await postComment(team.customer, job, 'x'.repeat(2_000));

    expect(comment.text).toHaveLength(2_000);
  });

  it('a photo of 5 MB is stored whole', async () => {
    const { key } = buildPhoto({ jobId: job.id });

    await uploadKey(team.saleAgent, key, new Uint8Array(5_000_000));

    expect(await downloadKey(team.saleAgent, key)).toHaveLength(5_000_000);
  });
});

describe('one past the limit, the refusal names the limit', () => {
  it.each([
    [{ defectCount: 101 }, '"code":"tooManyDefects","limit":100'],
    [{ photoCount: 201 }, '"code":"tooManyPhotos","limit":200'],
    [{ textLength: 1_001 }, '"code":"noteTooLong","itemKey":"paint","limit":1000'],
    [{ plateLength: 121 }, '"code":"plateTooLong","limit":120'],
  ])('for an inspection with %j', async (sizes, expectedText) => {
    const call = performAction(team, job, 'submitInspection', { inspection: buildLargeInspection(sizes) });

    const error = await expectRefusal(call, 'invalidInspection');
    expect(error.message).toContain(expectedText);
  });

  it.each([
    ['make', 'x'.repeat(121), 'at most 120 characters'],
    ['notes', 'x'.repeat(1_001), 'at most 1,000 characters'],
    ['budgetCents', 1_000_000_000_001, '10,000,000,000'],
  ])("for a request's %s", async (fieldName, value, expectedText) => {
    const call = createJobInStatus(team, 'requested', { [fieldName]: value });

    const error = await expectRefusal(call, 'invalidRequest');
    expect(error.message).toContain(expectedText);
  });

  it('for a comment', async () => {
    const error = await expectRefusal(postComment(team.customer, job, 'x'.repeat(2_001)), 'invalidRequest');

    expect(error.message).toContain('at most 2,000 characters');
  });

  it('for a photo', async () => {
    const { key } = buildPhoto({ jobId: job.id });

    const error = await expectRefusal(
      uploadKey(team.saleAgent, key, new Uint8Array(5_000_001)),
      'invalidRequest',
    );

    expect(error.message).toContain('at most 5 MB');
  });
});
