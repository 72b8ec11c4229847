import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Mail } from '@porchlight/server/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const PATIENCE_MS = 20_000;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(port = 0) {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      mails.push({ to: envelope.rcptTo[0].address, subject, text });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  /** Waits for a mail to that address, and takes it out of the box. */
  async function take(to: string): Promise<Mail> {
    for (const started = Date.now(); Date.now() - started < PATIENCE_MS; await sleep(25)) {
      const index = mails.findIndex((mail) => mail.to === to);
      if (index >= 0) return mails.splice(index, 1)[0];
    }
    throw new Error(`No mail reached ${to}.`);
  }
  const stop = () => new Promise<void>((done) => smtp.close(done));
  return { url: `smtp://127.0.0.1:${smtp.server.address().port}`, mails, take, stop };
}
