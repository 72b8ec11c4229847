import type { SignedInDevice } from '@porchlight/domain';
import { useState } from 'react';
import {
  Group,
  GroupRow,
  IconButton,
  InlineEmpty,
  NotLoaded,
  Text,
} from '../../../components/common';
import { Dialog } from '../../../components/modals';
import { useWhen } from '../../../hooks/account/useWhen';
import { DetailPage, PageScroll } from '../../../layouts';

function DeviceRow({ device, onEnd }: { device: SignedInDevice; onEnd?: () => void }) {
  const when = useWhen();
  const { name, current, signedInAt, lastActiveAt } = device;
  return (
    <GroupRow
      icon={/Android|iOS|iPhone/.test(name) ? 'phone-portrait-outline' : 'laptop-outline'}
      label={name}
      detail={`Active ${current ? 'now' : when(lastActiveAt)}\nAdded ${when(signedInAt)}`}
      trailing={
        onEnd && <IconButton icon="log-out-outline" label={`Sign out ${name}`} onPress={onEnd} />
      }
    />
  );
}

interface DevicesScreenProps {
  devices: SignedInDevice[] | undefined;
  error: unknown;
  offlineReason?: string;
  onRetry: () => unknown;
  onSignOut: (id: string) => Promise<void>;
}

export function DevicesScreen({
  devices,
  offlineReason,
  onSignOut,
  ...loading
}: DevicesScreenProps) {
  const [ending, setEnding] = useState<SignedInDevice>();
  const own = devices?.find(({ current }) => current);
  const others = devices?.filter(({ current }) => !current);
  return (
    <DetailPage title="Signed-in devices">
      <PageScroll>
        {!others && <NotLoaded {...loading} />}
        {own && (
          <Group title="This device">
            <DeviceRow device={own} />
          </Group>
        )}
        {others?.length === 0 && <InlineEmpty message="You are not signed in anywhere else." />}
        {others && others.length > 0 && (
          <>
            <Group title="Other devices">
              {others.map((device) => (
                <DeviceRow
                  key={device.id}
                  device={device}
                  onEnd={offlineReason ? undefined : () => setEnding(device)}
                />
              ))}
            </Group>
            <Text variant="secondary" color="muted" className="px-1">
              Lost a device, or see one that is not yours? Sign it out, then change your password.{' '}
              {offlineReason}
            </Text>
          </>
        )}
      </PageScroll>
      {ending && (
        <Dialog
          title="Sign out that device?"
          message={`${ending.name} will need your password again. Any unsent work stays on it until then.`}
          confirmLabel="Sign out"
          destructive
          onConfirm={() => onSignOut(ending.id)}
          onClose={() => setEnding(undefined)}
        />
      )}
    </DetailPage>
  );
}
