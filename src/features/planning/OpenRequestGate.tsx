import type { Role } from '@eight-bells/contract/core/wire';
import { isOpenRequest, type TripRequest } from '@eight-bells/contract/planning/request';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { t } from '../../i18n/t';
import { BlankState } from '../../ui/BlankState';
import { NotLoaded } from '../../ui/NotLoaded';
import { Page } from '../../ui/Page';
import { formatRequestStatus } from './formatRequest';
import { useRequest } from './useRequest';

interface OpenRequestGateProps {
  requestId: string;
  viewerRole: Role;
  title: string;
  children: (request: TripRequest) => ReactNode;
}

/** Renders `children` for an open request, and a full page for the loading, error and ended states. */
export function OpenRequestGate({ requestId, viewerRole, title, children }: OpenRequestGateProps) {
  const navigation = useNavigation();
  const query = useRequest(requestId);
  const request = query.data;
  if (request && isOpenRequest(request)) return children(request);
  return (
    <Page title={title}>
      {request ? (
        <BlankState
          icon="event-busy"
          title={t('planning.request.notOpen')}
          body={formatRequestStatus(request, viewerRole)}
          action={{ label: t('planning.request.goBack'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  );
}
