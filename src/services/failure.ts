import { z } from 'zod';
import { t, wordProblem } from '../i18n/t';
import { CallFailure } from './callFailure';

const formRootError = z.object({ type: z.literal('server'), message: z.string() });

/** The sentence that a user reads for anything thrown, or for a form's `errors.root`. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof CallFailure)) {
    return formRootError.safeParse(error).data?.message ?? t('shell.failure.unexpected');
  }
  if (error.kind !== 'refused') return t(`shell.failure.${error.kind}`);
  if (!error.code) return error.message;

  const [fieldProblem] = Object.values(error.fields);
  if (error.code === 'invalid' && fieldProblem) return wordProblem(fieldProblem);
  return wordProblem({ code: error.code, limit: error.limit });
}
