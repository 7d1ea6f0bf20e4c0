import type { PhotoPurpose } from '@eight-bells/contract/photos/photo';
import type { Context } from '../core/context';

type Entitlement = (ctx: Context, userId: string, url: string) => Promise<unknown>;

export const isPublic = (purpose: PhotoPurpose): boolean => purpose === 'boat' || purpose === 'product';

/** Who besides its owner may see a private photo. A captain's documents open only in the console. */
export const ENTITLEMENTS: Partial<Record<PhotoPurpose, Entitlement>> = {
  message: ({ db }, userId, url) =>
    db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
      .select('messages.id')
      .where('messages.photoUrl', '=', url)
      .where((row) => row.or({ 'conversations.familyId': userId, 'conversations.captainId': userId }))
      .limit(1)
      .executeTakeFirst(),
  dock: ({ db }, userId, url) =>
    db
      .selectFrom('bookings')
      .select('id')
      .where('familyId', '=', userId)
      .where('cancelledAt', 'is', null)
      .where((row) => row.ref('meeting', '->>').key('photoUrl'), '=', url)
      .limit(1)
      .executeTakeFirst(),
};
