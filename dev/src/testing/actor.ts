import { randomUUID } from 'node:crypto';
import { dateIn } from '@porchlight/domain';

export const TEST_PASSWORD = 'a quiet porch at dusk';
export const TEST_TIME_ZONE = 'America/Los_Angeles';

export const today = () => dateIn(TEST_TIME_ZONE, Date.now());
export const newEmail = (role: string) => `${role}-${randomUUID().slice(0, 8)}@example.org`;

/** Calls the API over real HTTP. A refusal is a reply like any other. */
export function apiAt(baseUrl: string, accessToken?: string) {
  const send =
    (method: string) =>
    async (path: string, body?: unknown, headers = {}) => {
      const reply = await fetch(`${baseUrl}/api${path}`, {
        method,
        headers: {
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: body === undefined ? undefined : JSON.stringify(body),
      });
      const bytes = Buffer.from(await reply.arrayBuffer());
      const isJson = bytes.length > 0 && reply.headers.get('content-type')?.includes('json');
      return {
        status: reply.status,
        headers: reply.headers,
        bytes,
        body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
      };
    };
  return {
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

/** The body of a call that must succeed. */
export async function ok(call: ReturnType<ReturnType<typeof apiAt>['get']>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

export async function signInAt(baseUrl: string, email: string, password = TEST_PASSWORD) {
  const { user, accessToken, refreshToken } = await ok(
    apiAt(baseUrl).post('/auth/login', { email, password }),
  );
  return {
    ...apiAt(baseUrl, accessToken),
    user,
    id: user.id,
    email,
    password,
    accessToken,
    refreshToken,
  };
}

export type Actor = Awaited<ReturnType<typeof signInAt>>;
