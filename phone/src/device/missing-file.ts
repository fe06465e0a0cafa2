import { Problem } from '@safety/core/problem';

/** What a transport throws for an upload whose file is gone. Unlike a network error, it is not retried. */
export function createMissingFileProblem(): Problem {
  return new Problem('invalid', 'The photo is no longer on this phone.');
}
