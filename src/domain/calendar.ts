import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate, Timestamp } from './model';

/** The day on the device's wall calendar at that moment. */
export function dayOf(moment: Date | Timestamp): CalendarDate {
  return formatISO(moment, { representation: 'date' });
}

export function atHour(day: CalendarDate, hour: number): Date {
  const moment = parseISO(day);
  moment.setHours(hour);
  return moment;
}

/** Stands for a day whose time is not known. */
export function middayOf(day: CalendarDate): Timestamp {
  return atHour(day, 12).toISOString();
}

export function shiftDay(day: CalendarDate, days: number): CalendarDate {
  return dayOf(addDays(parseISO(day), days));
}

export function daysBetween(earlier: CalendarDate, later: CalendarDate): number {
  return differenceInCalendarDays(parseISO(later), parseISO(earlier));
}

export function showDate(day: CalendarDate | Timestamp): string {
  return format(parseISO(day), 'd MMM yyyy');
}

export function showWeekday(day: CalendarDate): string {
  return format(parseISO(day), 'EEEE d MMMM');
}

export function showTime(moment: Timestamp): string {
  return format(parseISO(moment), 'HH:mm');
}

/** "Today", "Yesterday", or the date. */
export function showDay(day: CalendarDate, today: CalendarDate): string {
  return ['Today', 'Yesterday'][daysBetween(day, today)] ?? showDate(day);
}
