import { execFile } from 'node:child_process';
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

function buildTiles(args: string[], cwd: string) {
  const library = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const command = [join(library, 'bin/valhalla-cli.js'), 'build_tiles', ...args];
  return promisify(execFile)(process.execPath, command, { cwd });
}

/** Builds the router's graph. Answers false on a machine that Valhalla has no binary for. */
export async function buildGraph({ file, format }: Extract, mapFolder: string): Promise<boolean> {
  const version = await buildTiles(['--version'], mapFolder).catch(() => null);
  if (!version?.stdout) return false;

  // Valhalla tells the format by the file's name.
  const [input, settings] = [
    join(mapFolder, `extract.${format}`),
    join(mapFolder, 'valhalla.json'),
  ];
  await symlink(resolve(file), input);
  await writeFile(settings, JSON.stringify(valhallaConfig(mapFolder)));
  // Its launcher reports success even after a crash, which shows only in what it printed.
  const { stderr } = await buildTiles(['--config', settings, input], mapFolder).catch(
    (error: Error) => ({ stderr: error.message }),
  );
  if (stderr) throw new Error(`The roads in ${file} could not be prepared. ${stderr.trim()}`);
  await Promise.all([rm(input), rm(settings)]);
  return true;
}
