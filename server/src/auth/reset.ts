import { setTimeout as sleep } from 'node:timers/promises';
import { refuse, type ResetConfirmation } from '@porchlight/domain';
import { scopeOf, type Context } from '../context';
import { queueCode, sendDueMail } from '../mail/outbox';
import { write } from '../writing/write';
import { keyOf, spend } from './allowances';
import { trustAfresh, type Source } from './guessing';
import { RATES } from './limits';
import { hashNewPassword, secretMatches } from './passwords';
import { findActiveUser } from './signIn';

// A real account costs a few more queries. Waiting far longer than they take hides them.
const EVEN_REPLY_MS = 150;

function atEvenPace<Result>(work: Promise<Result>): Promise<Result> {
  const floor = sleep(EVEN_REPLY_MS);
  return work.finally(() => floor);
}

async function queueReset(context: Context, email: string) {
  const waitMs = await spend(context, [{ id: keyOf('codes', email), ...RATES.codes }], 1);
  const user = await findActiveUser(context, email);
  if (!user || waitMs > 0) return undefined;
  await context.store.transaction((scoped) =>
    queueCode(scoped(scopeOf(user)), user, context.now()),
  );
  return user;
}

/** Past the limit nothing is sent, and the last code stays good. */
export async function requestReset(context: Context, email: string): Promise<void> {
  const user = await atEvenPace(queueReset(context, email));
  if (user) setImmediate(() => sendDueMail(context, user.id));
}

/** The try is taken before the code is compared, so guesses sent at once gain nothing. */
async function takeTry(context: Context, email: string) {
  const user = await findActiveUser(context, email);
  if (!user) return undefined;
  const { auth } = context.store.scoped(scopeOf(user)).queries;
  const code = await auth.addCodeTries(user.id, -1);
  return code && code.expiresAt > context.now() ? { user, hash: code.hash } : undefined;
}

const wrongCode = () =>
  refuse.invalid({ code: 'That code is wrong or has expired. Check it, or ask for a new one.' });

async function matchCode(context: Context, email: string, code: string) {
  const tried = await takeTry(context, email);
  if (!(await secretMatches(tried?.hash, code)) || !tried) throw wrongCode();
  await context.store.scoped(scopeOf(tried.user)).queries.auth.addCodeTries(tried.user.id, 1);
  return tried;
}

/** Refuses a wrong code and leaves a right one unspent, so that the app can ask for it first. */
export async function checkCode(context: Context, email: string, code: string): Promise<void> {
  await atEvenPace(matchCode(context, email, code));
}

export async function confirmReset(
  context: Context,
  { email, code, password }: ResetConfirmation,
  source: Required<Source>,
): Promise<void> {
  // The code first: judging a password holds up the whole process, so a stranger cannot ask for it.
  const { user, hash } = await atEvenPace(matchCode(context, email, code));
  const passwordHash = await hashNewPassword(password, email);
  await write(context, { user, scope: scopeOf(user) }, async ({ db, audit }) => {
    if ((await db.codes.remove({ id: user.id, hash })) === 0) throw wrongCode();
    await db.users.update({ id: user.id }, { passwordHash });
    await db.sessions.remove({ userId: user.id });
    const action = user.passwordHash ? 'user.reset_password' : 'user.accept_invitation';
    audit({ action, recordId: user.id });
  });
  await trustAfresh(context, email, source);
}
