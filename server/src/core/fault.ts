import type { Logger } from 'pino';
import { Refusal } from './refusal';

// Other services' network errors are caught by their adapters, so any that remains is the database's.
const NETWORK_ERROR_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// Connection exception, shutdown or statement timeout, too many connections, idle transaction timeout.
const OUTAGE_SQLSTATES = /^(08|57|53300|25P03)/;
// pg sets no code on its own connection errors.
const DRIVER_MESSAGES = /Connection terminated|trying to connect|not queryable/;

export function isDatabaseOutage(error: unknown): boolean {
  const { code = '', message = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  return NETWORK_ERROR_CODES.test(code) || OUTAGE_SQLSTATES.test(code) || DRIVER_MESSAGES.test(message);
}

/** Converts `error` to the response for the client. Any error that is not a `Refusal` is logged. */
export function convertToRefusal(error: unknown, log: Logger, where: string): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error, where }, 'A call failed');
  return new Refusal(isDatabaseOutage(error) ? 'database_unavailable' : 'server_fault');
}
