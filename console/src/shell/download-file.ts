import type { Api } from '@safety/client/api';
import { fetchAuthorized } from './fetch-authorized';

export async function fetchFile(api: Api, path: string): Promise<Blob> {
  return (await fetchAuthorized(api, path)).blob();
}

/** Saves a route's response as `filename`. A plain link cannot, because it carries no bearer token. */
export async function downloadFile(api: Api, path: string, filename: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchFile(api, path));
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
}
