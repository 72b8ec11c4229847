import { execFile, type ExecException } from 'node:child_process';
import { rm, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import type { Extract } from '../extract/elements';
import config from './valhalla.json';

export const graphFolder = (mapFolder: string) => join(mapFolder, 'roads');

export function valhallaConfig(mapFolder: string) {
  return { ...config, mjolnir: { ...config.mjolnir, tile_dir: graphFolder(mapFolder) } };
}

const run = promisify(execFile);

/** It is run directly, because the package's launcher reports a crash as a success. */
async function findBuilder(): Promise<string> {
  const library = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const launcher = join(library, 'bin/valhalla-cli.js');
  const { stdout } = await run(process.execPath, [launcher, 'print_bin_path']);
  const builder = join(stdout.trim(), 'valhalla_build_tiles');
  await run(builder, ['--version']);
  return builder;
}

/** Builds the router's graph. Answers false on a machine that Valhalla has no binary for. */
export async function buildGraph(
  { file, format }: Extract,
  mapFolder: string,
  signal: AbortSignal,
): Promise<boolean> {
  const builder = await findBuilder().catch(() => null);
  if (!builder) return false;

  // Valhalla tells the format by the file's name.
  const [input, settings] = [
    join(mapFolder, `extract.${format}`),
    join(mapFolder, 'valhalla.json'),
  ];
  await symlink(resolve(file), input);
  await writeFile(settings, JSON.stringify(valhallaConfig(mapFolder)));
  await run(builder, ['--config', settings, input], {
    cwd: mapFolder,
    signal,
    killSignal: 'SIGKILL',
  }).catch((cause: ExecException) => {
    const detail = cause.stderr?.trim() || `Valhalla ended with ${cause.signal ?? cause.code}.`;
    throw new Error(`The roads in ${file} could not be prepared. ${detail}`, { cause });
  });
  await Promise.all([rm(input), rm(settings)]);
  return true;
}
