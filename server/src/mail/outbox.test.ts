import { freePort, ok, startMailbox } from '@porchlight/dev/testing';
import { codeIn } from '@porchlight/dev/testing/codes';
import { startTestServer } from '@porchlight/dev/testing/testServer';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DAY } from '../auth/limits';
import { pruneExpired } from '../auth/prune';
import { smtpMailer } from './mailer';
import { sendDueMail } from './outbox';

const PATIENCE = { timeout: 20_000 };

describe.each(['memory', 'postgres'])('mail over SMTP, on %s', (kind) => {
  async function start() {
    const port = await freePort();
    const mailer = smtpMailer({ smtpUrl: `smtp://127.0.0.1:${port}`, mailFrom: 'app@example.org' });
    const log = [];
    const server = await startTestServer(kind, {
      mailer,
      logTo: { write: (line) => log.push(line) },
    });
    onTestFinished(server.stop);
    const { id, advocate } = await server.addDistrict();
    const { email } = advocate;
    return {
      server,
      email,
      log,
      outbox: server.context.store.scoped({ districtId: id }).outbox,
      confirm: (code) =>
        server.nobody.post('/auth/reset/confirm', {
          email,
          code,
          password: 'seven lanterns in a row',
        }),
      async openMailbox() {
        const mailbox = await startMailbox(port);
        onTestFinished(mailbox.stop);
        return mailbox;
      },
    };
  }

  test('a reset code arrives and works, and its address is never logged', async () => {
    const { server, email, log, confirm, openMailbox } = await start();
    const mailbox = await openMailbox();
    await ok(server.nobody.post('/auth/reset', { email }));
    const mail = await mailbox.take(email);
    expect(mail.subject).toBe('Reset your Porchlight password');
    expect((await confirm(codeIn(mail))).status).toBe(204);
    expect(log.join()).not.toContain(email);
  });

  test('after a day’s outage the mail goes once, with a code that is still good', async () => {
    const { server, email, log, outbox, confirm, openMailbox } = await start();
    expect((await server.nobody.post('/auth/reset', { email })).status).toBe(202);
    await expect.poll(() => log.join(), PATIENCE).toContain('sending a mail');

    const mailbox = await openMailbox();
    server.clock.aheadMs = DAY;
    await pruneExpired(server.context);
    await Promise.all([1, 2, 3, 4].map(() => sendDueMail(server.context)));
    await expect.poll(() => outbox.count({}), PATIENCE).toBe(0);
    expect(mailbox.mails).toHaveLength(1);
    expect((await confirm(codeIn(mailbox.mails[0]))).status).toBe(204);
  });
});
