import { Mutex } from 'async-mutex';
import type { Tabs } from './device.types';

/** A phone runs one copy of the app, so there is nobody to tell. */
export function createTabs(): Tabs {
  const locks = new Map<string, Mutex>();
  return {
    exclusive(lockName, work) {
      const lock = locks.get(lockName) ?? new Mutex();
      locks.set(lockName, lock);
      return lock.runExclusive(work);
    },
    announce: () => {},
    onAnnouncement: () => () => {},
  };
}
