import { randomUUID } from 'node:crypto';
import { verify } from '@node-rs/argon2';
import { field, refuse, type SignInRequest } from '@porchlight/domain';
import Joi from 'joi';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { EVERY_DISTRICT } from '../store/types';
import { toUser } from '../team/rows';
import { hashToken } from './authenticate';

const ACCESS_LIFETIME_MS = 15 * 60_000;

export const auth: Feature = {
  endpoints: [
    endpoint({
      method: 'POST',
      url: '/auth/login',
      summary: 'Sign in',
      access: 'public',
      body: Joi.object<SignInRequest>({
        email: field.email().required(),
        password: Joi.string().required(),
      }),
      async handle({ context, body }) {
        const db = context.store.scoped(EVERY_DISTRICT);
        const user = await db.users.first({ email: body.email, active: true });
        if (!user?.passwordHash || !(await verify(user.passwordHash, body.password))) {
          throw refuse.noSession('That email and password do not match.', 'wrong_credentials');
        }
        const accessToken = randomUUID();
        const accessExpiresAt = new Date(
          Date.parse(context.now()) + ACCESS_LIFETIME_MS,
        ).toISOString();
        await db.sessions.save([
          {
            districtId: user.districtId,
            id: randomUUID(),
            userId: user.id,
            accessHash: hashToken(accessToken),
            accessExpiresAt,
          },
        ]);
        return { accessToken, user: toUser(user) };
      },
    }),
  ],
};
