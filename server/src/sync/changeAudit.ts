import {
  recordsNamedBy,
  type Change,
  type ChangeEntity,
  type WorkingSet,
} from '@porchlight/domain';
import type { AuditEntry } from '../writing/audit';

const ACTIONS: Record<ChangeEntity, AuditEntry['action']> = {
  attempt: 'attempt.create',
  revision: 'attempt.correct',
  pin: 'student.pin',
  proposal: 'student.propose',
  route: 'route.create',
  routeDetails: 'route.update',
  routeState: 'route.move',
  routeDeletion: 'route.delete',
  stopList: 'route.update',
  addedStops: 'route.update',
  stop: 'route.stop',
};

const isBookkeeping = (name: string) => /^(id|version|after|reason)$|Id$/.test(name);

export function auditOfChange(work: WorkingSet, change: Change): AuditEntry {
  const { entity, payload } = change;
  const assignment =
    'assignmentId' in payload ? work.assignments.get(payload.assignmentId) : undefined;
  const action = entity === 'revision' && payload.voided ? 'attempt.void' : ACTIONS[entity];
  return {
    action,
    recordId: action.startsWith('route.') ? recordsNamedBy(change).routeId : assignment?.id,
    studentId: assignment?.studentId,
    fields: action.endsWith('.create')
      ? []
      : Object.keys(payload).filter((name) => !isBookkeeping(name)),
    status: 'state' in payload ? payload.state : assignment?.status,
  };
}
