import { studentName, type DetailsProposal, type Instant, type Student } from '@porchlight/domain';
import { useOfflineReason, useServices } from '../../hooks/useClient';
import { useRefreshServerData } from '../../hooks/useServerData';
import { Box, Button, Text, toast } from '../common';
import { NoticeButtons, NoticeCard, Quote } from './NoticeCard';

function Difference({ label, from, to }: { label: string; from: string; to?: string }) {
  if (to === undefined) return null;
  return (
    <Quote>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="label" selectable>
        {to}
      </Text>
      <Text variant="caption" color="muted">
        On file: {from || 'none'}
      </Text>
    </Quote>
  );
}

function Proposal({ student, proposal }: { student: Student; proposal: DetailsProposal }) {
  const { review } = useServices();
  const refresh = useRefreshServerData();
  const online = { small: true, className: 'grow', disabledBecause: useOfflineReason() };

  async function decide(accepted: boolean) {
    const after = await review
      .decideProposal(student.id, proposal.id, { accepted })
      .finally(refresh);
    const needsPin = accepted && proposal.address && after.lat === null;
    toast.success(
      accepted ? 'Details updated' : 'Proposal declined',
      needsPin ? 'The address is not on the map. Place its pin on the student’s page.' : undefined,
    );
  }
  return (
    <Box className="gap-3">
      <Text variant="secondary">From {proposal.byName}</Text>
      <Difference label="New address" from={student.address} to={proposal.address} />
      <Difference label="New phone" from={student.guardianPhone} to={proposal.guardianPhone} />
      <NoticeButtons>
        <Button {...online} label="Accept" onPress={() => decide(true)} />
        <Button {...online} look="secondary" label="Decline" onPress={() => decide(false)} />
      </NoticeButtons>
    </Box>
  );
}

export function ProposalCard({ student, at }: { student: Student; at: Instant }) {
  return (
    <NoticeCard icon="home-outline" title="Proposed details" subject={studentName(student)} at={at}>
      {student.proposals.map((proposal) => (
        <Proposal key={proposal.id} student={student} proposal={proposal} />
      ))}
    </NoticeCard>
  );
}
