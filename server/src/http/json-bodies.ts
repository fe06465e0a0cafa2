import { Problem } from '@safety/core/problem';
import type { FastifyInstance } from 'fastify';

/** Validation reports every invalid item, so 1 MiB of tiny ones would block the process for seconds. */
export const MAX_JSON_VALUES = 20_000;

/** Iterative, because a body can be nested deeper than the call stack. */
function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const children: unknown[] = Object.values(value);
    if (values.length + children.length > MAX_JSON_VALUES) return true;
    values.push(...children);
  }
  return false;
}

export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) => {
    // Scripts often send `Content-Type: application/json` on a request without a body.
    if (text === '') {
      done(null, undefined);
      return;
    }
    void parseJson(request, text, (error, body: unknown) => {
      if (hasTooManyValues(body))
        done(new Problem('too_large', `The request has more than ${MAX_JSON_VALUES} values.`));
      else done(error, body);
    });
  });
}
