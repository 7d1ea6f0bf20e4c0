import { type GuideContent, guideContent } from '@eight-bells/contract/guides/guide';
import type { Context } from '../core/context';
import { type GuideEdition, SHIPPED_EDITION } from './content/edition';

/** Creates or replaces a guide for an operator. The route validates with `guideCode` and `guideContent`. */
export async function publishGuide(ctx: Context, stateCode: string, content: GuideContent): Promise<void> {
  const values = { content: JSON.stringify(content), isEdited: true, updatedAt: ctx.clock.now() };
  await ctx.db
    .insertInto('guides')
    .values({ stateCode, ...values })
    .onConflict((conflict) => conflict.column('stateCode').doUpdateSet(values))
    .execute();
}

/**
 * Upserts `edition`, skipping guides that an operator has published. It also skips rows from a later
 * edition, because a server of the previous release can restart during a rolling upgrade.
 */
export async function loadShippedGuides(
  ctx: Context,
  edition: GuideEdition = SHIPPED_EDITION,
): Promise<void> {
  const rows = Object.entries(edition.guides).map(([stateCode, input]) => ({
    stateCode,
    content: JSON.stringify(guideContent.parse(input)),
    isEdited: false,
    updatedAt: edition.updatedAt,
  }));
  await ctx.db
    .insertInto('guides')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('stateCode')
        .doUpdateSet((eb) => ({
          content: eb.ref('excluded.content'),
          updatedAt: eb.ref('excluded.updatedAt'),
        }))
        .where('guides.isEdited', '=', false)
        .whereRef('guides.updatedAt', '<=', 'excluded.updatedAt')
        .whereRef('guides.content', '<>', 'excluded.content'),
    )
    .execute();
}
