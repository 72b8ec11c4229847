export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  code: string;
  message: string;
  fields?: FieldErrors;
}

/** A "no" with a reason that a person can act on. The device and the server raise the same ones. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields?: FieldErrors;
  /** The server's copy of the record, when the caller may see it. */
  readonly current?: unknown;

  constructor(status: number, { code, message, fields }: ErrorBody, current?: unknown) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.current = current;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...(this.fields && { fields: this.fields }) };
  }
}

export const refuse = {
  noSession: (message = 'Sign in to continue.', code = 'no_session') =>
    new Refusal(401, { code, message }),
  wrongRole: (message = 'Your role does not allow this. Ask a coordinator.') =>
    new Refusal(403, { code: 'wrong_role', message }),
  notFound: (what = 'record') =>
    new Refusal(404, { code: 'not_found', message: `That ${what} was not found.` }),
  conflict: (code: string, message: string, current?: unknown) =>
    new Refusal(409, { code, message }, current),
  staleVersion: (what: string, current: unknown): Refusal =>
    refuse.conflict(
      'version_conflict',
      `This ${what} was changed somewhere else. Check the latest copy and try again.`,
      current,
    ),
  idTaken: (): Refusal => refuse.conflict('id_taken', 'That id belongs to another record.'),
  tooLarge: (message: string) => new Refusal(413, { code: 'too_large', message }),
  invalid: (fields: FieldErrors) =>
    new Refusal(422, { code: 'invalid', message: Object.values(fields)[0] ?? 'Invalid.', fields }),
  tooOften: (message = 'Too many requests. Wait a minute and try again.') =>
    new Refusal(429, { code: 'too_often', message }),
};

/** The record that came with a refusal, if the error is one with this code. */
export function currentIn<Current>(error: unknown, code: string): Current | undefined {
  if (error instanceof Refusal && error.code === code) return error.current as Current;
}
