import { type Message, newMessage } from '@eight-bells/contract/conversations/message';
import { sendMessage } from '@eight-bells/server/conversations/sendMessage';
import type { Context } from '@eight-bells/server/core/context';

interface MessageOptions {
  conversationId: string;
  sender: { id: string };
  text?: string;
  photoUrl?: string;
}

export const seedMessage = (ctx: Context, { sender, ...input }: MessageOptions): Promise<Message> =>
  sendMessage(ctx, sender.id, newMessage.parse(input));

/** Sends "Message 1" to "Message `count`" in order. */
export async function seedMessages(ctx: Context, options: MessageOptions & { count: number }): Promise<void> {
  for (let number = 1; number <= options.count; number++) {
    await seedMessage(ctx, { ...options, text: `Message ${number}` });
  }
}
