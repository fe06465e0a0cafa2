import type { Client } from '@safety/client/client';
import type { Session } from '@safety/client/session';
import type { SessionState } from '@safety/client/session-state';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ClientContext = createContext<Client | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient was called outside ClientContext');
  return client;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useSession().state, selectValue);
}
