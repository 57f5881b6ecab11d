import { captureFormStates } from './support/form-states';
import { openJobAs } from './support/open-job';
import { updateJob } from './support/sample-data';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';

test.beforeAll(() => seedEmulators());

test.describe('Decision', () => {
  test.beforeEach(async ({ app }) => {
    await openJobAs(app, 'purchaseManager', 'Mercedes-Benz C 200');
    await app.tapButton('Decide');
  });

  test('approve', async ({ app, captureScreen }) => {
    await captureFormStates(
      { app, captureScreen },
      {
        screenName: 'decision-approve',
        submitLabel: 'Approve purchase',
        callableName: 'decide',
        jobTitle: 'Mercedes-Benz C 200',
        fillForm: () => app.fillFields({ 'Maximum price': '21000' }),
      },
    );
  });

  test('above budget', async ({ app, captureScreen }) => {
    await app.fillFields({ 'Maximum price': '23500' });
    await app.expectText(/above the budget$/);
    await captureScreen('decision-above-budget');
  });

  test('reject', async ({ app, captureScreen }) => {
    await app.selectRadio('Reject');
    await app.fillFields({ Reason: 'The door repair takes it over the budget.' });
    await captureScreen('decision-reject');
  });
});

test.describe('Purchase result', () => {
  test.beforeEach(async ({ app }) => {
    await openJobAs(app, 'buyingManager', 'Audi A4');
    await app.tapButton('Record purchase');
  });

  test('won', async ({ app, captureScreen }) => {
    await captureFormStates(
      { app, captureScreen },
      {
        screenName: 'purchase-result-won',
        submitLabel: 'Save purchase',
        callableName: 'recordPurchase',
        jobTitle: 'Audi A4',
        fillForm: () => app.fillFields({ 'Final price': '16800' }),
      },
    );
  });

  test('lost', async ({ app, captureScreen }) => {
    await app.selectRadio('Lost');
    await app.fillFields({ Note: 'Outbid. It sold for €18,400.' });
    await captureScreen('purchase-result-lost');
  });

  test('overrun confirmation', async ({ app, captureScreen }) => {
    await app.fillFields({ 'Final price': '17700' });
    await app.tapButton('Save purchase');
    await app.expectText('€500 over the maximum');
    await captureScreen('purchase-result-overrun-confirmation', { includeSmall: true });
  });
});

test('Purchase result at a dealer', async ({ app, captureScreen }) => {
  await updateJob('Volvo S60', { sourceType: 'dealer', sourceName: 'Harbour Motors' });
  await openJobAs(app, 'buyingManager', 'Volvo S60');

  await app.tapButton('Record purchase');
  await app.fillFields({ 'Final price': '18100' });
  await app.expectText('Bought');
  await captureScreen('purchase-result-bought');
});

test.describe('Payment', () => {
  test.beforeEach(async ({ app }) => {
    await openJobAs(app, 'accountManager', 'Jaguar XE');
    await app.tapButton('Record payment');
  });

  test('equal amount', async ({ app, captureScreen }) => {
    await captureFormStates(
      { app, captureScreen },
      {
        screenName: 'payment',
        submitLabel: 'Save and close job',
        callableName: 'recordPayment',
        jobTitle: 'Jaguar XE',
        fillForm: () => app.fillFields({ Reference: 'INV-20533' }),
      },
    );
  });

  test('different amount', async ({ app, captureScreen }) => {
    await app.fillFields({ Amount: '12850', Reference: 'INV-20533' });
    await app.expectText(/than the final price$/);
    await captureScreen('payment-different-amount');
  });
});
