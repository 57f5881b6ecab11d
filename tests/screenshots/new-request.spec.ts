import { captureFormStates } from './support/form-states';
import { openJobAs } from './support/open-job';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';
import { JobFormPage } from '../support/browser/job-form-page';

test.beforeAll(() => seedEmulators());

test('request of a customer', async ({ app, captureScreen }) => {
  await app.signIn('customer');
  await app.tapButton('New request');

  await captureFormStates(
    { app, captureScreen },
    {
      screenName: 'new-request-customer',
      submitLabel: 'Send request',
      callableName: 'createJob',
      fillForm: () => new JobFormPage(app).fillVehicleRequest(),
    },
  );
});

test('request of an organizer', async ({ app, captureScreen }) => {
  await app.signIn('organizer');
  await app.tapButton('New request');
  await app.expectText('Create job');
  await captureScreen('new-request-organizer-untouched', { includeSmall: true });

  await app.tapButton('Create job');
  await app.expectText(/^(Still needed|Please check)/);
  await captureScreen('new-request-organizer-invalid');
});

for (const [label, subject] of [
  ['Customer', 'customer'],
  ['Branch', 'branch'],
]) {
  test(`${subject} picker`, async ({ app, captureScreen }) => {
    await app.signIn('organizer');
    await app.tapButton('New request');

    await app.openPicker(label);
    await app.page.getByRole('dialog').getByRole('radio').first().waitFor();
    await captureScreen(`new-request-pick-${subject}`);

    await app.tapButton(`Add ${subject}`);
    await app.expectText(`Save ${subject}`);
    await captureScreen(`new-request-add-${subject}`);
  });
}

test('schedule', async ({ app, captureScreen }) => {
  await openJobAs(app, 'organizer', 'Tesla Model 3');
  await app.tapButton('Schedule');

  await captureFormStates(
    { app, captureScreen },
    {
      screenName: 'schedule',
      submitLabel: 'Schedule job',
      callableName: 'scheduleJob',
      jobTitle: 'Tesla Model 3',
      fillForm: async () => {
        await new JobFormPage(app).fillSchedule();
        await app.openPicker('Branch');
        await app.selectRadio('North');
      },
    },
  );
});
