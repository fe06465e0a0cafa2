import { Problem } from '@safety/core/problem';
import type { FastifyInstance } from 'fastify';

/** Validation reports every invalid item, so 1 MiB of tiny ones would block the process for seconds. */
export const MAX_JSON_VALUES = 20_000;
export const MAX_JSON_DEPTH = 32;

/** Judges the text before it is parsed, since building half a million arrays blocks the process too. */
export function findJsonLimitProblem(text: string): Problem | null {
  let depth = 0;
  let valueCount = 1;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      if (character === '\\') index += 1;
    } else if (character === ']' || character === '}') {
      depth -= 1;
    } else if (character === '[' || character === '{' || character === ',') {
      valueCount += 1;
      if (character !== ',') depth += 1;
      if (depth > MAX_JSON_DEPTH)
        return new Problem('invalid', `The request is nested more than ${MAX_JSON_DEPTH} levels deep.`);
      if (valueCount > MAX_JSON_VALUES)
        return new Problem('too_large', `The request has more than ${MAX_JSON_VALUES} values.`);
    }
  }
  return null;
}

export function registerJsonParser(app: FastifyInstance, contentType = 'application/json'): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(contentType, { parseAs: 'string' }, (request, text: string, done) => {
    const problem = findJsonLimitProblem(text);
    if (problem) done(problem);
    // Scripts often send `Content-Type: application/json` on a request without a body.
    else if (text === '') done(null, undefined);
    else void parseJson(request, text, done);
  });
}
