import type { SavedData } from '../../src/services/device';
import { testControls } from './testControls';

const PREFIX = 'saved:';

/** Per tab, so two tabs are two people and a reload is a restart. */
export const savedData: SavedData = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(PREFIX + key)),
  setItem: (key, value) =>
    new Promise((resolve) => {
      const limit = testControls().storageLimitBytes;
      if (limit !== undefined && new Blob([value]).size > limit) {
        throw new Error(`The value for ${key} is over ${limit} bytes.`);
      }
      resolve(sessionStorage.setItem(PREFIX + key, value));
    }),
  removeItem: (key) => Promise.resolve(sessionStorage.removeItem(PREFIX + key)),
  getAllKeys: () =>
    Promise.resolve(
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(PREFIX))
        .map((key) => key.slice(PREFIX.length)),
    ),
};
