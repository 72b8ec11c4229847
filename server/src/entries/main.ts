import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { createServer } from '../createServer';
import { smtpMailer } from '../mail/mailer';
import { runEntry } from '../runEntry';
import { readSettings } from '../settings';
import { openPostgresStore } from '../store/postgresStore';

// Long enough for a year's export to finish.
const SHUTDOWN_GRACE_MS = 30_000;

await runEntry(async () => {
  const settings = readSettings(process.env, [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
  const store = await openPostgresStore(settings.databaseUrl);
  const { server } = await createServer({
    store,
    mailer: smtpMailer(settings),
    settings,
    webRoot: fileURLToPath(new URL('../../app/dist', import.meta.url)),
    logTo: process.stdout,
  });
  await server.listen({ host: settings.host, port: settings.port }).catch((error: Error) => {
    throw new Error(`HOST and PORT cannot be listened on: ${error.message}`);
  });
  closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
    if (err) server.log.error({ err }, 'stopping after a fault');
    await server.close();
    await store.close();
  });
});
