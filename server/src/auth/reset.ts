import { setTimeout as sleep } from 'node:timers/promises';
import type { ResetConfirmation } from '@porchlight/domain';
import { scopeOf, type Context } from '../context';
import { TooSoon } from '../http/tooSoon';
import { queueCode, sendDueMail } from '../mail/outbox';
import { write } from '../writing/write';
import { keyOf, refill, spend } from './allowances';
import {
  guessesAllowed,
  guessesFrom,
  markFamiliar,
  triesAtCode,
  tryGuess,
  wrongCode,
  type Source,
} from './guessing';
import { EVEN_REPLY_MS, RATES } from './limits';
import { hashNewPassword } from './passwords';
import { findActiveUser } from './signIn';

function atEvenPace<Result>(work: Promise<Result>): Promise<Result> {
  const floor = sleep(EVEN_REPLY_MS);
  return work.finally(() => floor);
}

/** Counted apart by who asks, so that a stranger cannot stop a coordinator's invitations. */
export async function allowNewCode(
  context: Context,
  email: string,
  asker: 'anyone' | 'coordinator',
) {
  const refusal = (waitMs: number) => new TooSoon('Several codes have just gone out.', waitMs);
  await spend(context, [{ id: keyOf(asker, email), ...RATES.newCodes, refusal }], 1);
  await refill(context, triesAtCode(email));
}

async function queueReset(context: Context, email: string) {
  await allowNewCode(context, email, 'anyone');
  const user = await findActiveUser(context, email);
  if (!user) return undefined;
  await context.store.transaction((scoped) =>
    queueCode(scoped(scopeOf(user)), user, context.now()),
  );
  return user;
}

/** Past the limit nothing is sent, and the last code stays good. */
export async function requestReset(context: Context, email: string): Promise<void> {
  const user = await atEvenPace(queueReset(context, email)).catch((error: unknown) => {
    if (!(error instanceof TooSoon)) throw error;
  });
  if (user) setImmediate(() => sendDueMail(context, user.id));
}

type CodeGuess = Omit<ResetConfirmation, 'password'>;

async function matchCode(context: Context, { email, code }: CodeGuess, source: Source) {
  const user = await findActiveUser(context, email);
  const live = { expiresAt: { gt: context.now() } };
  const sent =
    user && (await context.store.scoped(scopeOf(user)).codes.first({ id: user.id, ...live }));
  const allowances = await guessesAllowed(context, 'code', user ?? { email }, source);
  const matches = await tryGuess(context, [...allowances, triesAtCode(email)], sent?.hash, code);
  if (!sent || !matches) throw wrongCode();
  return { user, hash: sent.hash };
}

/** Refuses a wrong code and leaves a right one unspent, so that the app can ask for it first. */
export async function checkCode(context: Context, guess: CodeGuess, source: Source): Promise<void> {
  await atEvenPace(matchCode(context, guess, source));
}

export async function confirmReset(
  context: Context,
  { email, code, password }: ResetConfirmation,
  source: Source,
): Promise<void> {
  // The code first: judging a password holds up the whole process, so a stranger cannot ask for it.
  const { user, hash } = await atEvenPace(matchCode(context, { email, code }, source));
  const passwordHash = await hashNewPassword(password, email);
  await write(context, { user, scope: scopeOf(user) }, async ({ db, audit }) => {
    if ((await db.codes.remove({ id: user.id, hash })) === 0) throw wrongCode();
    await db.users.update({ id: user.id }, { passwordHash });
    await db.sessions.remove({ userId: user.id });
    const action = user.passwordHash ? 'user.reset_password' : 'user.accept_invitation';
    audit({ action, recordId: user.id });
  });
  // They have proved that the mailbox is theirs, so they can sign in at once.
  await markFamiliar(context, { email, passwordHash }, source);
  await refill(context, guessesFrom('password', email, source.deviceKey));
  await refill(context, guessesFrom('password', email, source.network));
}
