import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { shippedPath } from '@eight-bells/server/paths';

/** Runs the operator command from source, with `stdin` as its standard input. Rejects on a non-zero exit code. */
export function runOperatorCommand(databaseUrl: string, commandArguments: string[], stdin = '') {
  const nodeArguments = ['--import', 'tsx', shippedPath('src', 'operator.ts'), ...commandArguments];
  const result = promisify(execFile)(process.execPath, nodeArguments, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  result.child.stdin?.end(stdin);
  return result;
}
