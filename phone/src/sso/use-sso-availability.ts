import { Api, reportDefect } from '@safety/client/api';
import { Problem } from '@safety/core/problem';
import { ssoEndpoints } from '@safety/core/sso/endpoints';
import { SECOND_MS } from '@safety/core/time';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useDevice } from '../shell/hooks';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Keeps asking while the server is out of reach, because a person without a password has no other way in. */
export function useSsoAvailability(serverUrl: string | null): boolean {
  const device = useDevice();
  const [availableServerUrl, setAvailableServerUrl] = useState<string | null>(null);

  useEffect(() => {
    if (serverUrl === null) return;
    const api = new Api({ ...device, serverUrl });
    const controller = new AbortController();
    let cancelRetry = noop;

    function requestAvailability(): void {
      api.callEndpoint(ssoEndpoints.getAvailability, { signal: controller.signal }).then(
        ({ isAvailable }) => setAvailableServerUrl(isAvailable ? serverUrl : null),
        (error: unknown) => {
          reportDefect(error, device);
          // A server from before company sign-in answers 404.
          const isFinal =
            controller.signal.aborted || (error instanceof Problem && error.code === 'not_found');
          if (!isFinal) cancelRetry = device.clock.setTimeout(requestAvailability, RETRY_DELAY_MS);
        },
      );
    }

    requestAvailability();
    return () => {
      controller.abort();
      cancelRetry();
    };
  }, [device, serverUrl]);

  return serverUrl !== null && serverUrl === availableServerUrl;
}
