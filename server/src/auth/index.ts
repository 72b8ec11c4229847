import type { Feature } from '../feature';
import { MINUTE } from './limits';
import { passwordEndpoints } from './passwordEndpoints';
import { pruneExpired } from './prune';
import { sessionEndpoints } from './sessionEndpoints';

export const auth: Feature = {
  endpoints: [...sessionEndpoints, ...passwordEndpoints],
  jobs: [{ name: 'prune sessions and codes', everyMs: 10 * MINUTE, run: pruneExpired }],
};
