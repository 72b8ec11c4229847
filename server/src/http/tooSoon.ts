import { countOf, Refusal, refuse } from '@porchlight/domain';

function inWords(seconds: number): string {
  if (seconds <= 90) return countOf(seconds, 'second');
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90 ? countOf(minutes, 'minute') : countOf(Math.ceil(minutes / 60), 'hour');
}

/** A 429 that says how long to wait: to a person in its message, and to a program in Retry-After. */
export class TooSoon extends Refusal {
  readonly waitSeconds: number;

  constructor(reason: string, waitMs: number) {
    const seconds = Math.ceil(waitMs / 1000);
    super(429, refuse.tooOften(`${reason} Try again in ${inWords(seconds)}.`).body);
    this.waitSeconds = seconds;
  }
}
