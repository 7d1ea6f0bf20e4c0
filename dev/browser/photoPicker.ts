import { photoPicker as real } from '../../src/device/photoPicker';
import type { PhotoPicker } from '../../src/services/device';
import { testControls } from './testControls';

export const photoPicker: PhotoPicker = {
  pick: (source, limit) => (testControls().photoPicker ?? real).pick(source, limit),
  recoverPendingPhoto: real.recoverPendingPhoto,
};
