import { addDays, dateIn, formatInstant, type Instant } from '@porchlight/domain';
import { useSession } from '../useClient';
import { useToday } from '../useToday';

/** Words a past moment to follow a verb: "today at 9:05 AM", or "Mar 3, 2025". */
export function useWhen(): (at: Instant) => string {
  const { timeZone } = useSession().district;
  const today = useToday();
  const names = { [today]: 'today', [addDays(today, -1)]: 'yesterday' };
  return (at) => {
    const day = names[dateIn(timeZone, at)];
    return formatInstant(timeZone, at, day ? `[${day} at] h:mm A` : 'MMM D, YYYY');
  };
}
