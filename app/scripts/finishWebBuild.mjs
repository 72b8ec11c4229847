// Adds what `expo export` leaves out: the service worker, and compressed copies for the server.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const [folder] = process.argv.slice(2);

const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,json,ttf,png,ico}'],
  // By default it skips paths through node_modules, where the fonts are.
  globIgnores: [],
  swDest: `${folder}/sw.js`,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  inlineWorkboxRuntime: true,
  skipWaiting: true,
  clientsClaim: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };
const files = (await readdir(folder, { recursive: true })).filter((name) =>
  /\.(js|css|ttf)$/.test(name),
);
await Promise.all(
  files.map(async (name) => {
    const bytes = await readFile(`${folder}/${name}`);
    await writeFile(`${folder}/${name}.br`, await promisify(brotliCompress)(bytes, brotli));
    await writeFile(`${folder}/${name}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  }),
);
