import { ROLE_LABELS, type District, type User } from '@porchlight/domain';
import { useState } from 'react';
import { SignOutButton } from '../../../components/account/SignOutButton';
import { SyncGroup, type SyncGroupProps } from '../../../components/account/SyncGroup';
import { Avatar, Box, Group, GroupRow, optionsOf, Pill, Text } from '../../../components/common';
import { OptionSheet } from '../../../components/modals';
import { APPEARANCE_LABELS, useAppearance } from '../../../hooks/useAppearance';
import { PageScroll, TabPage } from '../../../layouts';

const REPORTS = {
  advocate: [
    { page: 'Mileage', icon: 'car-outline', label: 'Mileage' },
    { page: 'MyFigures', icon: 'stats-chart-outline', label: 'My figures' },
  ],
  coordinator: [
    { page: 'Overview', icon: 'stats-chart-outline', label: 'Overview' },
    { page: 'AuditLog', icon: 'receipt-outline', label: 'Audit log' },
  ],
} as const;

type ProfileLink =
  | (typeof REPORTS)[User['role']][number]['page']
  | 'PendingChanges'
  | 'NeedsAttention'
  | 'ChangePassword'
  | 'Devices';

interface ProfileScreenProps extends SyncGroupProps {
  user: User;
  district: District;
  onOpen: (page: ProfileLink) => void;
  onSignOut: () => Promise<void>;
}

function AppearanceRow() {
  const { appearance, choose } = useAppearance();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <GroupRow
        icon="contrast-outline"
        label="Appearance"
        detail={APPEARANCE_LABELS[appearance]}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OptionSheet
          label="Appearance"
          options={optionsOf(APPEARANCE_LABELS)}
          value={appearance}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function ProfileScreen({ user, district, onSignOut, ...sync }: ProfileScreenProps) {
  const { onOpen, queue } = sync;
  return (
    <TabPage lead="Your" title="Profile">
      <PageScroll>
        <Box className="items-center">
          <Avatar large name={user.name} />
          <Text variant="name" className="mt-3 max-w-full text-center">
            {user.name}
          </Text>
          <Text variant="secondary" color="muted" className="max-w-full text-center">
            {user.email}
          </Text>
          <Box className="mt-3 max-w-full flex-row flex-wrap justify-center gap-2">
            <Pill tone="accent" label={ROLE_LABELS[user.role]} />
            <Pill icon="business-outline" label={district.name} />
          </Box>
        </Box>
        <SyncGroup {...sync} />
        <Group title="Reports">
          {REPORTS[user.role].map(({ page, ...row }) => (
            <GroupRow key={page} {...row} onPress={() => onOpen(page)} />
          ))}
        </Group>
        <Group title="Settings">
          <AppearanceRow />
          <GroupRow
            icon="key-outline"
            label="Change password"
            onPress={() => onOpen('ChangePassword')}
          />
          <GroupRow
            icon="phone-portrait-outline"
            label="Signed-in devices"
            onPress={() => onOpen('Devices')}
          />
        </Group>
        <SignOutButton pendingCount={queue.pending.length} onSignOut={onSignOut} />
      </PageScroll>
    </TabPage>
  );
}
