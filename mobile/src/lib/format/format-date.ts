import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

/** "Today", "Yesterday", "Tomorrow", "Mon 10 May", or "10 May 2025" in another year. */
export function formatDay(timestamp: string, now = new Date()): string {
  switch (differenceInCalendarDays(timestamp, now)) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return format(timestamp, isSameYear(timestamp, now) ? 'EEE d MMM' : 'd MMM yyyy');
  }
}

export function formatTime(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)} ${formatTime(timestamp)}`;
}

/** The time alone for today, otherwise with its day. */
export function formatEventTime(timestamp: string): string {
  return isToday(timestamp) ? formatTime(timestamp) : formatDayAndTime(timestamp);
}

/** Accepts a timestamp or `YYYY-MM-DD`. Unlike `Date`, `parseISO` reads the latter in the local zone. */
export function formatDate(isoText: string): string {
  return format(parseISO(isoText), 'd MMM yyyy');
}

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
