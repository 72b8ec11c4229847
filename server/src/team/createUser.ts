import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { User } from '@porchlight/domain';
import type { Context } from '../context';
import { write } from '../writing/write';

export type NewUser = Pick<User, 'districtId' | 'email' | 'name' | 'role'> & { password?: string };

export async function createUser(context: Context, { password, ...input }: NewUser): Promise<User> {
  const passwordHash = password ? await hash(password) : null;
  const author = { user: null, scope: { districtId: input.districtId } };
  return write(context, author, async ({ db, now, audit }) => {
    const user = { ...input, id: randomUUID(), active: true, createdAt: now };
    await db.users.save([{ ...user, passwordHash, lastSyncAt: null }]);
    audit({ action: 'user.create', recordId: user.id });
    return user;
  });
}
