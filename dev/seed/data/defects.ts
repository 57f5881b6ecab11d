import type { SampleDefect } from '../sample-job';

export const BUMPER_SCRATCH: SampleDefect = {
  location: 'rearBumper',
  type: 'scratch',
  severity: 'minor',
  description: 'Loading scratches on the top edge, about 12 cm',
  estimatedCostCents: 9_000,
};

export const WHEEL_SCRATCH: SampleDefect = {
  location: 'leftFrontWheel',
  type: 'scratch',
  severity: 'minor',
  description: 'Kerb marks on a quarter of the rim',
  estimatedCostCents: 7_500,
};

export const BONNET_CHIPS: SampleDefect = {
  location: 'bonnet',
  type: 'scratch',
  severity: 'minor',
  description: 'Stone chips along the leading edge',
  estimatedCostCents: null,
};

export const DOOR_DENT: SampleDefect = {
  location: 'leftFrontDoor',
  type: 'dent',
  severity: 'moderate',
  description: 'Palm-sized dent below the handle, paint intact',
  estimatedCostCents: 28_000,
  failedItemKey: 'bodyPanels',
};

export const QUARTER_DENT: SampleDefect = {
  location: 'rightRearQuarter',
  type: 'dent',
  severity: 'moderate',
  description: 'Crease above the wheel arch with cracked paint',
  estimatedCostCents: 42_000,
};

export const BUMPER_CRACK: SampleDefect = {
  location: 'frontBumper',
  type: 'crack',
  severity: 'moderate',
  description: 'Split at the lower corner, one clip missing',
  estimatedCostCents: 34_000,
  failedItemKey: 'bumpers',
};

export const WING_RUST: SampleDefect = {
  location: 'rightFrontWing',
  type: 'rust',
  severity: 'moderate',
  description: 'Paint bubbling around the wheel arch',
  estimatedCostCents: 31_000,
};

export const SILL_RUST: SampleDefect = {
  location: 'leftSill',
  type: 'rust',
  severity: 'major',
  description: 'Rusted through near the rear jacking point',
  estimatedCostCents: 145_000,
  failedItemKey: 'corrosion',
};
