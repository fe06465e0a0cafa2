import { formatPath } from '@safety/client/api';
import { mapEndpoints } from '@safety/core/maps/endpoints';

export function getDownloadStyleUrl(serverUrl: string): string {
  return serverUrl + formatPath(mapEndpoints.getDownloadStyle.path, {}, { serverUrl });
}
