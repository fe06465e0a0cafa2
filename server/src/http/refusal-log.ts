import { idParamsSchema } from '@safety/core/fields';
import type { Problem } from '@safety/core/problem';
import type { FastifyRequest } from 'fastify';

interface Caller {
  orgId: string;
  userId: string;
}

const callersByRequest = new WeakMap<FastifyRequest, Caller>();

/** Names the account that `request` acts as, or tries to, in case it is refused. */
export function identifyCaller(request: FastifyRequest, { orgId, userId }: Caller): void {
  callersByRequest.set(request, { orgId, userId });
}

function getEventName(request: FastifyRequest, { code, status }: Problem): string | null {
  if (status >= 500 || code === 'session_expired') return null;
  const isRead = request.method === 'GET';
  if (!isRead && request.routeOptions.url?.startsWith('/auth/')) return 'sign_in_failed';
  if (status === 401) return 'token_refused';
  // A record that the caller may not see is reported as missing.
  const isHidden = status === 404 && isRead && callersByRequest.has(request);
  if (status === 403 || isHidden) return isRead ? 'read_refused' : 'write_refused';
  return null;
}

/** Logs the route's pattern and not its URL, which can hold a secret, and nothing from the body. */
export function logRefusal(request: FastifyRequest, problem: Problem): void {
  const event = getEventName(request, problem);
  if (!event) return;
  const caller = callersByRequest.get(request);
  request.log.info(
    {
      event,
      code: problem.code,
      method: request.method,
      route: request.routeOptions.url,
      recordId: caller && idParamsSchema.safeParse(request.params).data?.id,
      address: request.ip,
      ...caller,
    },
    'Request refused',
  );
}
