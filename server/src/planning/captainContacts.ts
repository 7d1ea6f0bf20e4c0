import type { Contacts } from '@eight-bells/contract/planning/hideContactDetails';
import type { Context } from '../core/context';

export async function readCaptainContacts(ctx: Context, captainId: string): Promise<Contacts> {
  const { phone, email } = await ctx.db
    .selectFrom('users')
    .select(['phone', 'email'])
    .where('id', '=', captainId)
    .executeTakeFirstOrThrow();
  return { phones: phone ? [phone] : [], emails: email ? [email] : [] };
}
