import { createFetchTransport } from '@safety/client/fetch-transport';

export const jsonTransport = createFetchTransport(() =>
  Promise.reject(new Error('This transport cannot upload files')),
);
