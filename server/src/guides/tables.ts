import type { GuideContent } from '@eight-bells/contract/guides/guide';
import type { JSONColumnType } from 'kysely';

export interface GuidesTables {
  guides: { stateCode: string; content: JSONColumnType<GuideContent>; isEdited: boolean; updatedAt: Date };
}
