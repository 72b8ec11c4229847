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

export function smtpMailer(settings: Pick<ProcessSettings, 'smtpUrl' | 'mailFrom'>): Mailer {
  return {
    async send(mail) {
      if (!settings.smtpUrl) throw new Error('SMTP_URL is not set.');
      await createTransport(settings.smtpUrl).sendMail({ ...mail, from: settings.mailFrom });
    },
  };
}
