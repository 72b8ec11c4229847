import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Client, QueueState, WorkState } from '../client';
import { useStoreSlice } from './useStoreSlice';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('No client has been provided.');
  return client;
}

export const useServices = () => useClient().services;

export const useSessionState = () => useStore(useClient().stores.session);

/** For screens behind sign-in. */
export function useSession() {
  const session = useSessionState();
  if (session.phase !== 'signedIn') throw new Error('Nobody is signed in.');
  return { ...session, isCoordinator: session.user.role === 'coordinator' };
}

export function useWork<Slice>(select: (work: WorkState) => Slice): Slice {
  return useStoreSlice(useClient().stores.work, select);
}

export function useQueue<Slice>(select: (queue: QueueState) => Slice): Slice {
  return useStoreSlice(useClient().stores.queue, select);
}

export const useOnline = () => useQueue((queue) => queue.online);

/** For a button's `disabledBecause`, when what it does cannot be queued. */
export const useOfflineReason = () => (useOnline() ? undefined : 'This needs a connection.');
