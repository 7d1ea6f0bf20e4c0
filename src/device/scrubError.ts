const LONGEST_MESSAGE = 300;

const PRIVATE_PARTS = [
  /[{[][^]*/g, // a body, and whatever follows it
  /"[^"]*"?/g, // quoted text, which may be a user's
  /\?\S+/g, // a query string
  /Bearer\s+\S+/gi,
  /\S+@\S+/g,
  /[\w-]{32,}/g, // a token or an id
  /\d[\d\s().,-]{2,}\d/g, // a card, bank, phone or code number, or a position
];

/** A copy that says where the fault is, with nothing of the person who met it. */
export function scrubError(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error(String(error));
  const scrubbed = new Error(
    PRIVATE_PARTS.reduce((text, part) => text.replace(part, '…'), message.slice(0, LONGEST_MESSAGE)),
  );
  const frames = stack.replace(message, '').match(/^\s+at .*$/gm) ?? [];
  scrubbed.name = name;
  scrubbed.stack = [`${name}: ${scrubbed.message}`, ...frames].join('\n');
  return scrubbed;
}
