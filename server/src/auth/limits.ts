// Every lifetime and limit of signing in. docs/security.md gives the reasons.
import type { Instant } from '@porchlight/domain';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIFETIMES = {
  accessToken: 15 * MINUTE,
  idleSession: 30 * DAY,
  session: 180 * DAY,
  resetCode: 10 * MINUTE,
  invitation: 7 * DAY,
  unsentMail: 3 * DAY,
  // Longer than a session, so that a device is still known when it has to sign in again.
  familiarSource: 365 * DAY,
};

/** `burst` at once, and then one more each time that `refillMs` has passed. */
export interface Rate {
  burst: number;
  refillMs: number;
}

export const RATES = {
  // Strangers' allowance refills faster than one source's, so a lone stranger never empties it.
  guesses: {
    password: {
      fromOneSource: { burst: 8, refillMs: MINUTE },
      fromStrangers: { burst: 16, refillMs: 50 * SECOND },
    },
    code: {
      fromOneSource: { burst: 10, refillMs: 4 * HOUR },
      fromStrangers: { burst: 15, refillMs: 3 * HOUR },
    },
  },
  triesAtOneCode: { burst: 5, refillMs: DAY },
  newCodes: { burst: 5, refillMs: 30 * MINUTE },
};

// A real account costs a reset a few more queries. Waiting far longer than they take hides them.
export const EVEN_REPLY_MS = 150;

export const after = (start: Instant, ms: number): Instant =>
  new Date(Date.parse(start) + ms).toISOString();

export const msBetween = (from: Instant, to: Instant) => Date.parse(to) - Date.parse(from);
