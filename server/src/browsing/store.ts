export type BrowsingQueries = object;

export const browsingQueries = (): BrowsingQueries => ({});
