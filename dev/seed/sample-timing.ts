import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfDay } from 'date-fns/startOfDay';

import type { SampleJob, SampleStep } from './sample-job';

const REQUEST_LEAD_MINUTES = 2 * 24 * 60 + 48;

/** The time from the previous step. `start` counts from the due date instead. */
const STEP_DELAY_MINUTES: Record<SampleStep['action'], number> = {
  schedule: 83,
  assign: 19,
  start: 4,
  submit: 28,
  accept: 17,
  return: 22,
  approve: 27,
  reject: 41,
  purchase: 134,
  lose: 126,
  pay: 21 * 60,
  cancel: 157,
  comment: 13,
};

export function getDueDate({ due }: SampleJob, now: Date): Date {
  return 'hourOffset' in due
    ? roundToNearestMinutes(addHours(now, due.hourOffset), { nearestTo: 30 })
    : addHours(startOfDay(addDays(now, due.dayOffset)), due.hour);
}

/** By default at least a day ago, so that the steps before the inspection are in the past too. */
export function getRequestDate({ requestAgeMinutes }: SampleJob, dueDate: Date, now: Date): Date {
  if (requestAgeMinutes) return addMinutes(now, -requestAgeMinutes);
  return min([addMinutes(dueDate, -REQUEST_LEAD_MINUTES), addDays(now, -1)]);
}

export function getStepDate({ action }: SampleStep, previousDate: Date, dueDate: Date): Date {
  return addMinutes(action === 'start' ? dueDate : previousDate, STEP_DELAY_MINUTES[action]);
}
