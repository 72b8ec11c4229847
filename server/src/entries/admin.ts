import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createContext } from '../context';
import { commands } from '../features';
import { smtpMailer } from '../mail/mailer';
import { runEntry } from '../runEntry';
import { readSettings } from '../settings';
import { openPostgresStore } from '../store/postgresStore';

await runEntry(async () => {
  const [name, ...args] = process.argv.slice(2);
  const command = commands.find((candidate) => candidate.name === name);
  if (!command || args.includes('--help')) {
    const usages = commands.map((known) => `  npm run -s admin -- ${known.name} ${known.usage}`);
    throw new Error(['Usage:', ...usages].join('\n'));
  }
  const { values, positionals } = parseArgs({
    args,
    options: command.options,
    allowPositionals: true,
  });
  if (positionals.length > 0 && !command.takesFile) {
    throw new Error(`"${positionals[0]}" follows no option. Put a value with spaces in quotes.`);
  }
  const settings = readSettings(process.env, ['DATABASE_URL', ...(command.needs?.(values) ?? [])]);
  const store = await openPostgresStore(settings.databaseUrl);
  const context = createContext({
    store,
    mailer: smtpMailer(settings),
    settings,
    reportFault: (error, during) => console.error(`${during}: ${String(error)}`),
  });
  // npm runs scripts from the repository's root; a path is meant from where it was typed.
  const files = positionals.map((path) => resolve(process.env.INIT_CWD ?? '', path));
  try {
    console.log(JSON.stringify(await command.run(context, values, files), null, 2));
  } finally {
    await context.geo.close();
    await store.close();
  }
});
