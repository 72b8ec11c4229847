import type { CoreContext } from '../context';
import type { Feature } from '../feature';
import { EVERY_DISTRICT } from '../store/types';

// Longer than a device stays unlocked without the server. An older cursor only costs a reload.
const CURSOR_LIFETIME_MS = 45 * 86_400_000;

export async function pruneCursorTokens({ store, now }: CoreContext): Promise<void> {
  const oldest = new Date(Date.parse(now()) - CURSOR_LIFETIME_MS).toISOString();
  for (const { id, token } of await store.scoped(EVERY_DISTRICT).districts.find({})) {
    // The latest stays, or the first write after a quiet summer would reload every device.
    await store
      .scoped({ districtId: id })
      .cursorTokens.remove({ at: { lt: oldest }, id: { not: token } });
  }
}

export const writing: Feature = {
  jobs: [{ name: 'prune cursor tokens', everyMs: 3_600_000, run: pruneCursorTokens }],
};
