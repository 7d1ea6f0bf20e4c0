import Constants from 'expo-constants';

/**
 * Read from the app's config and not from `process.env`, which Metro inlines and then caches:
 * a release could otherwise carry the address of the build before it.
 */
export function readApiUrl({ isRelease }: { isRelease: boolean }): string {
  const address: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof address !== 'string' || !address) throw new Error('EXPO_PUBLIC_API_URL is not set.');
  if (isRelease && !address.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must start with https:// in a release build.');
  }
  return address.replace(/\/+$/, '');
}
