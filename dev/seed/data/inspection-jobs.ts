import { BMW_320D, SKODA_SUPERB, VOLKSWAGEN_PASSAT } from './cars';
import { listStepsToSubmitted, STEPS_TO_ASSIGNED } from './common-steps';
import { DOOR_DENT } from './defects';
import { HARBOUR_MOTORS, NORTHGATE_AUCTIONS } from './sources';
import type { SampleJob } from '../sample-job';

/** From Requested to Submitted. */
export const INSPECTION_JOBS: SampleJob[] = [
  {
    customer: 'customer',
    request: { make: 'Tesla', model: 'Model 3', yearFrom: 2021, yearTo: 2023, budgetCents: 2_400_000 },
    notes: 'Long Range if possible. Any colour but white.',
    source: HARBOUR_MOTORS,
    lotOrStock: '',
    due: { dayOffset: 1, hour: 12 },
    steps: [],
  },
  {
    customer: 'thirdCustomer',
    request: { make: 'Lexus', model: 'IS 300h', yearFrom: 2018, yearTo: 2020, budgetCents: 2_150_000 },
    notes: 'Full service history is a must.',
    source: NORTHGATE_AUCTIONS,
    lotOrStock: '305',
    due: { dayOffset: 2, hour: 11 },
    steps: [{ action: 'schedule' }],
  },
  {
    customer: 'customer',
    request: { make: 'Mazda', model: '6', yearFrom: 2018, yearTo: 2020, budgetCents: 1_300_000 },
    notes: 'Petrol, under 60,000 km. It will be our family car, so no accident damage.',
    source: NORTHGATE_AUCTIONS,
    lotOrStock: '214',
    due: { hourOffset: 2 },
    requestAgeMinutes: 140,
    steps: [
      ...STEPS_TO_ASSIGNED,
      { action: 'comment', author: 'customer', text: 'Could you check that both keys are with the car?' },
      { action: 'comment', author: 'organizer', text: 'Sam, ask for the keys at the gate office.' },
    ],
  },
  {
    customer: 'secondCustomer',
    request: { make: 'Toyota', model: 'Corolla', yearFrom: 2020, yearTo: 2022, budgetCents: 1_750_000 },
    notes: 'Hybrid saloon with a reversing camera.',
    source: HARBOUR_MOTORS,
    lotOrStock: '8841',
    due: { hourOffset: 5 },
    steps: STEPS_TO_ASSIGNED,
  },
  {
    customer: 'thirdCustomer',
    request: { make: 'Peugeot', model: '508', yearFrom: 2019, yearTo: 2021, budgetCents: 1_600_000 },
    source: NORTHGATE_AUCTIONS,
    lotOrStock: '262',
    due: { dayOffset: 1, hour: 10 },
    steps: STEPS_TO_ASSIGNED,
  },
  {
    customer: 'secondCustomer',
    request: { make: 'BMW', model: '320d', yearFrom: 2017, yearTo: 2019, budgetCents: 1_550_000 },
    notes: 'Automatic only.',
    source: NORTHGATE_AUCTIONS,
    lotOrStock: '187',
    due: { dayOffset: -1, hour: 14 },
    steps: [
      ...listStepsToSubmitted(BMW_320D),
      {
        action: 'return',
        reason: 'The catalogue lists a mark on the rear bumper. Please check it and add a photo.',
      },
      { action: 'comment', author: 'localManager', text: 'The rest is fine. The car is still in row C.' },
    ],
  },
  {
    customer: 'customer',
    request: { make: 'Škoda', model: 'Superb', yearFrom: 2019, yearTo: 2021, budgetCents: 1_700_000 },
    source: HARBOUR_MOTORS,
    lotOrStock: '8790',
    due: { hourOffset: -3 },
    steps: [
      ...listStepsToSubmitted({ ...SKODA_SUPERB, defects: [DOOR_DENT] }),
      { action: 'return', reason: 'The advert shows scratches on the rear bumper. Please add them.' },
      { action: 'submit', car: SKODA_SUPERB },
      { action: 'comment', author: 'saleAgent', text: 'Added the bumper. The scratches should polish out.' },
    ],
  },
  {
    customer: 'thirdCustomer',
    request: { make: 'Volkswagen', model: 'Passat', yearFrom: 2018, yearTo: 2020, budgetCents: 1_450_000 },
    source: NORTHGATE_AUCTIONS,
    lotOrStock: '198',
    due: { dayOffset: -1, hour: 16 },
    steps: listStepsToSubmitted(VOLKSWAGEN_PASSAT),
  },
];
