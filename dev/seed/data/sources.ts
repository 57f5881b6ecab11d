import type { SampleSource } from '../sample-job';

export const NORTHGATE_AUCTIONS: SampleSource = {
  sourceType: 'auction',
  sourceName: 'Northgate Auctions',
  location: 'Row C, 14 Northgate Road',
  branch: 'north',
  agent: 'saleAgent',
  localManager: 'localManager',
};

export const HARBOUR_MOTORS: SampleSource = {
  sourceType: 'dealer',
  sourceName: 'Harbour Motors',
  location: 'Forecourt, 2 Quay Street',
  branch: 'north',
  agent: 'saleAgent',
  localManager: 'localManager',
};

export const RIVERSIDE_AUCTIONS: SampleSource = {
  sourceType: 'auction',
  sourceName: 'Riverside Auctions',
  location: 'Hall 2, Riverside Business Park',
  branch: 'south',
  agent: 'southAgent',
  localManager: 'southManager',
};
