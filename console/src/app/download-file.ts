import { UnreachableError, type Api } from '@safety/client/api';
import { Problem, problemDetailsSchema } from '@safety/core/problem';

export async function fetchFile(api: Api, path: string): Promise<Blob> {
  const response = await fetch(api.serverUrl + path, { headers: api.getAuthorizationHeaders() }).catch(
    (cause: unknown) => {
      throw new UnreachableError(`GET ${path} got no response`, { cause });
    },
  );
  if (!response.ok) {
    const problem = problemDetailsSchema.safeParse(await response.json().catch(() => null));
    throw problem.success
      ? new Problem(problem.data.code, problem.data.detail)
      : new UnreachableError(`GET ${path} returned status ${response.status} without problem details`);
  }
  return response.blob();
}

/** Saves a route's response as `filename`. A plain link cannot, because it carries no bearer token. */
export async function downloadFile(api: Api, path: string, filename: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchFile(api, path));
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
}
