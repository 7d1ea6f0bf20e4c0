import { Logger as WorkerLogger } from 'graphile-worker';
import {
  destination as createDestination,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
  pino,
} from 'pino';

/** Keeps only what names a fault. An error's other fields can quote a row or a request body. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack, cause, code } = error as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: cause ? describeError(cause) : undefined };
}

export const createLog = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);

/** Standard output with one write per batch of lines. */
export function createBufferedDestination(): DestinationStream {
  // With `sync: false`, pino's own exit handler retries forever if the reader has closed the pipe.
  const destination = createDestination({ sync: true, minLength: 8192, periodicFlush: 100 });
  process.once('exit', () => destination.flush());
  return destination;
}

export const workerLogger = (log: Logger): WorkerLogger =>
  new WorkerLogger(() => (level: string, message) => {
    log[level === 'error' || level === 'warning' ? 'warn' : 'debug']({ source: 'jobs' }, message);
  });
