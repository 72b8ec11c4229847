import { dateIn, type PlainDate } from '@porchlight/domain';
import { useSyncExternalStore } from 'react';
import { useSession } from './useClient';

const MINUTE_MS = 60_000;

function everyMinute(onTick: () => void) {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

let last = { timeZone: '', minute: 0, date: '' };

/** Every row of a list asks, several times over, and Intl is slow. */
function todayIn(timeZone: string): PlainDate {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (last.minute !== minute || last.timeZone !== timeZone) {
    last = { timeZone, minute, date: dateIn(timeZone, minute * MINUTE_MS) };
  }
  return last.date;
}

/** The date in the district, which need not be the device's. */
export function useToday(): PlainDate {
  const { timeZone } = useSession().district;
  return useSyncExternalStore(everyMinute, () => todayIn(timeZone));
}
