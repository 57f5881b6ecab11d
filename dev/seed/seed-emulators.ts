import type { Job, User } from '@lotmark/domain';
import { getNotificationsCollection } from '@lotmark/functions/src/database/collections';
import { subDays } from 'date-fns/subDays';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { FINAL_JOBS } from './data/final-jobs';
import { INSPECTION_JOBS } from './data/inspection-jobs';
import { PURCHASE_JOBS } from './data/purchase-jobs';
import { setEmulatorEnvironment } from './emulator-environment';
import { resetEmulators } from './reset-emulators';
import { seedCompany } from './seed-company';
import { seedJob } from './seed-job';
import { PROJECT_ID } from '../emulator-settings';

const COMPANY_AGE_DAYS = 60;
const UNREAD_NOTIFICATION_COUNT = 3;

/** Replaces the contents of the emulators and the media server with a sample company, dated back from `now`. */
export async function seedEmulators(now = new Date()): Promise<Job[]> {
  setEmulatorEnvironment();
  initializeApp({ projectId: PROJECT_ID });
  await resetEmulators();

  const company = await seedCompany(subDays(now, COMPANY_AGE_DAYS));
  const samples = [...INSPECTION_JOBS, ...PURCHASE_JOBS, ...FINAL_JOBS];
  const jobs = await Promise.all(samples.map((sample) => seedJob(company, sample, now)));
  await Promise.all(Object.values(company.users).map(markOlderNotificationsRead));
  return jobs;
}

async function markOlderNotificationsRead(user: User): Promise<void> {
  const query = getNotificationsCollection(user.id)
    .orderBy('createdAt', 'desc')
    .offset(UNREAD_NOTIFICATION_COUNT);
  const batch = getFirestore().batch();
  for (const snapshot of (await query.get()).docs) {
    batch.update(snapshot.ref, { readAt: snapshot.data().createdAt });
  }
  await batch.commit();
}
