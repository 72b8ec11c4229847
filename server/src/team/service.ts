import {
  changedFields,
  isLastCoordinator,
  LAST_COORDINATOR_MESSAGE,
  refuse,
} from '@porchlight/domain';
import type { Invitation, User, UserEdit } from '@porchlight/domain';
import { editMany } from '../assignments/bulk';
import { getActiveAdvocate } from '../assignments/service';
import { allowNewCode } from '../auth/reset';
import type { Caller, Context } from '../context';
import { queueCode, sendDueMail } from '../mail/outbox';
import type { Tables } from '../store/types';
import type { AuditEntry } from '../writing/audit';
import { write } from '../writing/write';
import { createUser } from './createUser';
import { toMember, toUser } from './rows';

async function getUser(db: Tables, id: string) {
  const user = await db.users.first({ id });
  if (!user) throw refuse.notFound('person');
  return user;
}

export async function invite(context: Context, caller: Caller, invitation: Invitation) {
  const { districtId } = caller.scope;
  const user = await createUser(context, { ...invitation, districtId }, caller.user);
  void sendDueMail(context, user.id);
  return user;
}

export async function resendInvitation(context: Context, caller: Caller, id: string) {
  const user = await getUser(context.store.scoped(caller.scope), id);
  if (user.passwordHash || !user.active) {
    const message = user.active
      ? 'They have already joined. They can reset their password from the Sign in page.'
      : 'Reactivate them first.';
    throw refuse.conflict('not_invited', message, toUser(user));
  }
  await allowNewCode(context, user.email, 'coordinator');
  await write(context, caller, async ({ db, now, audit }) => {
    await queueCode(db, user, now);
    audit({ action: 'user.invite', recordId: id });
  });
  void sendDueMail(context, id);
  return toUser(user);
}

function auditOfEdit({ id, active, role }: User, fields: string[]): AuditEntry {
  const move = active ? 'reactivate' : 'deactivate';
  const verb = fields.includes('active') ? move : 'update';
  return {
    action: `user.${verb}`,
    recordId: id,
    fields,
    status: fields.includes('role') ? role : null,
  };
}

export function updateUser(context: Context, caller: Caller, id: string, edit: UserEdit) {
  // A district's writes take turns, so two coordinators cannot remove each other at once.
  return write(context, caller, async ({ db, audit }) => {
    const before = await getUser(db, id);
    const after = { ...toUser(before), ...edit };
    const fields = changedFields(before, edit);
    if (fields.length === 0) return after;

    const coordinators = (await db.users.find({ role: 'coordinator' })).map(toMember);
    if (
      isLastCoordinator(toMember(before), coordinators) &&
      fields.some((name) => name !== 'name')
    ) {
      throw refuse.conflict('last_coordinator', LAST_COORDINATOR_MESSAGE, toUser(before));
    }
    await db.users.update({ id }, edit);
    if (!after.active) await db.codes.remove({ id });
    // Deactivating kept the dead sessions, so that a device could be told why it is refused.
    if (after.active && !before.active) await db.sessions.remove({ userId: id });
    audit(auditOfEdit(after, fields));
    return after;
  });
}

/** Gives all of a person's open work and outstanding follow-ups, of every year, to an advocate. */
export async function handOver(context: Context, caller: Caller, id: string, advocateId: string) {
  const db = context.store.scoped(caller.scope);
  await getUser(db, id);
  await getActiveAdvocate(db, advocateId);
  if (advocateId === id) throw refuse.invalid({ advocateId: 'Choose a different advocate.' });
  const work = await Promise.all([
    db.assignments.find({ advocateId: id, status: 'assigned' }),
    db.assignments.find({ advocateId: id, status: 'completed', followUpDate: { not: null } }),
  ]);
  const assignments = work.flat().map(({ id, version }) => ({ id, version }));
  const results = await editMany(context, caller, { assignments, changes: { advocateId } });
  return { moved: results.filter(({ error }) => !error).length };
}
