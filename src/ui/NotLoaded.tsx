import type { FetchStatus } from '@tanstack/react-query';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { t } from '../i18n/t';
import { CallFailure, refusalCode } from '../services/callFailure';
import { describeFailure } from '../services/failure';
import { BlankState } from './BlankState';
import { Spinner } from './Spinner';

export interface QueryProgress {
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

export const isOffline = (error: unknown) => error instanceof CallFailure && error.kind === 'offline';

/** Why a query has nothing to show: it is offline, it failed, or it is still on its way. */
export function NotLoaded({ query: { error, fetchStatus, refetch } }: { query: QueryProgress }) {
  const failure = error && fetchStatus === 'idle' ? describeFailure(error) : undefined;
  useAnnouncement(failure);

  const retry = { label: t('ui.retry'), onPress: refetch };
  if (failure && isOffline(error)) {
    return (
      <BlankState
        icon="cloud-off"
        title={t('ui.load.offline')}
        body={t('ui.load.nothingSaved')}
        action={retry}
      />
    );
  }
  if (failure && refusalCode(error) === 'not_found') {
    return <BlankState icon="link-off" title={t('ui.load.notFound')} body={t('ui.load.notFoundHint')} />;
  }
  if (failure)
    return <BlankState icon="sync-problem" title={t('ui.load.failed')} body={failure} action={retry} />;
  return <Spinner />;
}
