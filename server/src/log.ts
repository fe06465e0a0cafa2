import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Omits every other property of an error: PostgreSQL's `detail` and `where` quote row values. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
