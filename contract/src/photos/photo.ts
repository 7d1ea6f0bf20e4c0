import { z } from 'zod';

/** Boat and product photos are public. The rest are served only to those entitled. */
export const photoPurpose = z.enum(['boat', 'product', 'message', 'dock', 'document']);
export type PhotoPurpose = z.infer<typeof photoPurpose>;

export const photoSize = z.enum(['thumb', 'full']);
export type PhotoSize = z.infer<typeof photoSize>;

/** A path on our server. A photo is never an outside address. */
export const photoUrl = z.string().regex(/^\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const savedPhoto = z.object({ url: z.string(), width: z.number(), height: z.number() });
export type SavedPhoto = z.infer<typeof savedPhoto>;
