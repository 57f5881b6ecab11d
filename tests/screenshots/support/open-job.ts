import type { Role } from '@lotmark/domain';
import { expect } from '@playwright/test';

import { findJob } from './sample-data';
import type { AppPage } from '../../support/browser/app-page';

/** Opens a job as a tap on its push notification does, because the list renders only the cards in view. */
export async function tapJobPush(app: AppPage, title: string) {
  const job = await findJob(title);
  await app.page.evaluate((jobId) => window.lotmarkFakes.pushService.emitTap({ jobId }), job.id);
}

export async function openJobAs(app: AppPage, role: Role, title: string) {
  await app.signIn(role);
  await tapJobPush(app, title);
  await app.expectText('Request created');
}

export async function startInspection(app: AppPage) {
  await openJobAs(app, 'saleAgent', 'Mazda 6');
  await app.tapButton('Start inspection');
  await app.expectText('Next: Checklist');
}

/** Signs the agent in and waits for the covers in view, which cannot load once the device is offline. */
export async function openAgentJobList(app: AppPage) {
  await app.signIn('saleAgent');
  for (const title of [/Škoda Superb/, /Volkswagen Passat/]) {
    await expect(app.getButton(title).locator('img')).toHaveJSProperty('complete', true);
  }
}
