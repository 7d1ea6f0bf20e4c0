import { text } from 'node:stream/consumers';
import { newPassword, SHORTEST_PASSWORD } from '@eight-bells/contract/accounts/credentials';
import { emailAddress } from '@eight-bells/contract/input/contact';
import promptPassword from '@inquirer/password';
import { addOperator, removeOperator } from './console/operators';
import { openPool, createQueryBuilder } from './core/database';
import { createLog } from './core/log';
import { migrate } from './core/migrate';

const USAGE = `Usage: npm run operator -- add|remove EMAIL
"add" prompts for the password, or reads it from standard input.`;

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const password = await promptPassword({ message: 'Password', mask: true });
  const confirmation = await promptPassword({ message: 'Password again', mask: true });
  if (password !== confirmation) throw new Error('The two passwords differ.');
  return password;
}

function parsePassword(input: string): string {
  const { data } = newPassword.safeParse(input);
  if (data) return data;
  throw new Error(`The password must have ${SHORTEST_PASSWORD} to ${newPassword.maxLength} characters.`);
}

async function runCommand([command, emailArgument, ...extraArguments]: string[]): Promise<string> {
  const email = emailAddress.safeParse(emailArgument).data;
  if ((command !== 'add' && command !== 'remove') || !email || extraArguments.length > 0)
    throw new Error(USAGE);
  const databaseUrl = process.env.DATABASE_URL ?? '';
  if (!URL.canParse(databaseUrl)) throw new Error('DATABASE_URL must be a postgres:// address.');
  const password = command === 'add' ? parsePassword(await readPassword()) : null;

  const log = createLog('warn');
  const pool = openPool(databaseUrl, log);
  try {
    await migrate(pool, log);
    const ctx = { db: createQueryBuilder(pool), clock: { now: () => new Date() } };
    if (password === null) await removeOperator(ctx, email);
    else await addOperator(ctx, { email, password });
    return `${command === 'add' ? 'Added' : 'Removed'} operator ${email}.`;
  } finally {
    await pool.end();
  }
}

await runCommand(process.argv.slice(2)).then(console.log, (error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
