import type { z } from 'zod';
import type { Role } from './viewer';

/** A JSON route that is never queued: a read, or an action that needs a connection. */
export interface Endpoint<
  Params extends z.ZodType = z.ZodType,
  Query extends z.ZodType = z.ZodType,
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  summary: string;
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** For OpenAPI only; the handler reads headers from its request. */
  headers?: z.ZodType;
  /** `z.void()` answers 204. */
  response: Response;
  roles: readonly Role[] | 'public';
  /** Accepts a session whose token expired within `EXPIRED_SESSION_GRACE_MS`. */
  allowsExpiredSession?: boolean;
  /** Accepts a lost phone while its owner's emergency is open. Defaults to `allowsExpiredSession`. */
  allowsLostPhone?: boolean;
}

export function defineEndpoint<
  Response extends z.ZodType,
  Params extends z.ZodType = z.ZodUndefined,
  Query extends z.ZodType = z.ZodUndefined,
  Body extends z.ZodType = z.ZodUndefined,
>(endpoint: Endpoint<Params, Query, Body, Response>): Endpoint<Params, Query, Body, Response> {
  return endpoint;
}
