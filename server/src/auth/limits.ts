// Every lifetime and limit of signing in. docs/security.md gives the reasons.
import type { Instant } from '@porchlight/domain';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

export const LIFETIMES = {
  accessToken: 15 * MINUTE,
  idleSession: 30 * DAY,
  session: 180 * DAY,
  resetCode: 10 * MINUTE,
  invitation: 7 * DAY,
  unsentMail: 3 * DAY,
  familiarSource: 180 * DAY,
};

/** `burst` at once, and then one more each time that `refillMs` has passed. */
export interface Rate {
  burst: number;
  refillMs: number;
}

export const RATES = {
  guessesFromOneSource: { burst: 8, refillMs: MINUTE },
  // It refills faster than one source can spend it, so a lone stranger never empties it.
  guessesFromStrangers: { burst: 16, refillMs: 50 * SECOND },
  codes: { burst: 5, refillMs: 30 * MINUTE },
} satisfies Record<string, Rate>;

export const TRIES_PER_CODE = 5;

export const after = (start: Instant, ms: number): Instant =>
  new Date(Date.parse(start) + ms).toISOString();

export const msBetween = (from: Instant, to: Instant) => Date.parse(to) - Date.parse(from);
