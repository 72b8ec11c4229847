import { refuse, withoutUndefined } from '../common';
import type { DetailsProposal, Student } from '../students';

export type ProposedDetails = Pick<DetailsProposal, 'address' | 'guardianPhone'>;

export function proposedDetails({ proposals }: Student, proposalId: string): ProposedDetails {
  const proposal = proposals.find(({ id }) => id === proposalId);
  if (!proposal) throw refuse.notFound('proposal');
  return withoutUndefined({ address: proposal.address, guardianPhone: proposal.guardianPhone });
}

export function withoutProposal(student: Student, proposalId: string): Student {
  return { ...student, proposals: student.proposals.filter(({ id }) => id !== proposalId) };
}
