import { openJobAs, tapJobPush } from './support/open-job';
import { updateJob } from './support/sample-data';
import { test } from './support/screenshot-fixture';
import { seedEmulators } from '../../dev/seed/seed-emulators';

/** Each job is opened by the role whose turn it is, or by one that follows it. */
const JOB_TITLES_BY_ROLE = {
  organizer: { requested: 'Tesla Model 3', scheduled: 'Lexus IS 300h', cancelled: 'Alfa Romeo Giulia' },
  saleAgent: { assigned: 'Mazda 6', returned: 'BMW 320d' },
  localManager: { submitted: 'Volkswagen Passat' },
  purchaseManager: { reviewed: 'Mercedes-Benz C 200', rejected: 'Ford Mondeo' },
  buyingManager: { approved: 'Audi A4', lost: 'Honda Accord' },
  customer: { closed: 'Toyota Camry' },
};

test.beforeAll(() => seedEmulators());

for (const [role, titlesByState] of Object.entries(JOB_TITLES_BY_ROLE)) {
  test(Object.keys(titlesByState).join(', '), async ({ app, captureScreen }) => {
    await app.signIn(role);

    for (const [state, title] of Object.entries(titlesByState)) {
      await tapJobPush(app, title);
      await app.expectText('Request created');
      await captureScreen(`job-detail-${state}`, { includeSmall: true });
      await app.tapButton('Back');
    }
  });
}

test('inspecting', async ({ app, captureScreen }) => {
  await openJobAs(app, 'saleAgent', 'Toyota Corolla');

  await app.tapButton('Start inspection');
  await app.expectText('Next: Checklist');
  await app.tapButton('Back');
  await app.expectText('Inspecting');
  await captureScreen('job-detail-inspecting');
});

test('purchased', async ({ app, captureScreen }) => {
  await openJobAs(app, 'buyingManager', 'Volvo S60');

  await app.tapButton('Record purchase');
  await app.fillFields({ 'Final price': '18100' });
  await app.tapButton('Save purchase');
  await app.expectText('Purchased');
  await captureScreen('job-detail-purchased');
});

test('overrun', async ({ app, captureScreen }) => {
  await openJobAs(app, 'accountManager', 'Jaguar XE');
  await captureScreen('job-detail-overrun', { includeSmall: true });

  await app.scrollToHeading('Request');
  await captureScreen('job-detail-request-and-people');

  await app.scrollToHeading('Timeline');
  await captureScreen('job-detail-timeline', { includeSmall: true });
});

test('no longer available', async ({ app, captureScreen }) => {
  await openJobAs(app, 'saleAgent', 'Peugeot 508');

  await updateJob('Peugeot 508', { agentId: 'another-agent' });
  await app.expectText('This job is no longer available');
  await captureScreen('job-detail-no-longer-available');
});

test('cancel sheet', async ({ app, captureScreen }) => {
  await openJobAs(app, 'organizer', 'Mazda 6');

  await app.tapButton('Cancel job');
  await app.expectText('Cancel this job?');
  await captureScreen('job-detail-cancel-sheet', { includeSmall: true });

  await app.tapButton('Cancel the job');
  await captureScreen('job-detail-cancel-sheet-invalid');
});
