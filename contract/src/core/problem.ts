import { z } from 'zod';
import { type ErrorCode, isErrorCode } from '../errors';

export interface Problem {
  code: ErrorCode;
  limit?: string;
}

/** What is wrong with a field, as it travels in a zod issue and in `error.fields`: `too_long:1000`. */
export const problem = (code: ErrorCode, limit?: number | string): string =>
  limit === undefined ? code : `${code}:${limit}`;

export function readProblem(written: string): Problem {
  const [code = '', limit] = written.split(/:(.*)/);
  return isErrorCode(code) ? { code, limit } : { code: 'invalid' };
}

function problemOf(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return problem('required');
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_high';
    return problem(code, Number(issue.maximum));
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return problem('required');
    return problem(issue.origin === 'string' ? 'too_short' : 'too_low', Number(issue.minimum));
  }
  return problem(issue.code === 'invalid_type' && issue.expected === 'int' ? 'not_whole_number' : 'invalid');
}

// Zod's own checks report in the same codes, so that app and server word every problem one way.
z.config({ customError: problemOf });
