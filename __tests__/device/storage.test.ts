import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { readApiUrl } from '../../src/device/apiUrl';
import { startCrashReports } from '../../src/device/crashReports';
import { keptFiles } from '../../src/device/keptFiles';
import { savedData } from '../../src/device/savedData';
import { sharing } from '../../src/device/sharing';
import { tokenStore } from '../../src/device/tokenStore';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this phone only',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

afterEach(() => jest.clearAllMocks());

test('a release refuses an address that is not HTTPS, and a development build takes it', () => {
  Constants.expoConfig.extra.apiUrl = 'http://192.168.1.20:4000';
  expect(() => readApiUrl({ isRelease: true })).toThrow('must start with https://');
  expect(readApiUrl({ isRelease: false })).toBe('http://192.168.1.20:4000');

  Constants.expoConfig.extra.apiUrl = 'https://api.example.com/';
  expect(readApiUrl({ isRelease: true })).toBe('https://api.example.com');

  delete Constants.expoConfig.extra.apiUrl;
  expect(() => readApiUrl({ isRelease: false })).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test('the token goes to this phone’s secure store and never to plain storage', async () => {
  await savedData.setItem('mode', 'captain');
  await tokenStore.write('secret');
  expect(await tokenStore.read()).toBe('secret');
  expect(SecureStore.setItemAsync.mock.calls[0][2]).toEqual({ keychainAccessible: 'this phone only' });
  expect(await savedData.getAllKeys()).toEqual(['mode']);

  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

describe('crash reports', () => {
  const original = ErrorUtils.getGlobalHandler();
  afterEach(() => ErrorUtils.setGlobalHandler(original));

  test('the app starts without the Firebase files', () => {
    getApps.mockReturnValueOnce([]);
    const log = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    startCrashReports().report(new Error('lost'));
    expect(getCrashlytics).not.toHaveBeenCalled();
    expect(log).toHaveBeenCalledWith(new Error('lost'));
  });

  test.each([
    ['a position in a query', 'GET /boats?lat=32.7157&lng=-117.1611', /32\.7|117/],
    ['a bare position', 'at 32.7157, -117.1611', /32\.7|117/],
    ['a body', '{"card":{"name":"Ann Lee",\n  at "cvc":"123"}}', /Ann Lee|cvc/],
    ['a card number', 'card 4242 4242 4242 4242', /4242/],
    ['a bearer token', 'Authorization: Bearer s3cr3t', /s3cr3t/],
    ['a bare token', 'session kXhPqLmZrTvWyBnCdFgJsAeUoIkXhPqLmZrTvWyBnCd', /kXhP/],
    ['an email address', 'no account for ann@example.com', /ann@/],
  ])('%s is left out, whether the error was caught or not', (_, detail, secret) => {
    const sendUncaught = jest.fn();
    getCrashlytics.mockImplementationOnce(() => ErrorUtils.setGlobalHandler(sendUncaught));
    const error = Object.assign(new TypeError(`Failed: ${detail}`), { config: { data: detail } });

    startCrashReports().report(error);
    ErrorUtils.getGlobalHandler()(error, true);

    expect(sendUncaught.mock.calls[0][1]).toBe(true);
    for (const sent of [recordError.mock.calls[0][1], sendUncaught.mock.calls[0][0]]) {
      expect(sent.stack).toMatch(/^TypeError: Failed: .*\n\s+at .*storage\.test/);
      expect(JSON.stringify([sent, sent.message, sent.stack])).not.toMatch(secret);
    }
  });
});

describe('kept files', () => {
  const textOf = async (name) => new File(await keptFiles.uriOf(name)).text();
  async function keep(name, text) {
    const picked = new File(Paths.cache, 'picked.jpg');
    picked.write(text);
    await keptFiles.keep(name, picked.uri);
    picked.delete();
  }
  afterEach(() => keptFiles.removeAll());

  test('a photo outlives the cache, and uploads the way React Native sends files', async () => {
    await keep('outbox-1', 'harbor');
    expect(await textOf('outbox-1')).toBe('harbor');

    const form = new PhoneFormData();
    await keptFiles.appendTo(form, 'photo', 'outbox-1');
    expect(form.getParts()).toMatchObject([
      {
        uri: await keptFiles.uriOf('outbox-1'),
        headers: {
          'content-type': 'image/jpeg',
          'content-disposition': expect.stringContaining('name="photo"; filename="photo.jpg"'),
        },
      },
    ]);

    await keptFiles.remove('outbox-1');
    await keptFiles.remove('outbox-1');
    await expect(keptFiles.appendTo(form, 'photo', 'outbox-1')).rejects.toThrow('no longer kept');
  });

  test('a download that breaks off keeps the old file, and a whole one replaces it', async () => {
    await keep('dock', 'old');
    const download = jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, target) => {
      target.write('ne');
      throw new Error('connection lost');
    });
    const [url, headers] = ['https://api.example.com/photos/1', { Authorization: 'Bearer t' }];

    await expect(keptFiles.download('dock', url, headers)).rejects.toThrow('connection lost');
    expect(await textOf('dock')).toBe('old');
    expect(new Directory(Paths.document, 'kept').list()).toHaveLength(1);

    await keptFiles.download('dock', url, headers);
    expect(await textOf('dock')).toContain(url);
    expect(download).toHaveBeenLastCalledWith(url, expect.anything(), { headers });
  });

  test('odd names stay apart and inside the folder, so removing all leaves none', async () => {
    const names = ['a/b', 'a:b', 'a_47_b', '../escape'];
    for (const name of names) await keep(name, name);
    expect(await Promise.all(names.map(textOf))).toEqual(names);

    await keptFiles.removeAll();
    expect(await Promise.all(names.map(keptFiles.uriOf))).toEqual([null, null, null, null]);
  });
});

test('shareText opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await sharing.shareText('Slip 12');
  expect(share).toHaveBeenCalledWith({ message: 'Slip 12' });
});
