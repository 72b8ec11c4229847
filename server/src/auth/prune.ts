import type { Context } from '../context';
import { EVERY_DISTRICT } from '../store/types';
import { after, LIFETIMES } from './limits';

export async function pruneExpired(context: Context): Promise<void> {
  const db = context.store.scoped(EVERY_DISTRICT);
  const now = context.now();
  const expired = { expiresAt: { lte: now } };
  await db.accessTokens.remove(expired);
  await db.sessions.remove(expired);
  await db.familiarSources.remove(expired);
  await db.allowances.remove({ fullAt: { lte: now } });
  // An expired code's row stays for as long as its mail could still be tried again.
  const givenUp = { lte: after(now, -LIFETIMES.unsentMail) };
  await db.outbox.remove({ queuedAt: givenUp });
  await db.codes.remove({ expiresAt: givenUp });
}
