import type { AuthQueries } from '@porchlight/server/auth/store';

export const authQueries = (): AuthQueries => ({});
