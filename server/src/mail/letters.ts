// No name goes into a letter. So nobody can use an invitation to mail words of their own, and the
// code is the only long number, which is how a phone finds it to fill it in.
import { DAY, LIFETIMES, MINUTE } from '../auth/limits';
import type { Mail } from './mailer';

export interface Letter {
  codeLifetimeMs: number;
  write: (code: string, publicUrl: string) => Omit<Mail, 'to'>;
}

const paragraphs = (...texts: string[]) => `${texts.join('\n\n')}\n`;

export const INVITATION: Letter = {
  codeLifetimeMs: LIFETIMES.invitation,
  write: (code, publicUrl) => ({
    subject: 'You are invited to Porchlight',
    text: paragraphs(
      'Your school district has invited you to Porchlight, its app for home visits and calls.',
      `Your code is ${code}. It works once, for ${LIFETIMES.invitation / DAY} days.`,
      `Enter it here and choose a password:\n${publicUrl}/reset?invited=yes`,
      `Or choose "I have an invitation" in the phone app. If it asks for a server, enter ${publicUrl}`,
    ),
  }),
};

export const PASSWORD_RESET: Letter = {
  codeLifetimeMs: LIFETIMES.resetCode,
  write: (code) => ({
    subject: 'Reset your Porchlight password',
    text: paragraphs(
      `Your code is ${code}. It works once, for ${LIFETIMES.resetCode / MINUTE} minutes.`,
      'Enter it in Porchlight to choose a new password. Do not share it with anyone.',
      'If you did not ask for it, ignore this email. Your password has not changed.',
    ),
  }),
};
