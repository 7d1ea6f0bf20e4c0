import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPick, PhotoPicker, PickedPhoto } from '../services/device';

// Enough to read a license's small print, and small enough to send on one bar of signal.
const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.8;

/** Decoding turns the picture upright, and saving it again drops HEIC and the place it was taken. */
async function toJpeg(sourceUri: string): Promise<PickedPhoto> {
  const editor = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's own width and height can be zero, so the decoded picture is measured.
    let image = await editor.renderAsync();
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      editor.resize(image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
      image.release();
      image = await editor.renderAsync();
    }
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri, width, height };
  } finally {
    editor.release();
  }
}

async function convert(result: ImagePicker.ImagePickerResult, limit: number): Promise<PhotoPick> {
  if (result.canceled) return { outcome: 'canceled' };
  const photos: PickedPhoto[] = [];
  // One at a time, since a decoded photo can take 200 MB. Older Android pickers ignore the limit.
  for (const { uri } of result.assets.slice(0, limit)) photos.push(await toJpeg(uri));
  return { outcome: 'picked', photos };
}

async function fromCamera(): Promise<PhotoPick> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { outcome: 'denied' };
  return convert(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }), 1);
}

/** The system's picker hands over only what was chosen, so it needs no permission. */
async function fromLibrary(limit: number): Promise<PhotoPick> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return convert(result, limit);
}

async function recoverPendingPhoto(): Promise<PickedPhoto | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? toJpeg(asset.uri) : null;
}

// Before Android 10 the camera also asks for storage, and reports a refusal as this error.
const isRefusal = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';

export const photoPicker: PhotoPicker = {
  pick: (source, limit) =>
    (source === 'camera' ? fromCamera() : fromLibrary(limit)).catch((error: unknown) => ({
      outcome: isRefusal(error) ? 'denied' : 'unreadable',
    })),
  recoverPendingPhoto,
};
