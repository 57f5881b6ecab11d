import { AUDI_A4, JAGUAR_XE, KIA_OPTIMA, MERCEDES_C_200, VOLVO_S60 } from './cars';
import { listStepsToApproved, listStepsToReviewed } from './common-steps';
import { NORTHGATE_AUCTIONS, RIVERSIDE_AUCTIONS } from './sources';
import type { SampleJob } from '../sample-job';

/** From Reviewed to Purchased. */
export const PURCHASE_JOBS: SampleJob[] = [
  {
    customer: 'secondCustomer',
    request: { make: 'Mercedes-Benz', model: 'C 200', yearFrom: 2018, yearTo: 2020, budgetCents: 2_200_000 },
    notes: 'Dark colour, leather seats.',
    source: RIVERSIDE_AUCTIONS,
    lotOrStock: '57',
    due: { hourOffset: -2 },
    steps: listStepsToReviewed(MERCEDES_C_200),
  },
  {
    customer: 'secondCustomer',
    request: { make: 'Volvo', model: 'S60', yearFrom: 2019, yearTo: 2021, budgetCents: 1_950_000 },
    source: NORTHGATE_AUCTIONS,
    lotOrStock: '221',
    due: { dayOffset: -1, hour: 11 },
    steps: [
      ...listStepsToApproved(VOLVO_S60, 1_850_000),
      { action: 'comment', author: 'purchaseManager', text: 'A very clean car. Expect strong bidding.' },
    ],
  },
  {
    customer: 'thirdCustomer',
    request: { make: 'Kia', model: 'Optima', yearFrom: 2017, yearTo: 2019, budgetCents: 1_050_000 },
    notes: 'Cosmetic damage is fine if the price reflects it.',
    source: NORTHGATE_AUCTIONS,
    lotOrStock: '240',
    due: { dayOffset: -1, hour: 10 },
    steps: listStepsToApproved(KIA_OPTIMA, 920_000),
  },
  {
    customer: 'customer',
    request: { make: 'Audi', model: 'A4', yearFrom: 2018, yearTo: 2020, budgetCents: 1_800_000 },
    notes: 'For motorway commuting. Cruise control and heated seats, please.',
    source: NORTHGATE_AUCTIONS,
    lotOrStock: '233',
    due: { dayOffset: -1, hour: 12 },
    steps: [
      ...listStepsToApproved(AUDI_A4, 1_720_000),
      {
        action: 'comment',
        author: 'customer',
        text: 'Thanks for the report. How deep are the bumper scratches?',
      },
      {
        action: 'comment',
        author: 'saleAgent',
        text: 'Only in the lacquer.',
        editedText: 'Only in the lacquer. A smart repair will take them out in an hour.',
      },
      { action: 'comment', author: 'organizer', text: 'This was meant for lot 240.', isDeleted: true },
      { action: 'comment', author: 'customer', text: 'Good to hear. Please go ahead.' },
      {
        action: 'comment',
        author: 'buyingManager',
        text: 'Will do. I will post the result here after the sale.',
      },
    ],
  },
  {
    customer: 'customer',
    request: { make: 'Jaguar', model: 'XE', yearFrom: 2016, yearTo: 2018, budgetCents: 1_300_000 },
    notes: 'A UK import is fine.',
    source: NORTHGATE_AUCTIONS,
    lotOrStock: '142',
    due: { dayOffset: -2, hour: 10 },
    steps: [
      ...listStepsToApproved(JAGUAR_XE, 1_200_000),
      { action: 'purchase', amountCents: 1_250_000 },
      { action: 'comment', author: 'buyingManager', text: 'Chris agreed to one more bid by phone.' },
    ],
  },
];
