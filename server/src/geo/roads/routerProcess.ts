import { fork } from 'node:child_process';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { ROUTER_THREADS, type Question, type Reply, type RoadEngine } from './protocol';

/** No question takes this long, so a router that is silent for longer has hung. */
const HUNG_AFTER_MS = 60_000;
const IDLE_AFTER_MS = 15 * 60_000;
/** A router that could not start is not tried again at once. */
const FAILED_START_PAUSE_MS = 3000;

// The build puts every entry beside this code. Development and tests run the source.
const ENTRY = import.meta.url.endsWith('.ts')
  ? { path: '../../entries/router.ts', execArgv: ['--import', 'tsx'] }
  : { path: './router.js', execArgv: [] };

function startProcess(mapFolder: string, onEnd: (couldStart: boolean) => void) {
  const entry = fileURLToPath(new URL(ENTRY.path, import.meta.url));
  const child = fork(entry, [mapFolder], {
    cwd: dirname(entry),
    execArgv: ENTRY.execArgv,
    env: { ...process.env, UV_THREADPOOL_SIZE: String(ROUTER_THREADS) },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const waiting = new Map<number, (reply: Reply) => void>();
  const kill = () => child.kill('SIGKILL');
  let lastId = 0;
  let watchdog: NodeJS.Timeout | undefined;

  function watch() {
    clearTimeout(watchdog);
    watchdog = setTimeout(kill, waiting.size > 0 ? HUNG_AFTER_MS : IDLE_AFTER_MS).unref();
  }

  child.on('message', (reply: Reply) => {
    waiting.get(reply.id)?.(reply);
    waiting.delete(reply.id);
    watch();
  });
  child.on('error', kill);
  const ended = new Promise<void>((done) =>
    child.on('close', (code, signal) => {
      clearTimeout(watchdog);
      onEnd(code === null);
      for (const [id, settle] of waiting)
        settle({ id, failure: `it ended with ${code ?? signal}` });
      done();
    }),
  );

  const ask = <Answer>(question: Question) =>
    new Promise<Answer>((resolve, reject) => {
      waiting.set(++lastId, ({ answer, failure }) =>
        failure ? reject(new Error(`The router failed: ${failure}`)) : resolve(answer as Answer),
      );
      if (waiting.size === 1) watch();
      child.send({ id: lastId, ...question });
    });

  function stop() {
    kill();
    return ended;
  }
  return { ask, stop };
}

export interface Router extends RoadEngine {
  stop(): Promise<void>;
}

/** One map's router. Its process starts with the first question, and again after it has ended. */
export function createRouter(mapFolder: string): Router {
  let running: ReturnType<typeof startProcess> | undefined;
  let pausedUntil = 0;

  async function ask<Answer>(question: Question) {
    if (performance.now() < pausedUntil) throw new Error('The router is not running.');
    running ??= startProcess(mapFolder, (couldStart) => {
      running = undefined;
      if (!couldStart) pausedUntil = performance.now() + FAILED_START_PAUSE_MS;
    });
    return running.ask<Answer>(question);
  }

  return {
    legs: (trips) => ask({ trips }),
    matrix: (points) => ask({ points }),
    async stop() {
      pausedUntil = Infinity;
      await running?.stop();
    },
  };
}
