import { createHash, createHmac, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** A refresh token is `family.secret`. The family stays for the whole session. */
export const firstRefreshToken = () => `${randomToken()}.${randomToken()}`;

const familyOf = (refreshToken: string) => refreshToken.replace(/\..*/s, '');

export const familyHashOf = (refreshToken: string) => hashToken(familyOf(refreshToken));

/** Derived, so that a repeated refresh gets the same successor although only its hash is stored. */
export function nextRefreshToken(refreshToken: string, salt: string): string {
  const secret = createHmac('sha256', salt).update(refreshToken).digest('base64url');
  return `${familyOf(refreshToken)}.${secret}`;
}
