import { problem, readProblem } from '@eight-bells/contract/core/problem';
import type { ErrorReply } from '@eight-bells/contract/core/wire';
import { type ErrorCode, ERRORS } from '@eight-bells/contract/errors';

interface Particulars {
  /** Fills the `%{limit}` blank of the code's sentence. */
  limit?: number | string;
  /** The form field that the app shows this beside. */
  field?: string;
}

const sentenceOf = (code: ErrorCode, limit?: number | string) =>
  ERRORS[code][1].replace('%{limit}', () => String(limit));

/** An answer that the caller can act on, as opposed to a fault of ours. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: ErrorReply;

  constructor(
    readonly code: ErrorCode,
    { limit, field }: Particulars = {},
  ) {
    super(sentenceOf(code, limit));
    this.status = ERRORS[code][0];
    const fields = field === undefined ? undefined : { [field]: problem(code, limit) };
    this.reply = { error: { code, message: this.message, limit: limit?.toString(), fields } };
  }
}

/** For expressions: `row ?? refuse('not_found')`. */
export function refuse(code: ErrorCode, particulars?: Particulars): never {
  throw new Refusal(code, particulars);
}

const MOST_FIELDS_NAMED = 30;

/** One refusal that names each field that failed its schema, with the first thing wrong with it. */
export function invalidFields(issues: readonly { field: string; problem: string }[]): Refusal {
  const fields = new Map<string, string>();
  for (const issue of issues.slice(0, MOST_FIELDS_NAMED)) {
    const field = issue.field || 'body';
    if (!fields.has(field)) fields.set(field, issue.problem);
  }
  const sentences = [...fields].map(([field, written]) => {
    const { code, limit } = readProblem(written);
    return `${field}: ${sentenceOf(code, limit)}`;
  });
  const refusal = new Refusal('invalid');
  refusal.reply.error = { code: 'invalid', message: sentences.join(' '), fields: Object.fromEntries(fields) };
  return refusal;
}
