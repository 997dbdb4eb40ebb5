import { useEffect, useState } from 'react';
import { dayOf } from '@/domain/calendar';
import type { CalendarDate } from '@/domain/model';
import { useAppPresence } from './useAppPresence';

const MINUTE_MS = 60_000;

/** Something derived from the clock. The screen is drawn again only when that changes. */
export function useFromClock<Value extends string | boolean>(derive: (now: Date) => Value): Value {
  const value = derive(new Date());
  const [, redraw] = useState(0);
  const check = (): void => {
    if (derive(new Date()) !== value) redraw((count) => count + 1);
  };
  useAppPresence(check);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const atNextMinute = (): void => {
      timer = setTimeout(
        () => {
          check();
          atNextMinute();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    atNextMinute();
    return () => clearTimeout(timer);
  });
  return value;
}

export function useToday(): CalendarDate {
  return useFromClock(dayOf);
}
