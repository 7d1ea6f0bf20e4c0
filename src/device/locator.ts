import * as Location from 'expo-location';
import type { Locator } from '../services/device';
import { readPermission } from './permission';

// Harbors are miles apart, so a recent rough fix serves, and indoors a new one can take a minute.
const GOOD_ENOUGH = { maxAge: 5 * 60_000, requiredAccuracy: 5_000 };

export const locator: Locator = {
  permission: () => Location.getForegroundPermissionsAsync().then(readPermission),
  ask: () => Location.requestForegroundPermissionsAsync().then(readPermission),
  isSwitchedOn: () => Location.hasServicesEnabledAsync(),
  async position() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(GOOD_ENOUGH)) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
