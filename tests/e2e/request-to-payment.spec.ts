import { THUMBNAIL_LONG_SIDE_PX, type Role } from '@lotmark/domain';
import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/test-logins';
import { test } from '../support/browser/app-fixture';
import { AppPage } from '../support/browser/app-page';
import { collectConsoleErrors } from '../support/browser/console-errors';
import { EditorPage, UPLOAD_TIMEOUT_MS } from '../support/browser/editor-page';
import { JobFormPage } from '../support/browser/job-form-page';
import { resetWithTeam } from '../support/emulator/team';

const RETURN_REASON = 'The catalogue lists a scratch on the rear bumper.';

test('seven roles take a car from request to payment while the customer follows', async ({
  page,
  openDevice,
}) => {
  test.slow();
  await resetWithTeam();
  const customer = new AppPage(page);
  const consoleErrors = [];
  await collectConsoleErrors(page, consoleErrors);

  const staff = new AppPage(await openDevice());
  await collectConsoleErrors(staff.page, consoleErrors);

  /** Signs `role` in on the staff's device, opens the job, runs `performAction` and signs out. */
  async function runStepAs(role: Role, title: string, performAction: () => Promise<void>) {
    await test.step(`${role} ${title}`, async () => {
      await staff.signIn(role);
      await staff.openJob('Mazda 6');
      await performAction();
      await staff.expectText('Timeline');
      await staff.tapButton('Back');
      await staff.signOut();
    });
  }

  await test.step('customer requests a car', async () => {
    await customer.signIn('customer');
    await customer.tapButton('New request');
    await new JobFormPage(customer).fillVehicleRequest();
    await customer.tapButton('Send request');
    await customer.expectText('Request created');
  });

  await runStepAs('organizer', 'schedules and assigns the job', async () => {
    await staff.tapButton('Schedule');
    await new JobFormPage(staff).fillSchedule();
    await staff.tapButton('Schedule job');
    await customer.expectText('Inspection scheduled');
    await staff.tapButton('Assign');
    await staff.selectRadio(TEST_LOGINS.saleAgent.name);
    await staff.selectRadio(TEST_LOGINS.localManager.name);
    await staff.tapButton('Assign and notify');
    await customer.expectText('Assigned');
  });

  await runStepAs('saleAgent', 'inspects the car', async () => {
    await staff.tapButton('Start inspection');
    await customer.expectText('Inspecting');
    await new EditorPage(staff).completeInspection();
    await staff.tapButton('Submit inspection');
    await expect(staff.getText('Submitted')).toBeVisible({ timeout: UPLOAD_TIMEOUT_MS });
    await customer.expectText('Submitted');
  });

  await runStepAs('localManager', 'returns the inspection', async () => {
    await staff.tapButton('Review');
    await staff.tapButton('Return');
    await staff.fillFields({ Reason: RETURN_REASON });
    await staff.tapButton('Return to the agent');
    await customer.expectText('Returned for revision 2');
  });

  await runStepAs('saleAgent', 'adds the defect and resubmits', async () => {
    await staff.tapButton('Revise inspection');
    await staff.openTab('Defects');
    await staff.expectText(RETURN_REASON);
    await staff.tapButton('Add');
    await staff.fillFields({ Description: 'Loading scratch on the top edge' });
    await new EditorPage(staff).fillDefect({
      location: 'Rear bumper',
      type: 'Scratch',
      severity: 'Minor',
      repairCost: '90',
    });
    await staff.tapButton('Save defect');
    await staff.openTab('Grade');
    await staff.tapButton('Submit inspection');
    await expect(staff.getText('Submitted')).toBeVisible({ timeout: UPLOAD_TIMEOUT_MS });
    await customer.expectText('Submitted');
  });

  await runStepAs('localManager', 'accepts revision 2', async () => {
    await staff.tapButton('Review');
    await staff.expectText('Why revision 1 was returned');
    await staff.tapButton('Accept');
    await customer.expectText('Reviewed');
  });

  await runStepAs('purchaseManager', 'approves with a maximum', async () => {
    await staff.tapButton('Decide');
    await staff.fillFields({ 'Maximum price': '12000' });
    await staff.tapButton('Approve purchase');
    await customer.expectText('Approved up to €12,000');
  });

  await runStepAs('buyingManager', 'buys above the maximum', async () => {
    await staff.tapButton('Record purchase');
    await staff.fillFields({ 'Final price': '12500' });
    await staff.tapButton('Save purchase');
    await staff.tapButton('Record €12,500');
    await customer.expectText('€500 over the maximum');
  });

  await runStepAs('accountManager', 'records the payment', async () => {
    await staff.tapButton('Record payment');
    await staff.fillFields({ Reference: 'INV-1001' });
    await staff.tapButton('Save and close job');
    await customer.expectText('Closed');
  });

  await test.step('customer reads the report with its photos', async () => {
    await customer.tapRow('Inspection report');
    await customer.expectText('Loading scratch on the top edge');
    const photoButtons = customer.getButton(/ photo$/);
    await expect(photoButtons).toHaveCount(7);
    for (const photoButton of await photoButtons.all()) {
      await photoButton.scrollIntoViewIfNeeded();
      await expect(photoButton.locator('img')).toHaveJSProperty('naturalWidth', THUMBNAIL_LONG_SIDE_PX);
    }
  });

  expect(consoleErrors).toEqual([]);
});
