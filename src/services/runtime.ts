import type { QueryClient } from '@tanstack/react-query';
import type { Api } from './api';
import type { Device } from './device';
import type { Live } from './live';
import type { SavedCache } from './savedCache';

export interface Runtime {
  device: Device;
  api: Api;
  live: Live;
  queryClient: QueryClient;
  savedCache: SavedCache;
}

let current: Runtime | undefined;

export function setRuntime(next: Runtime): void {
  current = next;
}

/** The device and the clients, for components and plain code alike. Not for use while a module loads. */
export function runtime(): Runtime {
  if (!current) throw new Error('The app has not started yet.');
  return current;
}

export function reportError(error: unknown): void {
  runtime().device.crashReports.report(error instanceof Error ? error : new Error(String(error)));
}
