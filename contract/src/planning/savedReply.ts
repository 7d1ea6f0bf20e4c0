import { z } from 'zod';
import { LIMITS } from '../core/limits';
import { paragraph } from '../input/text';

export const MAX_SAVED_REPLIES = 20;

export const newSavedReply = z.object({ text: paragraph(LIMITS.messageLength).min(1) });

export const savedReply = z.object({ id: z.string(), text: z.string() });
export type SavedReply = z.infer<typeof savedReply>;
