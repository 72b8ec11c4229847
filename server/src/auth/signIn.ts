import { refuse, type Credentials } from '@porchlight/domain';
import type { Context } from '../context';
import { EVERY_DISTRICT } from '../store/types';
import { guessesAllowed, markFamiliar, tryGuess, type Source } from './guessing';
import { startSession, type IssuedTokens } from './sessions';

const wrongCredentials = () =>
  refuse.noSession(
    'That email or password is incorrect. Try again, or reset your password.',
    'wrong_credentials',
  );

export const findActiveUser = (context: Context, email: string) =>
  context.store.scoped(EVERY_DISTRICT).users.first({ email, active: true });

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  source: Source,
  device: string,
): Promise<IssuedTokens> {
  const user = await findActiveUser(context, email);
  const allowances = await guessesAllowed(context, 'password', user ?? { email }, source);
  const matches = await tryGuess(context, allowances, user?.passwordHash, password);
  if (!user || !matches) throw wrongCredentials();
  await markFamiliar(context, user, source);

  const { districtId, id, passwordHash } = user;
  return context.store.transaction(async (scoped) => {
    const db = scoped({ districtId });
    // Holds the user's row, so that a session cannot slip past a password change under way.
    const [held] = await db.users.update({ id, passwordHash, active: true }, { active: true });
    if (!held) throw wrongCredentials();
    return startSession(db, held, device, context.now());
  });
}
