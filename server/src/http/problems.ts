import { Problem, type ProblemCode } from '@safety/core/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { logRefusal } from './refusal-log';

const RETRY_AFTER_SECONDS = 60;

const CODES_BY_STATUS: Record<number, ProblemCode | undefined> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media',
  429: 'rate_limited',
};

function toProblem(error: FastifyError | Problem, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new Problem('too_large', `The request is larger than ${request.routeOptions.bodyLimit} bytes.`);
  if (statusCode < 500) return new Problem(CODES_BY_STATUS[statusCode] ?? 'invalid', error.message);
  request.log.error(
    { err: error, method: request.method, route: request.routeOptions.url },
    'Request failed',
  );
  return new Problem('internal', 'The server could not complete this request. It is safe to try again.');
}

/** Sets the status and headers for `error`, and leaves the body's format to the caller. */
export function prepareProblemReply(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): Problem {
  const problem = toProblem(error, request);
  logRefusal(request, problem);
  if (problem.status === 429 || problem.status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.code(problem.status);
  return problem;
}

export function sendProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = prepareProblemReply(error, request, reply);
  reply.type('application/problem+json').send(JSON.stringify(problem.toDetails()));
}
