import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ownDatabase } from '../databases';

export const scratchDatabase = () => ownDatabase(`porchlight_test_${randomUUID().slice(0, 8)}`);

export async function scratchFolder() {
  const path = await mkdtemp(join(tmpdir(), 'porchlight-'));
  return { path, remove: () => rm(path, { recursive: true, force: true }) };
}

export { default as freePort } from 'get-port';
