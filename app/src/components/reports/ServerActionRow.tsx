import type { ComponentProps } from 'react';
import { useOfflineReason } from '../../hooks/useClient';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { GroupRow } from '../common';

type ServerActionRowProps = ComponentProps<typeof GroupRow> & { onPress: () => unknown };

/** A row whose action needs the server, and may take a while. */
export function ServerActionRow({ onPress, detail, ...row }: ServerActionRowProps) {
  const offlineReason = useOfflineReason();
  const { run, busy } = useSingleFlight(onPress);
  if (offlineReason) return <GroupRow {...row} tone="muted" detail={offlineReason} />;
  return <GroupRow {...row} detail={busy ? 'Getting it ready…' : detail} onPress={run} />;
}
