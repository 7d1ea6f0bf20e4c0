import type { AuditAction } from '@eight-bells/contract/console/audit';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { selectUserName } from '../accounts/users';
import { serve } from '../core/area';
import type { Context } from '../core/context';
import { createOnce } from '../core/once';
import { mapPage, pageByTime } from '../core/paging';
import { matchText, matchUser } from './search';

export interface NewAuditEntry {
  action: AuditAction;
  recordId?: string;
  /** The user whom the action concerns. */
  userId?: string;
  detail?: string;
}

export async function writeAuditEntry(ctx: Context, operatorId: string, entry: NewAuditEntry): Promise<void> {
  const operatorEmail = ctx.db.selectFrom('operators').select('email').where('id', '=', operatorId);
  await ctx.db
    .insertInto('auditLog')
    .values({ ...entry, operatorEmail, createdAt: ctx.clock.now() })
    .execute();
}

/**
 * Commits `action` and the entry that it returns in one transaction, and returns the entry's `recordId`.
 * A request that repeats an Idempotency-Key runs neither.
 */
export function runAuditedAction(
  ctx: Context,
  { request, operatorId }: { request: FastifyRequest; operatorId: string },
  action: (tx: Context) => Promise<NewAuditEntry & { recordId: string }>,
): Promise<string> {
  return createOnce(ctx, { request, viewer: { userId: operatorId } }, async (tx) => {
    const entry = await action(tx);
    await writeAuditEntry(tx, operatorId, entry);
    return entry.recordId;
  });
}

export const auditHandlers = [
  serve(routes.listAuditEntries, async (ctx, { query }) => {
    let entries = ctx.db
      .selectFrom('auditLog')
      .selectAll()
      .select(selectUserName('auditLog.userId').as('userName'));
    if (query.q) {
      const userCondition = await matchUser(ctx, ['auditLog.userId'], query.q);
      // Must equal the expression of the audit_log_by_search_text index.
      const entryText = sql`operator_email || ' ' || action || ' ' || detail`;
      entries = entries.where((eb) => eb.or([userCondition, matchText(entryText, query.q)]));
    }
    const page = await pageByTime(entries, { time: 'createdAt', id: 'id', direction: 'desc' }, query);
    return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }),
];
