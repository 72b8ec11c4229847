import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import type { Gzip } from './device.types';

// This runs on the thread that draws, so speed counts for more than the last few bytes.
const QUICKLY = { level: 3 } as const;

export const gzip: Gzip = {
  pack: async (text) => gzipSync(strToU8(text), QUICKLY),
  unpack: async (bytes) => strFromU8(gunzipSync(bytes)),
};
