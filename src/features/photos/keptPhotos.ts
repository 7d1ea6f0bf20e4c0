import type { RouteInput } from '@eight-bells/contract/core/route';
import type { SavedPhoto } from '@eight-bells/contract/photos/photo';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { randomUUID } from 'expo-crypto';
import type { UploadOptions } from '../../services/api';
import type { PickedPhoto } from '../../services/device';
import { reportError, runtime } from '../../services/runtime';

/** A photo on this device that outlives a restart, so it can wait in a draft or the outbox. */
export interface KeptPhoto {
  name: string;
  width: number;
  height: number;
}

type Purpose = RouteInput<typeof photoRoutes.upload>['query']['purpose'];

export async function keepPhoto({ uri, width, height }: PickedPhoto): Promise<KeptPhoto> {
  const name = `${randomUUID()}.jpg`;
  await runtime().device.keptFiles.keep(name, uri);
  return { name, width, height };
}

/** The file stays on the device until it is discarded. */
export const uploadKeptPhoto = (
  name: string,
  purpose: Purpose,
  options?: UploadOptions,
): Promise<SavedPhoto> => runtime().api.upload(photoRoutes.upload, { query: { purpose } }, name, options);

/** Keeps a copy of a photo from the server, to be shown with no connection. */
export function downloadPhoto(name: string, url: string): Promise<void> {
  const { api, device } = runtime();
  return device.keptFiles.download(name, api.urlOf(url), api.authHeaders());
}

export const discardKeptPhoto = (name: string): Promise<void> =>
  runtime().device.keptFiles.remove(name).catch(reportError);
