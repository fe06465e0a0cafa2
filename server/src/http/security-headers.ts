import { CONSOLE_BASE_PATH } from '@safety/core/administration/console-paths';
import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
const HSTS_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

const setConsoleHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      scriptSrc: [SELF],
      // Mantine writes its theme variables into a <style> element.
      styleSrc: [SELF, "'unsafe-inline'"],
      fontSrc: [SELF],
      imgSrc: [SELF, 'data:', 'blob:'],
      connectSrc: [SELF, 'blob:'],
      // MapLibre starts its worker from a blob.
      workerSrc: [SELF, 'blob:'],
      objectSrc: [NONE],
      formAction: [SELF],
      baseUri: [NONE],
      frameAncestors: [NONE],
    },
  },
  strictTransportSecurity: { maxAge: HSTS_MAX_AGE_SECONDS, includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

/**
 * Leaves out the headers that only affect documents, since every byte counts on a phone's link.
 * Helmet would need ten of its defaults turned off, and doubles the cost of writing a response's headers.
 */
const API_HEADERS = {
  'content-security-policy': `default-src ${NONE};frame-ancestors ${NONE}`,
  'strict-transport-security': `max-age=${HSTS_MAX_AGE_SECONDS}`,
  'x-content-type-options': 'nosniff',
};

export function setSecurityHeaders(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  if (request.url.startsWith(CONSOLE_BASE_PATH)) {
    setConsoleHeaders(request.raw, reply.raw, () => done());
    return;
  }
  reply.headers(API_HEADERS);
  done();
}
