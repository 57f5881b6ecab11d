import { expect } from '@playwright/test';

import { incrementJobVersion } from './sample-data';
import type { ScreenshotFixtures } from './screenshot-fixture';
import { stallRequests } from './stalled-requests';

interface FormDescription {
  screenName: string;
  submitLabel: string;
  callableName: string;
  fillForm: () => Promise<void>;
  /** The job that the form changes. A form without one has no conflict state. */
  jobTitle?: string;
}

/** Takes an open, untouched form through the states that every form has. */
export async function captureFormStates(
  { app, captureScreen }: ScreenshotFixtures,
  { screenName, submitLabel, callableName, fillForm, jobTitle }: FormDescription,
) {
  await expect(app.getButton(submitLabel)).toBeVisible();
  await captureScreen(`${screenName}-untouched`);

  await app.tapButton(submitLabel);
  await app.expectText(/^(Still needed|Please check)/);
  await captureScreen(`${screenName}-invalid`);

  await fillForm();
  await captureScreen(`${screenName}-filled`, { includeSmall: true });

  await app.tapButton('Close');
  await app.expectText('Discard what you entered?');
  await captureScreen(`${screenName}-discard`);
  await app.tapButton('Keep editing');

  await app.setOffline(true);
  await app.tapButton(submitLabel);
  await app.expectText("You're offline");
  await captureScreen(`${screenName}-offline`);
  await app.setOffline(false);

  const resumeRequests = await stallRequests(app.page, `**/${callableName}`);
  await app.tapButton(submitLabel);
  await expect(app.getButton(submitLabel)).toBeDisabled();
  await captureScreen(`${screenName}-saving`);
  if (!jobTitle) return;

  await incrementJobVersion(jobTitle);
  resumeRequests();
  await app.expectText('Updated by someone else');
  await captureScreen(`${screenName}-conflict`);
}
