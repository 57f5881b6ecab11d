import { getJobTitle } from '@lotmark/domain';
import { initializeApp } from 'firebase-admin/app';

import { PROJECT_ID } from '../../../dev/emulator-settings';
import { setEmulatorEnvironment } from '../../../dev/seed/emulator-environment';
import { resetEmulators } from '../../../dev/seed/reset-emulators';
import { seedCompany } from '../../../dev/seed/seed-company';
import { listDocuments, updateDocument } from '../../support/emulator/documents';

/** The seed's branches and people, without its jobs. */
export async function resetWithCompany() {
  setEmulatorEnvironment();
  initializeApp({ projectId: PROJECT_ID });
  await resetEmulators();
  return seedCompany(new Date());
}

export async function findJob(title: string) {
  const jobs = await listDocuments('jobs');
  return jobs.find((job) => getJobTitle(job) === title);
}

export async function updateJob(title: string, changes: object) {
  const job = await findJob(title);
  await updateDocument(`jobs/${job.id}`, { ...changes, version: job.version + 1 });
}

/** Simulates a concurrent change by another user. */
export function incrementJobVersion(title: string) {
  return updateJob(title, {});
}

export async function deactivateUsers(roles: string[]) {
  for (const user of await listDocuments('users')) {
    if (roles.includes(user.role)) await updateDocument(`users/${user.id}`, { active: false });
  }
}
