import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const PROJECT_ROOT = join(import.meta.dirname, '..', '..');

const PROGRAMS = { expo: 'expo/bin/cli', vite: 'vite/bin/vite.js' };

interface Launch {
  settings?: Record<string, string>;
  stdio?: StdioOptions;
}

export const launch = (program: keyof typeof PROGRAMS, args: string[], { settings, stdio }: Launch = {}) =>
  spawn(process.execPath, [join(PROJECT_ROOT, 'node_modules', PROGRAMS[program]), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    stdio: stdio ?? ['ignore', 'ignore', 'inherit'],
  });

export async function finished(child: ChildProcess): Promise<void> {
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`${child.spawnargs.slice(1).join(' ')} failed`);
}

/** Runs until Ctrl-C, or until one of the programs ends, and then ends all of it. */
export async function runUntilStopped(server: { stop: () => Promise<void> }, children: ChildProcess[] = []) {
  const code = await new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
    for (const child of children) {
      if (child.exitCode !== null) resolve(child.exitCode);
      child.on('exit', (exitCode) => resolve(exitCode ?? 0));
    }
  });
  for (const child of children) child.kill();
  await server.stop();
  process.exit(code);
}

export const appSettings = (serverUrl: string) => ({
  EXPO_PUBLIC_API_URL: serverUrl,
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@eightbells.example',
});

export const buildConsole = (): Promise<void> => finished(launch('vite', ['build', 'console']));
