import { formatDate, pointOf } from '@porchlight/domain';
import type { AssignmentDetail } from '@porchlight/domain';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useClient';
import { Box, Group, IconTile, Pill, Text, type IconName } from '../common';

interface FactProps {
  icon: IconName;
  label: string;
  lines: (string | undefined)[];
  children?: ReactNode;
}

function Fact({ icon, label, lines, children }: FactProps) {
  const known = lines.filter(Boolean);
  return (
    <Box className="flex-row gap-3 py-3">
      <IconTile name={icon} />
      <Box className="flex-1 gap-0.5">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {known.map((line, index) => (
          <Text key={index} selectable>
            {line}
          </Text>
        ))}
        {known.length === 0 && <Text color="muted">None on file</Text>}
        {children}
      </Box>
    </Box>
  );
}

export function ReferralFacts({ assignment }: { assignment: AssignmentDetail }) {
  const { isCoordinator } = useSession();
  const { referralReason, dueDate, advocateName } = assignment;
  return (
    <Group title="Referral">
      <Fact icon="document-text-outline" label="Reason for referral" lines={[referralReason]} />
      <Fact icon="calendar-outline" label="Due" lines={[formatDate(dueDate, 'ddd, MMM D, YYYY')]} />
      {isCoordinator && <Fact icon="walk-outline" label="Advocate" lines={[advocateName]} />}
    </Group>
  );
}

export function FamilyFacts({ assignment: { student, type } }: { assignment: AssignmentDetail }) {
  const { guardianName, guardianPhone, address, homeLanguage } = student;
  return (
    <Group title="Family">
      <Fact icon="person-outline" label="Guardian" lines={[guardianName, guardianPhone]} />
      {type === 'home_visit' && (
        <Fact icon="home-outline" label="Address" lines={[address]}>
          {!pointOf(student) && <Pill label="No location" tone="warning" />}
        </Fact>
      )}
      {homeLanguage !== '' && (
        <Fact icon="language-outline" label="Home language" lines={[homeLanguage]} />
      )}
      {student.contacts.map(({ name, relationship, phone, doNotContact }, index) => (
        <Fact
          key={index}
          icon="people-outline"
          label={relationship || 'Contact'}
          lines={[name, phone]}
        >
          {doNotContact && <Pill label="Do not contact" tone="danger" icon="ban" />}
        </Fact>
      ))}
      {student.proposals.map((proposal) => (
        <Fact
          key={proposal.id}
          icon="create-outline"
          label={`Proposed by ${proposal.byName}`}
          lines={[proposal.address, proposal.guardianPhone]}
        >
          <Pill label="Not yet accepted" tone="warning" />
        </Fact>
      ))}
    </Group>
  );
}
