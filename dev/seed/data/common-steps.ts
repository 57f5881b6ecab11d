import type { SampleCar, SampleStep } from '../sample-job';

export const STEPS_TO_ASSIGNED: SampleStep[] = [{ action: 'schedule' }, { action: 'assign' }];

export function listStepsToSubmitted(car: SampleCar): SampleStep[] {
  return [...STEPS_TO_ASSIGNED, { action: 'start' }, { action: 'submit', car }];
}

export function listStepsToReviewed(car: SampleCar): SampleStep[] {
  return [...listStepsToSubmitted(car), { action: 'accept' }];
}

export function listStepsToApproved(car: SampleCar, maxPriceCents: number): SampleStep[] {
  return [...listStepsToReviewed(car), { action: 'approve', amountCents: maxPriceCents }];
}
