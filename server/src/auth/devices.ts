import { field, refuse } from '@porchlight/domain';
import type { Page, PageRequest, SignedInDevice } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';
import { endSession } from './sessions';

const readCursor = cursorReader(field.instant(), field.id());

export async function listDevices(
  context: Context,
  { user, scope, sessionId }: Caller,
  { cursor, limit }: PageRequest,
): Promise<Page<SignedInDevice>> {
  const sessions = await context.store.scoped(scope).sessions.find(
    { userId: user.id, expiresAt: { gt: context.now() } },
    {
      orderBy: ['createdAt', 'id'],
      descending: true,
      after: readCursor(cursor),
      limit: limit + 1,
    },
  );
  const devices = sessions.map(({ id, device, createdAt, refreshedAt }) => ({
    id,
    name: device,
    signedInAt: createdAt,
    lastActiveAt: refreshedAt,
    current: id === sessionId,
  }));
  return pageOf(devices, limit, ({ signedInAt, id }) => [signedInAt, id]);
}

export async function signOutDevice(context: Context, { user }: Caller, id: string): Promise<void> {
  const session = { districtId: user.districtId, userId: user.id, id };
  if (!(await endSession(context, session, 'end'))) throw refuse.notFound('device');
}
