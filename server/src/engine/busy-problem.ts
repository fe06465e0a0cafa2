import { Problem } from '@safety/core/problem';

/** A lost phone gets this too, so its holder cannot tell that refusal from an overloaded server. */
export function createBusyProblem(): Problem {
  return new Problem('unavailable', 'The server is busy. Try again shortly.');
}
