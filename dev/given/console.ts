import { addOperator } from '@eight-bells/server/console/operators';
import { startOperatorSession } from '@eight-bells/server/console/operatorSessions';
import type { Context } from '@eight-bells/server/core/context';
import { unusedEmail } from './accounts';

/** Creates an operator with a session. */
export async function seedOperator(ctx: Context) {
  const credentials = { email: unusedEmail(), password: 'a long calm harbor' };
  const id = await addOperator(ctx, credentials);
  return { ...credentials, id, token: await startOperatorSession(ctx, id) };
}
