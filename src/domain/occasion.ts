import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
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
