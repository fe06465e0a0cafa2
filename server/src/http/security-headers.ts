import { CONSOLE_BASE_PATH } from '@safety/core/administration/console-paths';
import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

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
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

/** Leaves out the headers that only affect documents, since every byte counts on a phone's link. */
const setApiHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: [NONE], frameAncestors: [NONE] } },
  strictTransportSecurity: { includeSubDomains: false },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
});

export function setSecurityHeaders(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const setHeaders = request.url.startsWith(CONSOLE_BASE_PATH) ? setConsoleHeaders : setApiHeaders;
  setHeaders(request.raw, reply.raw, () => done());
}
