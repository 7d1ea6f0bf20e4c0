import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

export const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_SERVICES_JSON: '',
  GOOGLE_SERVICES_PLIST: '',
};

export type Settings = Partial<typeof RELEASE_SETTINGS>;

/** Runs Expo offline with a release's settings, and throws what it printed if it fails. */
export function expo(project: string, args: string[], settings: Settings = {}) {
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', CI: '1' };
  const { status, stdout, stderr } = spawnSync(path.join(ROOT, 'node_modules/.bin/expo'), args, {
    cwd: project,
    encoding: 'utf8',
    env: { ...process.env, ...offline, ...RELEASE_SETTINGS, ...settings },
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
}
