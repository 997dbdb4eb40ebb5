import { useState, type ReactNode } from 'react';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { TickRow } from '@/components/TickRow';
import { daysOf, daysProblem } from '@/domain/gatherings';
import type { CalendarDate, Gathering, Named } from '@/domain/model';
import { countPeople, listNames } from '@/domain/text';
import { useToday } from '@/state/useClock';
import type { Ending } from '@/storage/gatherings';

export interface LateEnding {
  gathering: Gathering;
  guests: (Named & { day: CalendarDate })[];
  proposed: CalendarDate;
  onAnswer(ending: Ending | null): void;
}

export function LateEndingSheet({ gathering, guests, proposed, onAnswer }: LateEnding): ReactNode {
  const today = useToday();
  const [lastDay, setLastDay] = useState(proposed);
  const [takesLaterPeopleOut, setTakesLaterPeopleOut] = useState(true);
  const problem = daysProblem({ ...daysOf(gathering), lastDay }, today) ?? null;
  const inTime = new Set(guests.filter(({ day }) => day <= lastDay).map(({ id }) => id));
  const later = new Map(guests.filter(({ id }) => !inTime.has(id)).map(({ id, name }) => [id, name]));
  return (
    <FormSheet
      title={`When did ${gathering.name} end?`}
      submitLabel="End on this day"
      onSubmit={() => problem ?? onAnswer({ id: gathering.id, late: { lastDay, takesLaterPeopleOut } })}
      onClose={() => onAnswer(null)}
      isDirty={false}
      problem={problem}
    >
      <Text aria-hidden face="chip" tone="textSoft">
        Last day
      </Text>
      <DateField label="Last day" value={lastDay} latest={today} onChange={setLastDay} />
      {!problem && later.size > 0 && (
        <TickRow
          title={`Take out the ${countPeople(later.size)} added later`}
          subtitle={`${listNames([...later.values()])}. They stay in your notebook.`}
          isTicked={takesLaterPeopleOut}
          onChange={setTakesLaterPeopleOut}
        />
      )}
    </FormSheet>
  );
}
