import type { CalendarDate } from '@/domain/model';

export interface DateFieldProps {
  label: string;
  value: CalendarDate;
  latest: CalendarDate;
  onChange(value: CalendarDate): void;
}
