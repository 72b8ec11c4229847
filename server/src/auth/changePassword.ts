import { refuse, type PasswordChange } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { write } from '../writing/write';
import { guessesFrom, markFamiliar, tryGuess, type Source } from './guessing';
import { hashNewPassword } from './passwords';

const wrongPassword = () =>
  refuse.invalid({ currentPassword: 'That is not your current password. Try again.' });

/** Ends every session but the caller's. */
export async function changePassword(
  context: Context,
  caller: Caller,
  { currentPassword, password }: PasswordChange,
  source: Source,
): Promise<void> {
  const { id, email } = caller.user;
  const user = await context.store.scoped(caller.scope).users.first({ id });
  const allowances = [guessesFrom('password', email, caller.sessionId)];
  const matches = await tryGuess(context, allowances, user?.passwordHash, currentPassword);
  if (!user || !matches) throw wrongPassword();

  const passwordHash = await hashNewPassword(password, email);
  await write(context, caller, async ({ db, audit }) => {
    const changed = await db.users.update(
      { id, passwordHash: user.passwordHash },
      { passwordHash },
    );
    if (changed.length === 0) throw wrongPassword();
    await db.sessions.remove({ userId: id, id: { not: caller.sessionId } });
    await db.codes.remove({ id });
    audit({ action: 'user.change_password', recordId: id });
  });
  await markFamiliar(context, { email, passwordHash }, source);
}
