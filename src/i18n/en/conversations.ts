import type { conversationErrors } from '@eight-bells/contract/conversations/errors';

export const conversations = {} as const;

export const conversationErrorWords = {
  recipient_deleted: 'This person has deleted their account.',
  block_has_booking:
    'You cannot block someone while you have an upcoming booking together. You can still report a problem.',
} satisfies Record<keyof typeof conversationErrors, string>;
