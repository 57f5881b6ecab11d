import { CHECKLIST_GROUPS, REQUIRED_PHOTO_SLOTS } from '@lotmark/domain';

import { uploadInspection } from '../../emulator/photos';
import { storeDraft } from '../stored-draft';
import { launchIntoJob, openJob } from './jobs';
import { createJobInStatus } from '../../emulator/jobs';
import { VALID_VIN } from '../../factories/inspection';
import { fillField, fillFields, pressControl } from '../controls';

/** Signs in as the agent, opens the editor of a newly assigned job, and returns that job. */
export async function launchIntoEditor(phone, team, networkState = 'online') {
  const job = await createJobInStatus(team, 'assigned');
  await launchIntoJob(phone, team.saleAgent, job);
  await phone.network.setState(networkState);
  await pressControl('Start inspection');
  return job;
}

/** Like `launchIntoEditor`, with a stored draft. By default it is complete and its photos are in the bucket. */
export async function launchIntoDraft(
  phone,
  team,
  createInspection = (job) => uploadInspection(team.saleAgent, job),
) {
  const job = await createJobInStatus(team, 'inspecting');
  await storeDraft(phone, job, await createInspection(job));
  await launchIntoJob(phone, team.saleAgent, job);
  await pressControl('Continue inspection');
  return job;
}

export async function continueInspection(job) {
  await openJob(job);
  await pressControl('Continue inspection');
}

export function openSection(label) {
  return pressControl(label, 'tab');
}

export async function markChecklistOk() {
  for (let index = 0; index < CHECKLIST_GROUPS.length; index += 1) await pressControl('Mark the rest OK');
}

/** Takes the first `photoCount` required photos. The camera closes by itself after the last slot. */
export async function takeRequiredPhotos(photoCount = REQUIRED_PHOTO_SLOTS.length) {
  await pressControl('Take all 6 photos');
  for (let index = 0; index < REQUIRED_PHOTO_SLOTS.length; index += 1) {
    await pressControl(index < photoCount ? 'Take photo' : 'Skip');
  }
}

/** Fills in a car with no defects, and ends on the Grade section. */
export async function fillInspection({ vin = VALID_VIN, photoCount } = {}) {
  await fillFields({ VIN: vin, Odometer: '48210' });
  await openSection('Checklist');
  await markChecklistOk();
  await openSection('Photos');
  await takeRequiredPhotos(photoCount);
  await openSection('Grade');
  await pressControl('Grade B, Good', 'radio');
}

export async function submitInspection() {
  await openSection('Grade');
  await pressControl('Submit inspection');
}

/** Opens the defect form for a dent in the bonnet, with no severity and no photo yet. */
export async function beginDefect(description) {
  await openSection('Defects');
  await pressControl('Bonnet');
  await pressControl('Dent', 'radio');
  await fillField('Description', description);
}

/** Leaves the camera open. */
export async function takeDefectPhoto() {
  await pressControl('Take a photo of the defect');
  await pressControl('Take photo');
}

export async function returnToJobs() {
  await pressControl('Back');
  await pressControl('Back');
}
