// The outbox says who is owed a code, and the code is drawn only as its mail goes out. So none
// waits in the database as plain text, and a mail held up by an outage still has its full lifetime.
import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type Instant, type User } from '@porchlight/domain';
import { after, LIFETIMES, MINUTE, msBetween, SECOND } from '../auth/limits';
import { hashSecret } from '../auth/passwords';
import type { OutboxRow } from '../auth/rows';
import type { CoreContext } from '../context';
import { EVERY_DISTRICT, type Db } from '../store/types';
import { INVITATION, PASSWORD_RESET } from './letters';

// If a process dies while sending, another takes the mail over after this long.
const CLAIM_MS = 2 * MINUTE;

/** Soon at first, and less often as an outage drags on. */
const retryDelay = (waitedMs: number) => Math.min(2 * SECOND + waitedMs / 4, 5 * MINUTE);

/** Ends the user's last code and owes them another. Call it inside a transaction. */
export async function queueCode(db: Db, { districtId, id }: User, now: Instant): Promise<void> {
  const expiresAt = after(now, LIFETIMES.unsentMail);
  await db.codes.save([{ districtId, id, hash: null, expiresAt }]);
  await db.outbox.save([{ districtId, id, queuedAt: now, dueAt: now }]);
}

async function mailCode(context: CoreContext, db: Db, userId: string): Promise<void> {
  const user = await db.users.first({ id: userId });
  if (!user) return;
  const letter = user.passwordHash ? PASSWORD_RESET : INVITATION;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const [stillOwed] = await db.codes.update(
    { id: userId },
    { hash: await hashSecret(code), expiresAt: after(context.now(), letter.codeLifetimeMs) },
  );
  if (!stillOwed) return;
  await context.mailer.send({ to: user.email, ...letter.write(code, context.settings.publicUrl) });
}

async function deliver(context: CoreContext, { districtId, id, queuedAt, dueAt }: OutboxRow) {
  const db = context.store.scoped({ districtId });
  const claim = { id, queuedAt, dueAt: after(context.now(), CLAIM_MS) };
  const [claimed] = await db.outbox.update({ id, queuedAt, dueAt }, claim);
  if (!claimed) return;
  try {
    await mailCode(context, db, id);
  } catch (error) {
    context.reportFault(error, 'sending a mail, which the server will try again');
    const now = context.now();
    await db.outbox.update(claim, { dueAt: after(now, retryDelay(msBetween(queuedAt, now))) });
    return;
  }
  await db.outbox.remove(claim);
}

/** Everyone's, or one user's. It never rejects, so a request can start it and not wait. */
export async function sendDueMail(context: CoreContext, userId?: string): Promise<void> {
  try {
    const { outbox } = context.store.scoped(EVERY_DISTRICT);
    const due = { dueAt: { lte: context.now() }, ...(userId && { id: userId }) };
    for (const mail of await outbox.find(due, { orderBy: ['dueAt'] })) await deliver(context, mail);
  } catch (error) {
    context.reportFault(error, 'reading the outbox');
  }
}
