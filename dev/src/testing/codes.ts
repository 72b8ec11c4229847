import { setTimeout as sleep } from 'node:timers/promises';
import type { Mail } from '@porchlight/server/mail/mailer';

const PATIENCE_MS = 20_000;

export function codeIn({ subject, text }: Mail): string {
  const codes = `${subject} ${text}`.match(/\d{6}/g) ?? [];
  if (codes.length !== 1) throw new Error(`The mail holds ${codes.length} codes.`);
  return codes[0];
}

export const otherCodeThan = (code: string) => (code === '000000' ? '111111' : '000000');

/** Waits for a mail to that address, and takes it out of the list. */
export async function takeMail(mails: Mail[], to: string): Promise<Mail> {
  for (const started = Date.now(); Date.now() - started < PATIENCE_MS; await sleep(25)) {
    const index = mails.findIndex((mail) => mail.to === to);
    if (index >= 0) return mails.splice(index, 1)[0];
  }
  throw new Error(`No mail reached ${to}.`);
}

export const takeCode = async (mails: Mail[], to: string) => codeIn(await takeMail(mails, to));
