// Valhalla ties up Node's thread pool and can abort, so each map's engine has a process to itself.
import { openEngine } from '../geo/roads/engine';
import type { Question, Reply } from '../geo/roads/protocol';
import { runEntry } from '../runEntry';

// An ordinary exit would wait for the search under way.
const endWithServer = () => process.kill(process.pid, 'SIGKILL');
process.on('disconnect', endWithServer);

const reply = (message: Reply) => process.send?.(message);

await runEntry(async () => {
  const engine = openEngine(process.argv[2] ?? '');
  process.on('message', ({ id, ...question }: Question & { id: number }) => {
    ('trips' in question ? engine.legs(question.trips) : engine.matrix(question.points)).then(
      (answer) => reply({ id, answer }),
      (error: unknown) => reply({ id, failure: String(error) }),
    );
  });
});
