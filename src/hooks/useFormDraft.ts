import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { savedStore } from '../store/savedStore';

/** Each form's values as JSON, by draft key. */
const useFormDrafts = savedStore<Record<string, string | undefined>>(
  { name: 'formDrafts', scope: 'personal', version: 1 },
  () => ({}),
);

/**
 * Persists each edit of a form under `draftKey`, and restores it on mount as unsaved input. Returns a function
 * that clears the draft. The storage is not encrypted: do not use it for card or bank details.
 */
export function useFormDraft<Values extends FieldValues>(
  draftKey: string,
  { getValues, reset, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
): () => void {
  useEffect(() => {
    const draft = useFormDrafts.getState()[draftKey];
    if (draft) reset(JSON.parse(draft) as Values, { keepDefaultValues: true });

    // The callback also runs on blur and submit, which must not recreate a cleared draft.
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json !== previousJson) useFormDrafts.setState({ [draftKey]: json });
        previousJson = json;
      },
    });
  }, [draftKey, getValues, reset, subscribe]);

  return () => void useFormDrafts.setState({ [draftKey]: undefined });
}
