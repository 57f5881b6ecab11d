import { captureFormStates } from './support/form-states';
import { openJobAs } from './support/open-job';
import { deactivateUsers } from './support/sample-data';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';

test.beforeEach(() => seedEmulators());

test('people to pick', async ({ app, captureScreen }) => {
  await openJobAs(app, 'organizer', 'Lexus IS 300h');
  await app.tapButton('Assign');

  await captureFormStates(
    { app, captureScreen },
    {
      screenName: 'assign',
      submitLabel: 'Assign and notify',
      callableName: 'assignJob',
      jobTitle: 'Lexus IS 300h',
      fillForm: async () => {
        await app.selectRadio('Sam Rivera');
        await app.selectRadio('Leo Marsh');
      },
    },
  );
});

test('nobody to pick', async ({ app, captureScreen }) => {
  await deactivateUsers(['saleAgent', 'localManager']);
  await openJobAs(app, 'organizer', 'Lexus IS 300h');

  await app.tapButton('Assign');
  await app.expectText('There is no active sale agent');
  await captureScreen('assign-nobody-to-pick');
});

test('reassign', async ({ app, captureScreen }) => {
  await openJobAs(app, 'organizer', 'Mazda 6');

  await app.tapButton('Reassign');
  await app.selectRadio('Tess Novak');
  await app.expectText('Sam Rivera loses this job');
  await captureScreen('assign-reassign');
});
