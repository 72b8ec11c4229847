import { Refusal, refuse } from '@porchlight/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 404) return refuse.notFound('page');
  if (statusCode === 413) return refuse.tooLarge('That is too much to send at once.');
  if (statusCode === 429) return refuse.tooOften();
  if (statusCode < 500) return refuse.invalid({ body: 'The request could not be read.' });
  return new Refusal(500, { code: 'fault', message: 'Something went wrong. Try again.' });
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body, current } = asRefusal(error);
  if (status === 500) request.log.error({ err: error }, 'request failed');
  void reply.code(status).type('application/json').send({ error: body, current });
}
