import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween } from './calendar';
import type { Days } from './gatherings';
import type { CalendarDate } from './model';

/** When and where someone was met, by name. */
export interface Occasion {
  gathering: string | null;
  places: string[];
  day: CalendarDate | null;
}

const shareYear = (day: CalendarDate, other: CalendarDate): boolean => day.slice(0, 4) === other.slice(0, 4);

/** "6 March", with the year only when it is not this one. */
export function showDayOfYear(day: CalendarDate, today: CalendarDate): string {
  return format(parseISO(day), shareYear(day, today) ? 'd MMMM' : 'd MMMM yyyy');
}

/** "Spring wedding · The Old Barn · 6 March", without the parts that are not known. */
export function showOccasion({ gathering, places, day }: Occasion, today: CalendarDate): string {
  return [gathering, ...places, day && showDayOfYear(day, today)].filter(Boolean).join(' · ');
}

const NEAR_DAYS = ['Today', 'Yesterday'];

/** "Today", "Yesterday" or "6 March". */
export function showRecentDay(day: CalendarDate, today: CalendarDate): string {
  return NEAR_DAYS[daysBetween(day, today)] ?? showDayOfYear(day, today);
}

/** "Today", "Yesterday" or "Saturday 6 March": one day of a gathering. */
export function showGatheringDay(day: CalendarDate, today: CalendarDate): string {
  return (
    NEAR_DAYS[daysBetween(day, today)] ?? `${format(parseISO(day), 'EEEE')} ${showDayOfYear(day, today)}`
  );
}

/** "6 March", "6 to 8 March" or "Since 6 March", naming a shared month or year once. */
export function showDays({ firstDay, lastDay }: Days, today: CalendarDate): string {
  if (lastDay === null) return `Since ${firstDay === today ? 'today' : showDayOfYear(firstDay, today)}`;
  const end = showDayOfYear(lastDay, today);
  if (firstDay === lastDay) return end;
  const sharesMonth = firstDay.slice(0, 7) === lastDay.slice(0, 7);
  return `${sharesMonth ? format(parseISO(firstDay), 'd') : showDayOfYear(firstDay, lastDay)} to ${end}`;
}
