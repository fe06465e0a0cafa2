import type { Clock } from '@safety/core/time';

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
  /** Sends this file as the body. */
  fileUri?: string;
  onUploadProgress?: (fraction: number) => void;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  getHeader(lowercaseName: string): string | null;
  body: string;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(data: string | Uint8Array): void;
  /** Also called when the connection could not be made. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Transport {
  /** Rejects if no response arrives, or when `request.signal` aborts. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  openSocket(url: string, listener: SocketListener): Socket;
}

/** An undefined `value` deletes the entry. */
export interface StoreOperation {
  collection: string;
  key: string;
  value: unknown;
  /** Orders the entry for `readPage`. Unique within its collection. */
  sortKey?: string;
}

export interface PageRange {
  /** An exclusive upper bound on `sortKey`. */
  before?: string;
  limit: number;
}

/** Durable storage of JSON values. Calls take effect in the order in which they are made. */
export interface Store {
  readCollection(collection: string): Promise<unknown[]>;
  /** In descending order of `sortKey`, which every entry of `collection` must have. */
  readPage(collection: string, range: PageRange): Promise<unknown[]>;
  /** Atomic, and durable once it resolves. A key appears at most once in `operations`. */
  write(operations: StoreOperation[]): Promise<void>;
  clearCollections(collections: string[]): Promise<void>;
}

/** The store of the whole app, which every user's own is a part of. */
export interface RootStore extends Store {
  clearAll(): Promise<void>;
}

/** Secure storage for the session. */
export interface Vault {
  /** Resolves to null if nothing is stored, and rejects if the storage cannot be read at the moment. */
  read(): Promise<string | null>;
  write(value: string | null): Promise<void>;
}

/** What the platform hands to the client. */
export interface ClientPorts {
  clock: Clock;
  transport: Transport;
  store: RootStore;
  vault: Vault;
  /** Awaited between the pages of a long sync, so that rendering goes first. */
  waitUntilIdle?: () => Promise<void>;
  /** Receives errors that the client survives, such as a failed store write. */
  reportError: (error: unknown) => void;
}
