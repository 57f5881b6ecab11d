import { captureFormStates } from './support/form-states';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';
import { TEST_LOGINS } from '../../dev/test-logins';

test.beforeAll(() => seedEmulators());

test.beforeEach(async ({ app }) => {
  await app.signIn('organizer');
  await app.openTab('Users');
  await app.expectText('Sale agents');
});

test('list', async ({ app, captureScreen }) => {
  await captureScreen('users-list', { includeSmall: true });

  await app.tapButton('Add branch');
  await app.expectText('Save branch');
  await captureScreen('users-add-branch');
});

test('no search result', async ({ app, captureScreen }) => {
  await app.fillFields({ 'Name or e-mail': 'Zacharias' });
  await app.expectText('No matching users');
  await captureScreen('users-no-search-result');
});

test('add', async ({ app, captureScreen }) => {
  await app.tapButton('Add user');

  await captureFormStates(
    { app, captureScreen },
    {
      screenName: 'users-add',
      submitLabel: 'Save user',
      callableName: 'addUser',
      fillForm: async () => {
        await app.fillFields({ 'E-mail': 'robin.visser@example.com', Name: 'Robin Visser' });
        await app.openPicker('Branch');
        await app.selectRadio('North');
      },
    },
  );
});

test('duplicate address', async ({ app, captureScreen }) => {
  await app.tapButton('Add user');
  await app.fillFields({ 'E-mail': TEST_LOGINS.customer.email });
  await app.selectRadio('Customer');

  await app.tapButton('Save user');
  await app.expectText('This e-mail address is already registered');
  await captureScreen('users-duplicate-address');
});

test('active user', async ({ app, captureScreen }) => {
  await app.tapRow(TEST_LOGINS.saleAgent.name);
  await app.expectText('Edit user');
  await captureScreen('users-edit', { includeSmall: true });

  await app.tapButton('Deactivate');
  await app.expectText(/to reassign$/);
  await captureScreen('users-deactivate-confirmation', { includeSmall: true });
});

test('deactivated user', async ({ app, captureScreen }) => {
  await app.tapRow('Dan Petrov');
  await app.expectText('Reactivate');
  await captureScreen('users-edit-deactivated');
});

test('own account', async ({ app, captureScreen }) => {
  await app.tapRow(TEST_LOGINS.organizer.name);
  await app.expectText('Your account');
  await captureScreen('users-own-account');
});
