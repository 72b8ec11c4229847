import { dateIn, type PlainDate } from '@porchlight/domain';
import { useSyncExternalStore } from 'react';
import { useSession } from './useClient';

const MINUTE_MS = 60_000;

// Every row of a list asks, so they share one timer and one call to Intl, which is slow.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval>;
let last = { timeZone: '', minute: 0, date: '' };

function everyMinute(onTick: () => void) {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((tick) => tick()), MINUTE_MS);
  listeners.add(onTick);
  return () => {
    listeners.delete(onTick);
    if (listeners.size === 0) clearInterval(timer);
  };
}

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
