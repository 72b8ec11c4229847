// Fails if a production bundle holds anything from dev/. It reads the bundlers' own source maps.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FROM_DEV = /^[./]*dev\/|@porchlight\/dev/;

for (const folder of process.argv.slice(2)) {
  const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
  if (!sources.some((source) => /^[./]*domain\//.test(source))) {
    throw new Error(`${folder} has no source map that names our own files.`);
  }
  const strays = sources.filter((source) => FROM_DEV.test(source));
  if (strays.length > 0) throw new Error(`${folder} holds ${strays.join(', ')}.`);
  console.log(`${folder}: ${sources.length} source files, none from dev/`);
}
