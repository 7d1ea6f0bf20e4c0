import type { PhotoPurpose } from '@eight-bells/contract/photos/photo';

export interface PhotosTables {
  photos: { id: string; ownerId: string | null; purpose: PhotoPurpose; createdAt: Date };
}
