import type { SearchQuery } from '@eight-bells/contract/console/input';
import type { GuideDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { guideCode } from '@eight-bells/contract/guides/guide';
import { sql } from 'kysely';
import { z } from 'zod';
import { serve } from '../core/area';
import type { Context } from '../core/context';
import { mapPage, readCursor, toPage } from '../core/paging';
import { refuse } from '../core/refusal';
import { publishGuide } from '../guides/publishGuide';
import { runAuditedAction } from './auditLog';
import { matchText } from './search';

const title = sql<string>`content->>'title'`;

async function listGuides(ctx: Context, { q, cursor, limit }: SearchQuery) {
  let guides = ctx.db
    .selectFrom('guides')
    .select(['stateCode as id', title.as('title'), 'isEdited', 'updatedAt']);
  if (q) guides = guides.where((eb) => eb.or([matchText(title, q), eb('stateCode', '=', q.toUpperCase())]));
  if (cursor) {
    const [lastCode] = readCursor(cursor, z.tuple([guideCode]));
    guides = guides.where(
      sql<boolean>`(${title}, state_code) > (select ${title}, state_code from guides where state_code = ${lastCode})`,
    );
  }
  const rows = await guides
    .orderBy(title)
    .orderBy('stateCode')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, ({ id }) => [id]);
  return mapPage(page, (row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

async function readGuide(ctx: Context, stateCode: string): Promise<GuideDetail> {
  const row = await ctx.db
    .selectFrom('guides')
    .selectAll()
    .where('stateCode', '=', stateCode)
    .executeTakeFirst();
  const { content, isEdited, updatedAt } = row ?? refuse('not_found');
  return { ...content, id: stateCode, isEdited, updatedAt: updatedAt.toISOString() };
}

export const guideHandlers = [
  serve(routes.listGuides, (ctx, { query }) => listGuides(ctx, query)),
  serve(routes.readGuide, (ctx, { params }) => readGuide(ctx, params.id)),

  serve(routes.publishGuide, async (ctx, call) => {
    const { params, body } = call;
    await runAuditedAction(ctx, call, async (tx) => {
      await publishGuide(tx, params.id, body);
      return { action: 'publishGuide', recordId: params.id, detail: body.title };
    });
    return readGuide(ctx, params.id);
  }),
];
