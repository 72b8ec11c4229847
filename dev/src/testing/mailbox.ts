import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@porchlight/server/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { takeMail } from './codes';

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

  const take = (to: string) => takeMail(mails, to);
  const stop = () => new Promise<void>((done) => smtp.close(done));
  return { url: `smtp://127.0.0.1:${smtp.server.address().port}`, mails, take, stop };
}
