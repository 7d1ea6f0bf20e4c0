import type { ErrorReply } from '@eight-bells/contract/core/wire';
import { type ErrorCode, isErrorCode } from '@eight-bells/contract/errors';

/** `refused` is the server's own answer. In the other kinds no answer came. */
type FailureKind = 'refused' | 'offline' | 'unreachable' | 'timedOut';

type Refusal = ErrorReply['error'] & { status: number };

/** These turn a call away at the door, so they say nothing about an earlier try of it. */
const TURNED_AWAY: (ErrorCode | undefined)[] = ['signed_out', 'rate_limited'];

export class CallFailure extends Error {
  override readonly name = 'CallFailure';
  readonly kind: FailureKind;
  /** Missing when no answer came, or when the server's code is newer than this app. */
  readonly code: ErrorCode | undefined;
  readonly limit: string | undefined;
  readonly fields: Record<string, string>;
  /** False while the call may have gone through, or may yet: no answer, a 202 or a server fault. */
  readonly isDefinite: boolean;

  constructor(kind: FailureKind, refusal?: Refusal) {
    super(refusal?.message ?? kind);
    const status = refusal?.status ?? 0;
    this.kind = kind;
    this.code = refusal && isErrorCode(refusal.code) ? refusal.code : undefined;
    this.limit = refusal?.limit;
    this.fields = refusal?.fields ?? {};
    this.isDefinite = status >= 400 && status < 500 && !TURNED_AWAY.includes(this.code);
  }
}

/** The server's reason, when `error` is a refusal. */
export const refusalCode = (error: unknown): ErrorCode | undefined =>
  error instanceof CallFailure ? error.code : undefined;
