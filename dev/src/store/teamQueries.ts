import type { TeamQueries } from '@porchlight/server/team/store';

export const teamQueries = (): TeamQueries => ({});
