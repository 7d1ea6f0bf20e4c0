import { GENERAL_GUIDE_CODE, type GuideContent, type StateGuide } from '@eight-bells/contract/guides/guide';
import type { Context } from '../core/context';

function buildDayChecklist({ checklistItems }: GuideContent): string[] {
  return checklistItems
    .filter(({ part }) => part === 'day')
    .map(({ text, serviceType }) => (serviceType === 'burial' ? `${text}, for a full-body burial` : text));
}

export async function listGuides(ctx: Context): Promise<StateGuide[]> {
  const rows = await ctx.db.selectFrom('guides').select(['stateCode', 'content', 'updatedAt']).execute();
  return rows
    .map(({ stateCode, content, updatedAt }) => ({
      ...content,
      stateCode,
      dayChecklist: buildDayChecklist(content),
      updatedAt: updatedAt.toISOString(),
    }))
    .sort((a, b) => a.title.localeCompare(b.title, 'en-US'));
}

/** Falls back to the general guide if `stateCode` has no guide. */
export async function getGuideChecklistItems(
  ctx: Context,
  stateCode: string,
): Promise<GuideContent['checklistItems']> {
  const { checklistItems } = await ctx.db
    .selectFrom('guides')
    .select((eb) => eb.ref('content', '->').key('checklistItems').as('checklistItems'))
    .where('stateCode', 'in', [stateCode, GENERAL_GUIDE_CODE])
    .orderBy((eb) => eb('stateCode', '=', stateCode), 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return checklistItems;
}
