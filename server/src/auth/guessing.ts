// Slows the guessing of one account's password or mailed code. Counts are kept by the address typed,
// whether or not it has an account, and never by network alone: a whole school shares one.
import { refuse } from '@porchlight/domain';
import type { Context } from '../context';
import { TooSoon } from '../http/tooSoon';
import { EVERY_DISTRICT } from '../store/types';
import { keyOf, spend, type Allowance } from './allowances';
import { after, LIFETIMES, RATES } from './limits';
import { secretMatches } from './passwords';

type Secret = keyof typeof RATES.guesses;

/** Where a guess comes from. */
export interface Source {
  network: string;
  /** Something that only one device holds. */
  deviceKey: string;
}

/** An address without an account has no hash. */
interface Target {
  email: string;
  passwordHash?: string | null;
}

// Tied to the password, so that a new one also forgets the places of whoever knew the old.
const familiarKey = ({ passwordHash }: Target, place: string) => keyOf(passwordHash ?? '', place);

/** From now on, guesses made elsewhere do not count against this device or its network. */
export function markFamiliar(context: Context, user: Target, source: Source): Promise<void> {
  const expiresAt = after(context.now(), LIFETIMES.familiarSource);
  const ids = [source.deviceKey, source.network].map((place) => familiarKey(user, place));
  const { familiarSources } = context.store.scoped(EVERY_DISTRICT);
  return familiarSources.save(ids.map((id) => ({ id, expiresAt })));
}

const tooManyWrong = (secret: Secret) => (waitMs: number) =>
  new TooSoon(`Too many wrong ${secret}s.`, waitMs);

export const guessesFrom = (secret: Secret, email: string, place: string): Allowance => ({
  id: keyOf(secret, email, place),
  ...RATES.guesses[secret].fromOneSource,
  refusal: tooManyWrong(secret),
});

export async function guessesAllowed(
  context: Context,
  secret: Secret,
  target: Target,
  { deviceKey, network }: Source,
): Promise<Allowance[]> {
  const { familiarSources } = context.store.scoped(EVERY_DISTRICT);
  const from = (place: string) => guessesFrom(secret, target.email, place);
  for (const place of [deviceKey, network]) {
    const mark = { id: familiarKey(target, place), expiresAt: { gt: context.now() } };
    if (await familiarSources.first(mark)) return [from(place)];
  }
  return [from(network), { ...from('strangers'), ...RATES.guesses[secret].fromStrangers }];
}

export const wrongCode = () =>
  refuse.invalid({ code: 'That code is wrong or has expired. Check it, or ask for a new one.' });

/** Refill it with each new code. */
export const triesAtCode = (email: string): Allowance => ({
  id: keyOf('tries', email),
  ...RATES.triesAtOneCode,
  refusal: wrongCode,
});

/** Only a wrong guess is counted. */
export async function tryGuess(
  context: Context,
  allowances: Allowance[],
  hash: string | null | undefined,
  guess: string,
): Promise<boolean> {
  await spend(context, allowances, 0);
  const matches = await secretMatches(hash, guess);
  // Asked again, so that of many guesses sent at once only the first few learn their verdict.
  await spend(context, allowances, matches ? 0 : 1);
  return matches;
}
