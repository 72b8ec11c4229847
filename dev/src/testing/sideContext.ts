import { openPostgresStore } from '@porchlight/server';
import { createContext, type Context } from '@porchlight/server/context';
import { smtpMailer } from '@porchlight/server/mail/mailer';
import { readSettings } from '@porchlight/server/settings';

/** Reaches a running server's database and data folder directly, as an admin command does. */
export async function withContextFor<Result>(
  env: NodeJS.ProcessEnv,
  work: (context: Context) => Promise<Result>,
) {
  const settings = readSettings(env, ['DATABASE_URL']);
  const store = await openPostgresStore(settings.databaseUrl);
  const context = createContext({
    store,
    settings,
    mailer: smtpMailer(settings),
    reportFault: console.error,
  });
  try {
    return await work(context);
  } finally {
    await context.geo.close();
    await store.close();
  }
}
