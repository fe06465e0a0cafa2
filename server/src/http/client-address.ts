import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The caller's address for throttling. An IPv6 subscriber holds a whole /64, so that prefix is one address. */
export function getClientAddress({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
