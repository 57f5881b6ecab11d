import { FORD_MONDEO, HONDA_ACCORD, TOYOTA_CAMRY } from './cars';
import { listStepsToApproved, listStepsToReviewed, STEPS_TO_ASSIGNED } from './common-steps';
import { HARBOUR_MOTORS, RIVERSIDE_AUCTIONS } from './sources';
import type { SampleJob } from '../sample-job';

/** Closed, Rejected, Lost and Cancelled. */
export const FINAL_JOBS: SampleJob[] = [
  {
    customer: 'customer',
    request: { make: 'Toyota', model: 'Camry', yearFrom: 2019, yearTo: 2021, budgetCents: 2_100_000 },
    source: HARBOUR_MOTORS,
    lotOrStock: '8612',
    due: { dayOffset: -8, hour: 10 },
    steps: [
      ...listStepsToApproved(TOYOTA_CAMRY, 2_050_000),
      { action: 'purchase', amountCents: 1_990_000 },
      { action: 'pay', amountCents: 1_990_000, paymentRef: 'INV-20418' },
      {
        action: 'comment',
        author: 'customer',
        text: 'Collected it today, exactly as described. Thank you all!',
      },
    ],
  },
  {
    customer: 'thirdCustomer',
    request: { make: 'Ford', model: 'Mondeo', yearFrom: 2017, yearTo: 2019, budgetCents: 900_000 },
    source: RIVERSIDE_AUCTIONS,
    lotOrStock: '31',
    due: { dayOffset: -4, hour: 13 },
    steps: [
      ...listStepsToReviewed(FORD_MONDEO),
      { action: 'reject', reason: 'The sill is rusted through, and the repairs would exceed the budget.' },
    ],
  },
  {
    customer: 'secondCustomer',
    request: { make: 'Honda', model: 'Accord', yearFrom: 2018, yearTo: 2020, budgetCents: 1_650_000 },
    source: RIVERSIDE_AUCTIONS,
    lotOrStock: '18',
    due: { dayOffset: -5, hour: 11 },
    steps: [
      ...listStepsToApproved(HONDA_ACCORD, 1_600_000),
      { action: 'lose', reason: 'Outbid. It sold for €17,400.' },
    ],
  },
  {
    customer: 'thirdCustomer',
    request: { make: 'Alfa Romeo', model: 'Giulia', yearFrom: 2018, yearTo: 2020, budgetCents: 2_000_000 },
    source: HARBOUR_MOTORS,
    lotOrStock: '8702',
    due: { dayOffset: -3, hour: 12 },
    steps: [...STEPS_TO_ASSIGNED, { action: 'cancel', reason: 'The dealer sold the car before our visit.' }],
  },
];
