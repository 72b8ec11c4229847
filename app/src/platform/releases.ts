/** A phone gets new releases from its app store, so there is nothing to watch for. */
export const watchForReleases: (onReady: (install: () => void) => void) => void = () => {};
