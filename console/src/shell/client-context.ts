import type { Client } from '@safety/client/client';
import { createContext, use } from 'react';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient was called outside ClientContext');
  return client;
}
