import type { Position } from '@eight-bells/contract/core/wire';
import type { ComponentType } from 'react';
import type { MapSurfaceProps } from './mapSurface';

/** `refused` can be asked again; `blocked` changes only in Settings. */
export type Permission = 'unasked' | 'granted' | 'refused' | 'blocked';

export interface TokenStore {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Plain storage: nothing secret goes here, and no value may pass 2 MB. */
export interface SavedData {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface CrashReports {
  report: (error: Error) => void;
}

export interface Locator {
  permission: () => Promise<Permission>;
  ask: () => Promise<Permission>;
  isSwitchedOn: () => Promise<boolean>;
  /** May never settle, so callers set their own time limit. */
  position: () => Promise<Position>;
}

/** A JPEG in a place that the system may purge; `KeptFiles.keep` makes it last. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPick =
  { outcome: 'picked'; photos: PickedPhoto[] } | { outcome: 'canceled' | 'denied' | 'unreadable' };

export interface PhotoPicker {
  pick: (source: 'library' | 'camera', limit: number) => Promise<PhotoPick>;
  /** The photo picked just before Android killed the app behind the picker, or null. Returned once. */
  recoverPendingPhoto: () => Promise<PickedPhoto | null>;
}

/** Files that outlive a restart. Save the name and not the address: iOS moves the folder on update. */
export interface KeptFiles {
  keep: (name: string, sourceUri: string) => Promise<void>;
  download: (name: string, url: string, headers: Record<string, string>) => Promise<void>;
  /** An address that an image can show, or null when nothing is kept under that name. */
  uriOf: (name: string) => Promise<string | null>;
  /** Adds the kept JPEG to a multipart form. */
  appendTo: (form: FormData, field: string, name: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

export interface Reminder {
  id: string;
  at: Date;
  title: string;
  body: string;
  /** The app link that a tap opens, such as `/bookings/<id>`. */
  path: string;
}

export interface Reminders {
  permission: () => Promise<Permission>;
  ask: () => Promise<Permission>;
  replaceAll: (reminders: Reminder[]) => Promise<void>;
  /** Also reports the tap that started the app. Returns the way to stop listening. */
  onOpened: (listener: (path: string) => void) => () => void;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
}

/** Everything that differs by where the app runs. An entry point hands it to `App`. */
export interface Device {
  tokenStore: TokenStore;
  savedData: SavedData;
  crashReports: CrashReports;
  locator: Locator;
  photoPicker: PhotoPicker;
  keptFiles: KeptFiles;
  reminders: Reminders;
  sharing: Sharing;
  openSettings: () => Promise<void>;
  MapSurface: ComponentType<MapSurfaceProps>;
}
