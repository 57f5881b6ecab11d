import { MAX_AMOUNT_CENTS } from '@lotmark/domain';

import { openJobAs } from './support/open-job';
import { saveReportPdf } from './support/report-pdf';
import { test } from './support/screenshot-fixture';
import { CAR_WITH_30_DEFECTS, LONG_JOB_TITLE, LONG_NOTE, resetWithStressJob } from './support/stress-data';
import { listStepsToApproved, listStepsToSubmitted } from '../../dev/seed/data/common-steps';

/** The longest formatted amount, because it has cents. */
const LONGEST_AMOUNT_CENTS = MAX_AMOUNT_CENTS - 1;

test('long names', async ({ app, captureScreen }) => {
  await resetWithStressJob([
    ...listStepsToApproved(CAR_WITH_30_DEFECTS, LONGEST_AMOUNT_CENTS),
    { action: 'purchase', amountCents: MAX_AMOUNT_CENTS },
    { action: 'comment', author: 'customer', text: LONG_NOTE },
  ]);

  await app.signIn('saleAgent');
  await app.expectText(LONG_JOB_TITLE);
  await captureScreen('jobs-stress', { includeSmall: true });

  await app.openTab('Updates');
  await app.expectText('New comment');
  await captureScreen('updates-stress', { includeSmall: true });

  await app.openTab('Profile');
  await captureScreen('profile-stress');

  await app.openTab('Jobs');
  await app.openJob(LONG_JOB_TITLE);
  await captureScreen('job-detail-stress', { includeSmall: true });

  for (const heading of ['Timeline', 'Request', 'People']) {
    await app.scrollToHeading(heading);
    await captureScreen(`job-detail-stress-${heading.toLowerCase()}`);
  }

  await app.openTab('Comments');
  await app.expectText(LONG_NOTE);
  await captureScreen('comments-stress');
});

test('largest amounts', async ({ app, captureScreen }) => {
  await resetWithStressJob(listStepsToApproved(CAR_WITH_30_DEFECTS, LONGEST_AMOUNT_CENTS));
  await openJobAs(app, 'buyingManager', LONG_JOB_TITLE);

  await app.tapButton('Record purchase');
  await app.fillFields({ 'Final price': '10,000,000,000.00' });
  await captureScreen('purchase-result-stress', { includeSmall: true });

  await app.tapButton('Save purchase');
  await app.expectText(/over the maximum$/);
  await captureScreen('purchase-result-stress-overrun', { includeSmall: true });
});

test('report with 30 defects', async ({ app, captureScreen }) => {
  await resetWithStressJob(listStepsToSubmitted(CAR_WITH_30_DEFECTS));
  await openJobAs(app, 'customer', LONG_JOB_TITLE);

  await app.tapRow('Inspection report');
  await app.expectText('Apparent defects');
  await captureScreen('report-30-defects', { includeSmall: true });

  await app.scrollToHeading('Apparent defects');
  await captureScreen('report-30-defects-list');
  await saveReportPdf(app, 'report-30-defects');
});

test('editor with 30 defects', async ({ app, captureScreen }) => {
  await resetWithStressJob([
    ...listStepsToSubmitted(CAR_WITH_30_DEFECTS),
    { action: 'return', reason: LONG_NOTE },
  ]);
  await openJobAs(app, 'saleAgent', LONG_JOB_TITLE);

  await app.tapButton('Revise inspection');
  await app.openTab('Defects');
  await captureScreen('editor-30-defects', { includeSmall: true });
});
