import { Problem } from '@safety/core/problem';

type ScimType = 'invalidFilter' | 'invalidPath' | 'invalidValue' | 'noTarget' | 'uniqueness';

/** A refusal with one of RFC 7644's error keywords. */
export class ScimProblem extends Problem {
  constructor(
    readonly scimType: ScimType,
    detail: string,
  ) {
    super(scimType === 'uniqueness' ? 'conflict' : 'invalid', detail);
  }
}

export function formatError(problem: Problem): object {
  const defaultType = problem.code === 'invalid' ? 'invalidValue' : undefined;
  return {
    schemas: ['urn:ietf:params:scim:api:messages:2.0:Error'],
    status: String(problem.status),
    scimType: problem instanceof ScimProblem ? problem.scimType : defaultType,
    detail: problem.message,
  };
}
