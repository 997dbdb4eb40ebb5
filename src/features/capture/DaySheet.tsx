import { useState, type ReactNode } from 'react';
import { Choices } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { shiftDay, showDay } from '@/domain/calendar';
import { daysProblem } from '@/domain/gatherings';
import type { CalendarDate } from '@/domain/model';
import { useToday } from '@/state/useClock';

interface Props {
  day: CalendarDate;
  onPick(day: CalendarDate): void;
  onClose(): void;
}

export function DaySheet({ day, onPick, onClose }: Props): ReactNode {
  const today = useToday();
  const [date, setDate] = useState(day);
  const problem = daysProblem({ firstDay: date, lastDay: null }, today) ?? null;
  const recent = [0, -1, -2]
    .map((days) => shiftDay(today, days))
    .map((value) => ({ value, label: showDay(value, today) }));
  function pick(picked: CalendarDate): void {
    onClose();
    onPick(picked);
  }
  return (
    <FormSheet
      title="When did you meet?"
      submitLabel="Use this day"
      onSubmit={() => problem ?? pick(date)}
      onClose={onClose}
      isDirty={false}
      problem={problem}
    >
      <Choices label="Day" options={recent} value={date} onChange={pick} />
      <DateField label="Date" value={date} latest={today} onChange={setDate} />
    </FormSheet>
  );
}
