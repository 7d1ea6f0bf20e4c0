import type { OperatorCredentials } from '@eight-bells/contract/console/input';
import { hashPassword } from '../accounts/passwords';
import type { Context } from '../core/context';

type CommandContext = Pick<Context, 'db' | 'clock'>;

/** Returns the new operator's id. No route calls this. */
export async function addOperator(
  ctx: CommandContext,
  { email, password }: OperatorCredentials,
): Promise<string> {
  const operator = await ctx.db
    .insertInto('operators')
    .values({ email, passwordHash: await hashPassword(password), createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!operator) throw new Error(`Operator ${email} already exists. To reset the password, remove it first.`);
  return operator.id;
}

/** Also ends the operator's sessions. Their audit entries are kept. */
export async function removeOperator(ctx: CommandContext, email: string): Promise<void> {
  const operator = await ctx.db
    .deleteFrom('operators')
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (!operator) throw new Error(`Operator ${email} does not exist.`);
}
