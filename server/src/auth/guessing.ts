// Slows the guessing of one account's password. Counts are kept by the address typed, whether or
// not it has an account, and never by network alone: a whole school shares one.
import { countOf, refuse } from '@porchlight/domain';
import type { Context } from '../context';
import { EVERY_DISTRICT } from '../store/types';
import { keyOf, spend, type Allowance } from './allowances';
import { after, LIFETIMES, RATES, SECOND } from './limits';
import { secretMatches } from './passwords';

/** Where a guess comes from. */
export interface Source {
  network: string;
  /** Something that only one device holds. */
  deviceKey?: string;
}

/** From now on, strangers' guesses do not count against this network or device. */
export function markFamiliar(context: Context, email: string, place: string): Promise<void> {
  const expiresAt = after(context.now(), LIFETIMES.familiarSource);
  const { familiarSources } = context.store.scoped(EVERY_DISTRICT);
  return familiarSources.save([{ id: keyOf(email, place), expiresAt }]);
}

export const guessesFrom = (email: string, place: string): Allowance => ({
  id: keyOf(email, place),
  ...RATES.guessesFromOneSource,
});

const guessesFromStrangers = (email: string): Allowance => ({
  id: keyOf('strangers', email),
  ...RATES.guessesFromStrangers,
});

export async function guessesAllowed(context: Context, email: string, source: Source) {
  const { familiarSources } = context.store.scoped(EVERY_DISTRICT);
  const { network, deviceKey } = source;
  for (const place of deviceKey ? [deviceKey, network] : [network]) {
    const own = guessesFrom(email, place);
    if (await familiarSources.first({ id: own.id, expiresAt: { gt: context.now() } })) return [own];
  }
  return [guessesFrom(email, network), guessesFromStrangers(email)];
}

/** For someone who has just proved that the mailbox is theirs: they can sign in at once. */
export async function trustAfresh(context: Context, email: string, source: Required<Source>) {
  await markFamiliar(context, email, source.network);
  await markFamiliar(context, email, source.deviceKey);
  const { id } = guessesFrom(email, source.network);
  await context.store.scoped(EVERY_DISTRICT).allowances.remove({ id });
}

async function spendOrRefuse(context: Context, allowances: Allowance[], cost: 0 | 1) {
  const waitMs = await spend(context, allowances, cost);
  if (waitMs === 0) return;
  const wait = countOf(Math.ceil(waitMs / SECOND), 'second');
  throw refuse.tooOften(`Too many wrong passwords. Try again in ${wait}, or reset your password.`);
}

/** Only a wrong password is counted. */
export async function tryPassword(
  context: Context,
  allowances: Allowance[],
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  await spendOrRefuse(context, allowances, 0);
  const matches = await secretMatches(passwordHash, password);
  // Asked again, so that of many guesses sent at once only the first few learn their verdict.
  await spendOrRefuse(context, allowances, matches ? 0 : 1);
  return matches;
}
