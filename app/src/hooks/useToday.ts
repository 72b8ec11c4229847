import { dateIn, type PlainDate } from '@porchlight/domain';
import { useSyncExternalStore } from 'react';
import { useSession } from './useClient';

function everyMinute(onTick: () => void) {
  const timer = setInterval(onTick, 60_000);
  return () => clearInterval(timer);
}

/** The date in the district, which need not be the device's. */
export function useToday(): PlainDate {
  const { timeZone } = useSession().district;
  return useSyncExternalStore(everyMinute, () => dateIn(timeZone, Date.now()));
}
