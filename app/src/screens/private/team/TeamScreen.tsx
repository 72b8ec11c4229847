import { foldText, isLastCoordinator, searchWords, type TeamMember } from '@porchlight/domain';
import { useState } from 'react';
import {
  AddButton,
  Box,
  Button,
  EmptyState,
  List,
  NotLoaded,
  SearchField,
} from '../../../components/common';
import { InviteSheet } from '../../../components/team/InviteSheet';
import { MemberCard } from '../../../components/team/MemberCard';
import { MemberSheet } from '../../../components/team/MemberSheet';
import { useIsWide } from '../../../hooks/useIsWide';
import { TabPage } from '../../../layouts';

interface TeamScreenProps {
  members: TeamMember[] | undefined;
  error: unknown;
  selfId: string;
  offlineReason?: string;
  onRefresh: () => Promise<unknown>;
  onOpenWork: (advocateId: string) => void;
}

/** Those who are deactivated go last. */
function matching(members: TeamMember[], search: string): TeamMember[] {
  const words = searchWords(search);
  return members
    .filter(({ name, email }) => words.every((word) => foldText(`${name} ${email}`).includes(word)))
    .sort((a, b) => Number(b.active) - Number(a.active));
}

export function TeamScreen({
  members,
  error,
  selfId,
  offlineReason,
  onRefresh,
  onOpenWork,
}: TeamScreenProps) {
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = members?.find(({ id }) => id === openId);
  const isAlone = members?.length === 1 && search === '';
  const isWide = useIsWide();
  const invite = {
    label: 'Invite someone',
    disabledBecause: offlineReason,
    onPress: () => setInviting(true),
  };

  return (
    <TabPage lead="Your" title="Team" actions={isWide && <Button small icon="add" {...invite} />}>
      <Box className="px-4 pb-3">
        <SearchField
          label="Search the team"
          placeholder="Name or email"
          value={search}
          onChange={setSearch}
        />
      </Box>
      {members ? (
        <List
          data={matching(members, search)}
          onRefresh={onRefresh}
          renderItem={({ item }) => (
            <MemberCard
              member={item}
              isSelf={item.id === selfId}
              onPress={() => setOpenId(item.id)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title="Nobody matches"
              action={
                <Button small look="tinted" label="Show everyone" onPress={() => setSearch('')} />
              }
            />
          }
          ListFooterComponent={
            isAlone ? (
              <EmptyState
                icon="people-outline"
                title="Invite your advocates"
                hint="Tap + to email each one a code. You can assign them work right away."
              />
            ) : null
          }
        />
      ) : (
        <NotLoaded error={error} onRetry={onRefresh} />
      )}
      {!isWide && <AddButton {...invite} />}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {members && opened && (
        <MemberSheet
          member={opened}
          isLastCoordinator={isLastCoordinator(opened, members)}
          onOpenWork={() => {
            setOpenId(undefined);
            onOpenWork(opened.id);
          }}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </TabPage>
  );
}
