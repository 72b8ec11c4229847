export type AuthQueries = object;

export const authQueries = (): AuthQueries => ({});
