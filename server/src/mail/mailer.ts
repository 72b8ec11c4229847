import { createTransport } from 'nodemailer';
import type { ProcessSettings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

// The library's own run to ten minutes, far past the outbox's claim on a mail.
const TIMEOUTS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 20_000,
};

export function smtpMailer(settings: Pick<ProcessSettings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const { smtpUrl: url, mailFrom: from } = settings;
  return {
    async send(mail) {
      await createTransport({ url, ...TIMEOUTS }).sendMail({ ...mail, from });
    },
  };
}
