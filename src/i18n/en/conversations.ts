import type { conversationErrors } from '@eight-bells/contract/conversations/errors';

export const conversations = {} as const;

export const conversationErrorWords = {} satisfies Record<keyof typeof conversationErrors, string>;
