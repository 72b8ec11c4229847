// Bundles our own code, the domain included. Libraries stay in node_modules.
import { readdirSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: readdirSync('src/entries').map((name) => `src/entries/${name}`),
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  packages: 'external',
  alias: { '@porchlight/domain': '../domain/src/index.ts' },
  sourcemap: true,
});
