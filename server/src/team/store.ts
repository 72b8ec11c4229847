export type TeamQueries = object;

export const teamQueries = (): TeamQueries => ({});
