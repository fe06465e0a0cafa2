import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** The SQLSTATE class whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';

/** Omits every other property of an error: PostgreSQL's `detail` and `where` quote row values. */
function serializeError(error: Error & { code?: string }): object {
  const { name: type, code, message, stack } = error;
  if (error instanceof pg.DatabaseError && code?.startsWith(DATA_EXCEPTION_CLASS)) {
    const summary = `Data exception in ${error.routine ?? 'PostgreSQL'}`;
    return { type, code, message: summary, stack: stack?.replace(message, summary) };
  }
  return { type, code, message, stack };
}

export function createLogger(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
