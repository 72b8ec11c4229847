// Leaky buckets, kept in the database so that every server process draws on the same ones.
import type { Refusal } from '@porchlight/domain';
import type { CoreContext } from '../context';
import { EVERY_DISTRICT } from '../store/types';
import { after, msBetween, type Rate } from './limits';
import { hashToken } from './tokens';

const LONG_AGO = new Date(0).toISOString();

export interface Allowance extends Rate {
  id: string;
  refusal: (waitMs: number) => Refusal;
}

/** Hashed, since people type all sorts of things into an email field. */
export const keyOf = (...parts: string[]) => hashToken(parts.join(' '));

/** Takes `cost` from each allowance. If one is empty it takes nothing, and throws. 0 only asks. */
export function spend(context: CoreContext, allowances: Allowance[], cost: 0 | 1): Promise<void> {
  return context.store.transaction(async (scoped) => {
    const db = scoped(EVERY_DISTRICT);
    const now = context.now();
    const spent = [];
    for (const { id, burst, refillMs, refusal } of allowances) {
      const { fullAt } = await db.queries.auth.holdAllowance({ id, fullAt: LONG_AGO });
      const owedMs = Math.max(0, msBetween(now, fullAt)) + refillMs;
      if (owedMs > burst * refillMs) throw refusal(owedMs - burst * refillMs);
      spent.push({ id, fullAt: after(now, owedMs) });
    }
    if (cost > 0) await db.allowances.save(spent);
  });
}

export async function refill(context: CoreContext, { id }: Allowance): Promise<void> {
  await context.store.scoped(EVERY_DISTRICT).allowances.remove({ id });
}
