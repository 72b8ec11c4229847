import type { Tabs } from './device.types';

export function createTabs(): Tabs {
  const channel = new BroadcastChannel('porchlight');
  return {
    async exclusive(lockName, work) {
      if (!isSecureContext) throw new Error('Open Porchlight at its https address.');
      return navigator.locks.request(lockName, work);
    },
    announce: () => channel.postMessage(null),
    onAnnouncement(callback) {
      channel.addEventListener('message', callback);
      return () => channel.removeEventListener('message', callback);
    },
  };
}
