import type { FastifyRequest } from 'fastify';
import { type Context, transact, type Viewer } from './context';
import { refuse } from './refusal';
import { digest } from './secrets';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

// Nothing made from a card number is ever stored.
const fingerprintOf = ({ url, body }: FastifyRequest) =>
  digest(JSON.stringify([url, body], (name, value: unknown) => (name === 'card' ? undefined : value)));

/**
 * Runs `create` in a transaction and returns the id of what it made. A repeat of the call with the same
 * Idempotency-Key gets that id again, and a repeat that overlaps waits for the first.
 */
export function createOnce(
  ctx: Context,
  { request, viewer: { userId } }: { request: FastifyRequest; viewer: Pick<Viewer, 'userId'> },
  create: (tx: Context) => Promise<string>,
): Promise<string> {
  const key = request.headers[IDEMPOTENCY_HEADER];
  if (typeof key !== 'string') return transact(ctx, create);
  const fingerprint = fingerprintOf(request);

  return transact(ctx, async (tx) => {
    const first = await tx.db
      .insertInto('idempotencyKeys')
      .values({ userId, key, fingerprint, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
      .returning(['fingerprint', 'recordId'])
      .executeTakeFirstOrThrow();
    if (first.fingerprint !== fingerprint) refuse('idempotency_key_reused');
    if (first.recordId !== null) return first.recordId;

    const recordId = await create(tx);
    await tx.db
      .updateTable('idempotencyKeys')
      .set({ recordId })
      .where('userId', '=', userId)
      .where('key', '=', key)
      .execute();
    return recordId;
  });
}
