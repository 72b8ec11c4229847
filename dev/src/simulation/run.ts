// npm run simulate -- [--schedules 10000] [--first SEED]
import { parseArgs } from 'node:util';
import { simulate } from './schedule';
import { startSimulatedServer } from './server';

const REPORT_EVERY = 250;

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    first: { type: 'string', default: '1' },
  },
});
if (!Object.values(values).every((value) => /^[1-9]\d*$/.test(value))) {
  throw new Error('--schedules and --first take whole numbers from 1.');
}
const [first, total] = [Number(values.first), Number(values.schedules)];

const server = await startSimulatedServer();
const interruption = new AbortController();
process.once('SIGINT', () => interruption.abort());
const seeds = { first, total, stop: interruption.signal };
let shown = 0;
const { done, failures, tally } = await simulate(server, seeds, (finished, soFar) => {
  for (const failure of soFar.slice(shown)) console.error(failure);
  shown = soFar.length;
  if (finished % REPORT_EVERY === 0) console.log(`${finished} of ${total}`);
});
await server.stop();

console.table(Object.fromEntries(Object.entries(tally).sort()));
console.log(`${done} schedules from seed ${first}: ${failures.length} failures.`);
process.exitCode = failures.length > 0 ? 1 : 0;
