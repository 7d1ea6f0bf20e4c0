import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import type { Device } from '../../src/services/device';
import type { MapSurfaceProps } from '../../src/services/mapSurface';

const MEGABYTE = 1024 * 1024;

/** Storage with Android's limits: 2 MB a value and 6 MB in all. */
export function fakeSavedData() {
  const values = new Map<string, string>();
  const bytesBeside = (key: string) =>
    [...values].reduce(
      (sum, [other, value]) => sum + (other === key ? 0 : Buffer.byteLength(other + value)),
      0,
    );
  return {
    values,
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      const bytes = Buffer.byteLength(value);
      if (bytes > 2 * MEGABYTE || bytes + bytesBeside(key) > 6 * MEGABYTE) throw new Error('Storage is full');
      values.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => void values.delete(key)),
    getAllKeys: jest.fn(async () => [...values.keys()]),
  };
}

function fakeKeptFiles() {
  const names = new Set<string>();
  const uri = (name: string) => `file:///kept/${name}`;
  return {
    names,
    keep: jest.fn(async (name: string) => void names.add(name)),
    download: jest.fn(async (name: string) => void names.add(name)),
    uriOf: jest.fn(async (name: string) => (names.has(name) ? uri(name) : null)),
    appendTo: jest.fn(async (form: FormData, field: string, name: string) => form.append(field, uri(name))),
    remove: jest.fn(async (name: string) => void names.delete(name)),
    removeAll: jest.fn(async () => names.clear()),
  };
}

function FakeMap({ ref, label, pins }: MapSurfaceProps) {
  useImperativeHandle(ref, () => ({ moveTo: () => {} }));
  return (
    <View aria-label={label}>
      {pins.map((pin) => (
        <Pressable key={pin.id} role="button" aria-label={pin.label} onPress={pin.onPress}>
          {pin.content}
        </Pressable>
      ))}
    </View>
  );
}

const answering = <const Value,>(value?: Value) => jest.fn(async () => value);
const allowed = () => ({ permission: answering('granted'), ask: answering('granted') });

export function fakeDevice() {
  let token: string | null = null;
  return {
    tokenStore: {
      read: jest.fn(async () => token),
      write: jest.fn(async (next: string) => void (token = next)),
      clear: jest.fn(async () => void (token = null)),
    },
    savedData: fakeSavedData(),
    crashReports: { report: jest.fn() },
    locator: {
      ...allowed(),
      isSwitchedOn: answering(true),
      position: answering({ lat: 32.7157, lng: -117.1611 }),
    },
    photoPicker: {
      pick: answering({
        outcome: 'picked',
        photos: [{ uri: 'file:///cache/picked.jpg', width: 1200, height: 800 }],
      }),
      recoverPendingPhoto: answering(null),
    },
    keptFiles: fakeKeptFiles(),
    reminders: { ...allowed(), replaceAll: answering(), onOpened: jest.fn(() => () => {}) },
    sharing: { shareText: answering() },
    openSettings: answering(),
    MapSurface: FakeMap,
  } satisfies Device;
}
