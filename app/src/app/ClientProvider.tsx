import { Refusal } from '@porchlight/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createClient } from '../client';
import { ClientContext } from '../hooks/useClient';
import { device } from '../platform/device';
import { watchNetwork } from '../platform/network';
import { refetchOnNews } from './refetchOnNews';

interface ProviderProps {
  serverUrl: string;
  children: ReactNode;
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Without signal a query fails at once, so that its page can say so.
        networkMode: 'always',
        retry: (failures, error) => failures < 1 && error instanceof Refusal && error.status >= 500,
        // The feed's cursor says when there is something new.
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function OneSession({ serverUrl, onEnded, children }: ProviderProps & { onEnded: () => void }) {
  const [queryClient] = useState(createQueryClient);
  const [client] = useState(() =>
    createClient({ ...device, baseUrl: serverUrl, onSessionEnded: onEnded }),
  );

  useEffect(() => {
    void client.open();
    const stopRefetching = refetchOnNews(client.stores.queue, () =>
      queryClient.invalidateQueries(),
    );
    const stopWatching = watchNetwork(serverUrl, client.networkChanged);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void client.syncNow();
    });
    return () => {
      foreground.remove();
      stopWatching();
      stopRefetching();
      client.close();
      queryClient.clear();
      // A closed client cannot reopen, and React runs effects again after a hot reload.
      onEnded();
    };
  }, [client, queryClient, serverUrl, onEnded]);

  return (
    <ClientContext value={client}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

/** Each session gets a client and a query cache of its own, so nothing passes to the next user. */
export function ClientProvider({ serverUrl, children }: ProviderProps) {
  const [session, setSession] = useState(0);
  const onEnded = useCallback(
    () => setSession((latest) => Math.max(latest, session + 1)),
    [session],
  );
  return (
    <OneSession key={`${session} ${serverUrl}`} serverUrl={serverUrl} onEnded={onEnded}>
      {children}
    </OneSession>
  );
}
