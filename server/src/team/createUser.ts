import { randomUUID } from 'node:crypto';
import { Refusal, refuse, type Invitation, type User } from '@porchlight/domain';
import { refill } from '../auth/allowances';
import { triesAtCode } from '../auth/guessing';
import { hashNewPassword } from '../auth/passwords';
import type { Context } from '../context';
import { queueCode } from '../mail/outbox';
import { EVERY_DISTRICT } from '../store/types';
import { write } from '../writing/write';
import { toUser } from './rows';

export type NewUser = Invitation & { districtId: string; password?: string };

/** `current` is only ever someone of the caller's own district. */
function emailTaken(current?: User): Refusal {
  const message = current
    ? `${current.name} already has that email address. Find them in Team.`
    : 'That email address already has an account. Use another.';
  return new Refusal(409, { code: 'email_taken', message, fields: { email: message } }, current);
}

/** Without a password, an invitation is left in the outbox. */
export async function createUser(
  context: Context,
  { id = randomUUID(), districtId, email, name, role, password }: NewUser,
  invitedBy: User | null = null,
): Promise<User> {
  const passwordHash = password === undefined ? null : await hashNewPassword(password, email);
  const inUse = await context.store.scoped(EVERY_DISTRICT).users.first({ email });
  // Tries are counted before an address has an account, and must not cost it its invitation.
  if (!inUse) await refill(context, triesAtCode(email));
  return write(context, { user: invitedBy, scope: { districtId } }, async ({ db, now, audit }) => {
    const sameEmail = await db.users.first({ email });
    if (sameEmail?.id === id) return toUser(sameEmail);
    if (sameEmail || inUse) throw emailTaken(sameEmail && toUser(sameEmail));
    if (await db.users.first({ id })) throw refuse.idTaken();

    const user = { id, districtId, email, name, role, active: true, createdAt: now };
    await db.users.save([{ ...user, passwordHash, lastSyncAt: null }]).catch((error) => {
      // Another district took the address in the same moment.
      throw error.constraint === 'users_email_key' ? emailTaken() : error;
    });
    if (!passwordHash) await queueCode(db, user, now);
    audit({ action: passwordHash ? 'user.create' : 'user.invite', recordId: id });
    return user;
  });
}
