import { Api } from '@safety/client/api';
import { systemClock } from '@safety/client/system-clock';
import { jsonTransport } from '../demo/json-transport';

export const api = new Api({ serverUrl: location.origin, transport: jsonTransport, clock: systemClock });
