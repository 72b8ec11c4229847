import { MIN_PASSWORD_LENGTH } from './schemas';

const VARIED_CHARACTERS = 6;
const ENCOURAGED_LENGTH = 15;
const NUMBERS_OR_REPEATS = /^(\d+|(.+?)\2+)$/;

/**
 * Steps towards a good password, each counting only after those before it. They are advice while
 * typing: whether a password is a common one is known only to the server.
 */
export function passwordAdvice(password: string): { label: string; met: boolean }[] {
  const longEnough = password.length >= MIN_PASSWORD_LENGTH;
  const varied =
    longEnough && !NUMBERS_OR_REPEATS.test(password) && new Set(password).size >= VARIED_CHARACTERS;
  return [
    { label: `At least ${MIN_PASSWORD_LENGTH} characters`, met: longEnough },
    { label: 'Not just numbers or repeats', met: varied },
    {
      label: `Best: ${ENCOURAGED_LENGTH} or more, like a few words`,
      met: varied && password.length >= ENCOURAGED_LENGTH,
    },
  ];
}
