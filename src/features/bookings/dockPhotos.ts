import type { Booking } from '@eight-bells/contract/bookings/booking';
import { runtime } from '../../services/runtime';
import { savedStore } from '../../store/savedStore';
import { discardKeptPhoto, downloadPhoto } from '../photos/keptPhotos';

/** The URLs of the downloaded dock photos. `KeptFiles` cannot list its files. */
const useDockPhotoIndex = savedStore<{ urls: string[] }>(
  { name: 'dockPhotos', scope: 'personal', version: 1 },
  () => ({ urls: [] }),
);

export const getDockPhotoFileName = (url: string): string => `dock${url.replace(/\//g, '-')}`;

/** Deletes the downloaded photos that none of `bookings` uses. */
export async function pruneDockPhotos(bookings: Booking[]): Promise<void> {
  const urls = [...new Set(bookings.flatMap(({ meeting }) => meeting?.photoUrl ?? []))];
  const unusedUrls = useDockPhotoIndex.getState().urls.filter((url) => !urls.includes(url));
  useDockPhotoIndex.setState({ urls });
  await Promise.all(unusedUrls.map((url) => discardKeptPhoto(getDockPhotoFileName(url))));
}

export async function downloadDockPhoto({ meeting }: Booking): Promise<void> {
  if (!meeting?.photoUrl) return;
  const fileName = getDockPhotoFileName(meeting.photoUrl);
  const isDownloaded = (await runtime().device.keptFiles.uriOf(fileName)) !== null;
  if (!isDownloaded) await downloadPhoto(fileName, meeting.photoUrl);
}
