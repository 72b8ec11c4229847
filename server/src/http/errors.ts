import { Refusal, refuse } from '@porchlight/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { API_HEADERS } from './browserSafety';
import { TooSoon } from './tooSoon';

// PostgreSQL's classes for a lost connection and a shutdown, and the network's own codes: a
// restarting container takes its name and its address with it.
const DATABASE_AWAY =
  /^(08|25P03|57P|53300|55000|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
// The driver raises these without a code.
const CONNECTION_LOST = /^(Connection terminated|Client has encountered|timeout exceeded)/;
const BROKEN_KEY = ['23503', '23505'];

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code, message } = error;
  if (statusCode === 404) return refuse.notFound('page');
  if (statusCode === 413) return refuse.tooLarge('That is too much to send at once.');
  if (statusCode === 429) return refuse.tooOften();
  if (statusCode < 500)
    return refuse.invalid({ body: 'The request could not be read. Send it as JSON.' });
  if (BROKEN_KEY.includes(code)) {
    return refuse.conflict(
      'record_changed',
      'That clashes with another record. Reload and try again.',
    );
  }
  return DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)
    ? new Refusal(503, { code: 'unavailable', message: 'The server is busy. Try again shortly.' })
    : new Refusal(500, { code: 'fault', message: 'Something went wrong. Try again.' });
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body, current } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error });
  if (error instanceof TooSoon) reply.header('retry-after', error.waitSeconds);
  void reply
    .code(status)
    .type('application/json')
    .headers(API_HEADERS)
    .removeHeader('content-disposition')
    .send({ error: body, current });
}
