import { runInThisContext } from 'node:vm';

import { formatDay, toCalendarDate } from './format-date';
import { buildJob } from '../../../../tests/support/factories/job';
import { listPurchaseDetails } from '../jobs/job-details';

describe('formatDay', () => {
  const now = new Date(2027, 4, 10, 0, 30);

  it.each([
    ['Yesterday', new Date(2027, 4, 9, 23, 45)],
    ['Today', new Date(2027, 4, 10, 23, 59)],
    ['Tomorrow', new Date(2027, 4, 11, 0, 0)],
    ['Wed 12 May', new Date(2027, 4, 12)],
    ['10 May 2026', new Date(2026, 4, 10)],
  ])('gives "%s" by the local calendar day', (expected, date) => {
    expect(formatDay(date.toISOString(), now)).toBe(expected);
  });
});

describe.each([
  [-8, 'Pacific/Pitcairn'],
  [13, 'Pacific/Tongatapu'],
])('at a UTC offset of %d hours', (offsetHours, timeZone) => {
  // A test gets a copy of `process.env`, and only the original changes the time zone.
  const { env } = runInThisContext('process');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  beforeAll(() => {
    env.TZ = timeZone;
  });

  afterAll(() => {
    env.TZ = originalTimeZone;
  });

  it('runs with that offset', () => {
    expect(new Date('2027-05-10').getTimezoneOffset()).toBe(-60 * offsetHours);
  });

  it('reads a purchase dated 10 May as 10 May', () => {
    const details = listPurchaseDetails(buildJob({ purchasedAt: '2027-05-10' }));

    expect(details).toContainEqual({ label: 'Won on', value: '10 May 2027' });
  });

  it.each([0, 23])('stores a date picked on 10 May at hour %d as 10 May', (hour) => {
    expect(toCalendarDate(new Date(2027, 4, 10, hour))).toBe('2027-05-10');
  });
});
