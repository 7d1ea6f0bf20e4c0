import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n/t';
import { addSignOutWarning } from '../../store/signOutWarnings';
import { usePendingChanges } from './pendingChanges';
import { sendPendingChanges } from './sendPendingChanges';

const RETRY_DELAY_MS = 5000;

/** Sends pending checklist changes, one call at a time, whichever screen is open. */
export function ChecklistSync() {
  const isOnline = useIsOnline();
  const changes = usePendingChanges((state) => state.changes);
  const { mutate, isPending, error } = useMutation({ mutationFn: sendPendingChanges });

  useEffect(() => {
    if (!isOnline || isPending || changes.length === 0) return;
    const timer = setTimeout(() => mutate(), error ? RETRY_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [changes, error, isOnline, isPending, mutate]);

  useEffect(
    () => addSignOutWarning(() => (changes.length > 0 ? t('checklist.signOutWarning') : null)),
    [changes],
  );

  return null;
}
