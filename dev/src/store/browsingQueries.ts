import type { BrowsingQueries } from '@porchlight/server/browsing/store';

export const browsingQueries = (): BrowsingQueries => ({});
