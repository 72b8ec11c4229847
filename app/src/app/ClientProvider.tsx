import type { ReactNode } from 'react';
import { ClientContext } from '../hooks/useClient';

export function ClientProvider({ children }: { serverUrl: string; children: ReactNode }) {
  return <ClientContext value={null}>{children}</ClientContext>;
}
