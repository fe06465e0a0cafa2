import { UnreachableError, type Api } from '@safety/client/api';
import { Problem, problemDetailsSchema } from '@safety/core/problem';

type RequestOptions = Omit<RequestInit, 'headers'> & { headers?: Record<string, string> };

/** For routes whose body or answer is not JSON. Rejects, as `Api` does, unless the status is 2xx. */
export async function fetchAuthorized(
  api: Api,
  path: string,
  options: RequestOptions = {},
): Promise<Response> {
  const { method = 'GET' } = options;
  const headers = { ...api.getAuthorizationHeaders(), ...options.headers };
  const response = await fetch(api.serverUrl + path, { ...options, headers }).catch((cause: unknown) => {
    throw new UnreachableError(`${method} ${path} got no response`, { cause });
  });
  if (response.ok) return response;
  const problem = problemDetailsSchema.safeParse(await response.json().catch(() => null));
  throw problem.success
    ? new Problem(problem.data.code, problem.data.detail)
    : new UnreachableError(`${method} ${path} returned status ${response.status} without problem details`);
}
