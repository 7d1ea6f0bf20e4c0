import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { locator } from '../../src/device/locator';
import { openSettings } from '../../src/device/openSettings';
import { photoPicker } from '../../src/device/photoPicker';
import { reminders } from '../../src/device/reminders';

jest.mock('expo-location');
jest.mock('expo-image-picker');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

afterEach(() => jest.clearAllMocks());

test('Settings opens on the app’s own page', async () => {
  await openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('location', () => {
  test.each([
    ['granted', GRANTED],
    ['unasked', { status: 'undetermined', canAskAgain: true }],
    ['refused', { status: 'denied', canAskAgain: true }],
    ['blocked', BLOCKED],
  ])('the permission reads as %s, and reading it asks nothing', async (expected, response) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await locator.permission()).toBe(expected);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(await locator.ask()).toBe(expected);
  });

  test('a recent fix answers at once, and otherwise a new one is taken', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 21.3, longitude: -157.9 } });
    Location.getLastKnownPositionAsync
      .mockResolvedValueOnce({ coords: { latitude: 32.7, longitude: -117.2 } })
      .mockResolvedValueOnce(null);
    expect(await locator.position()).toEqual({ lat: 32.7, lng: -117.2 });
    expect(await locator.position()).toEqual({ lat: 21.3, lng: -157.9 });
  });
});

describe('photos', () => {
  const choose = (...uris) =>
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: uris.map((uri) => ({ uri, width: 0, height: 0 })),
    });

  // A file named 4032x3024.heic decodes to that size, and any other fails to decode.
  beforeEach(() =>
    ImageManipulator.manipulate.mockImplementation((uri) => {
      let [width, height] = (uri.match(/\d+/g) ?? []).map(Number);
      return {
        release() {},
        resize(to) {
          const factor = to.width ? to.width / width : to.height / height;
          [width, height] = [Math.round(width * factor), Math.round(height * factor)];
        },
        async renderAsync() {
          if (!width) throw new Error('cannot decode');
          const size = { width, height };
          return {
            ...size,
            release() {},
            saveAsync: async ({ format }) => ({ uri: `new.${format}`, ...size }),
          };
        },
      };
    }),
  );

  test('HEIC becomes JPEG, large photos shrink, small ones do not grow, and the limit holds', async () => {
    choose('4032x3024.heic', '3024x4032.heic', '800x600.png', '100x100.jpg');
    expect((await photoPicker.pick('library', 3)).photos).toEqual([
      { uri: 'new.jpeg', width: 2048, height: 1536 },
      { uri: 'new.jpeg', width: 1536, height: 2048 },
      { uri: 'new.jpeg', width: 800, height: 600 },
    ]);
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a broken file is unreadable, and closing the picker is canceled', async () => {
    choose('broken.jpg');
    expect(await photoPicker.pick('library', 1)).toEqual({ outcome: 'unreadable' });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoPicker.pick('library', 1)).toEqual({ outcome: 'canceled' });
  });

  test('a photo taken just before Android killed the app is recovered', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: '640x480.jpg' }],
    });
    expect(await photoPicker.recoverPendingPhoto()).toEqual({ uri: 'new.jpeg', width: 640, height: 480 });
  });

  test.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED' }])(
    'a pending result of %j recovers no photo',
    async (result) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(result);
      expect(await photoPicker.recoverPendingPhoto()).toBeNull();
    },
  );

  test('the camera opens only when allowed, storage on older Android included', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(BLOCKED).mockResolvedValue(GRANTED);
    ImagePicker.launchCameraAsync
      .mockRejectedValueOnce(Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }))
      .mockResolvedValueOnce({ canceled: false, assets: [{ uri: '640x480.jpg' }] });

    expect(await photoPicker.pick('camera', 1)).toEqual({ outcome: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
    expect(await photoPicker.pick('camera', 1)).toEqual({ outcome: 'denied' });
    expect(await photoPicker.pick('camera', 1)).toMatchObject({
      outcome: 'picked',
      photos: [{ width: 640 }],
    });
  });
});

describe('reminders', () => {
  const inHours = (hours) => ({
    id: `in-${hours}`,
    at: new Date(Date.now() + hours * 3_600_000),
    title: 'Your trip',
    body: 'Please arrive by 8:30 AM.',
    path: '/bookings/1',
  });
  let pending;
  const pendingIds = () => pending.map(({ identifier }) => identifier);

  beforeEach(() => {
    pending = [];
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (pending = []));
    Notifications.scheduleNotificationAsync.mockImplementation(async (request) => pending.push(request));
  });

  test('Android has its channel before the prompt, and iOS needs none', async () => {
    let channelsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
      return GRANTED;
    });
    expect(await reminders.ask()).toBe('granted');
    expect(channelsAtPrompt).toEqual(Platform.OS === 'android' ? ['Trip reminders'] : []);
  });

  test('the soonest 64 are scheduled, and none from the past', async () => {
    const wanted = Array.from({ length: 80 }, (_, index) => inHours(75 - index));
    await reminders.replaceAll(wanted);
    expect(pendingIds()).toEqual(Array.from({ length: 64 }, (_, index) => `in-${index + 1}`));
    expect(pending[0]).toMatchObject({
      content: { title: 'Your trip', data: { path: '/bookings/1' } },
      trigger: { type: 'date', date: wanted[74].at, channelId: 'trip-reminders' },
    });
  });

  test('of two lists given at once the later stands, also after a failure', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('busy'));
    await expect(reminders.replaceAll([inHours(9)])).rejects.toThrow('busy');
    await Promise.all([reminders.replaceAll([inHours(1)]), reminders.replaceAll([inHours(2)])]);
    expect(pendingIds()).toEqual(['in-2']);
  });

  test('without permission the old ones go and none is scheduled', async () => {
    await reminders.replaceAll([inHours(1)]);
    Notifications.getPermissionsAsync.mockResolvedValue(BLOCKED);
    await reminders.replaceAll([inHours(2)]);
    expect(pending).toEqual([]);
  });

  test('the tap that started the app is reported once, and so are later taps', () => {
    const tapOn = (path) => ({ notification: { request: { content: { data: { path } } } } });
    let last = tapOn('/bookings/1');
    const [listener, remove] = [jest.fn(), jest.fn()];
    Notifications.getLastNotificationResponse.mockImplementation(() => last);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (last = null));
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    reminders.onOpened(listener)();
    reminders.onOpened(listener);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('/bookings/2'));

    expect(listener.mock.calls).toEqual([['/bookings/1'], ['/bookings/2']]);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
