import { useEffect } from 'react';
import type { Client } from '../client';
import { NotLoaded, toast } from '../components/common';
import { useClient, useSessionState } from '../hooks/useClient';
import type { Notifier } from '../platform/notifier';
import { clearSharedFiles } from '../platform/shareFile';
import { Navigator } from './Navigator';

export interface SessionProps {
  /** Called for each signed-in session. */
  notifierFor?: (client: Client) => Notifier;
}

export function Session({ notifierFor }: SessionProps) {
  const client = useClient();
  const session = useSessionState();
  const role = session.phase === 'signedIn' ? session.user.role : undefined;

  useEffect(() => void clearSharedFiles(), [client]);
  useEffect(() => {
    const notifier = role && notifierFor?.(client);
    notifier?.register().catch(toast.failure);
    return notifier?.onMessage(({ title, body }) => toast.info(title, body));
  }, [client, notifierFor, role]);

  return session.phase === 'opening' ? <NotLoaded /> : <Navigator key={role} role={role} />;
}
