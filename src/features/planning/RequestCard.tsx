import type { TripRequest } from '@eight-bells/contract/planning/request';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { size } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Stack } from '../../ui/Stack';
import { TextLink } from '../../ui/TextLink';
import { Words } from '../../ui/Words';
import { ProveEmailPrompt } from '../accounts/ProveEmailPrompt';
import { RequestFacts } from './RequestFacts';
import { useRequest } from './useRequest';
import { useViewerRole } from './useViewerRole';

function LoadedRequestCard({ request }: { request: TripRequest }) {
  const navigation = useNavigation();
  const viewerRole = useViewerRole(request);
  return (
    <Stack style={styles.card}>
      <Card>
        <RequestFacts request={request} />
        {viewerRole === 'family' && request.unansweredSince !== null && (
          <>
            <Divider />
            <Words kind="detail" tone="soft">
              {t('planning.request.nextStep', { name: request.captain.name })} {t('planning.nothingCharged')}
            </Words>
            <TextLink
              label={t('planning.request.askAnother')}
              onPress={() => navigation.navigate('OtherBoats', { requestId: request.id })}
            />
          </>
        )}
      </Card>
      {viewerRole === 'family' && <ProveEmailPrompt />}
    </Stack>
  );
}

/** The current request at the start of the conversation, so that the wishes are visible without a tap. */
export function RequestCard({ requestId }: { requestId: string }) {
  const { data: request } = useRequest(requestId, { staleTime: Infinity });
  return request ? <LoadedRequestCard request={request} /> : null;
}

const styles = StyleSheet.create({ card: { width: '100%', maxWidth: size.sheet, alignSelf: 'center' } });
