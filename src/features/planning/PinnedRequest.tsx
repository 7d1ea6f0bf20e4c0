import { HOUR_MS } from '@eight-bells/contract/core/time';
import {
  REPLY_TIMEOUT_HOURS,
  type RequestReason,
  type TripRequest,
} from '@eight-bells/contract/planning/request';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { size, space, stroke, textGrowth } from '../../theme/tokens';
import { Glyph } from '../../ui/Glyph';
import { Row } from '../../ui/Row';
import { Tappable } from '../../ui/Tappable';
import { TappableRow } from '../../ui/TappableRow';
import { Words } from '../../ui/Words';
import { formatService } from '../search/formatters';
import { formatRequestStatus, formatTrip, getTripDate } from './formatRequest';
import { NextActionButton } from './NextActionButton';
import { RequestSheet } from './RequestSheet';
import { useCurrentRequest } from './useOfferStatus';
import { useRequest } from './useRequest';
import { useViewerRole } from './useViewerRole';

/** Reasons that leave the family without a boat for their date. */
const NO_BOAT_REASONS: RequestReason[] = ['declined', 'dayTaken', 'boatRemoved'];

function OtherBoatsRow({ request: { id, reason, unansweredSince } }: { request: TripRequest }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const nowMs = useNow().getTime();
  const waitedMs = unansweredSince ? nowMs - Date.parse(unansweredSince) : 0;
  const isReplyOverdue = waitedMs >= REPLY_TIMEOUT_HOURS.showOtherBoats * HOUR_MS;
  const needsAnotherBoat = reason !== null && NO_BOAT_REASONS.includes(reason);
  if (!isReplyOverdue && !needsAnotherBoat) return null;
  return (
    <View style={styles.suggestion}>
      <TappableRow
        leading={<Glyph name="sailing" tone="accent" />}
        trailing={<Glyph name="chevron-right" tone="soft" />}
        style={styles.suggestionRow}
        label={t(needsAnotherBoat ? 'planning.request.askAnother' : 'planning.request.noReply')}
        onPress={() => navigation.navigate('OtherBoats', { requestId: id })}
      />
    </View>
  );
}

function RequestStrip({ request: cachedRequest }: { request: TripRequest }) {
  const request = useCurrentRequest(cachedRequest);
  const styles = useStyles();
  const viewerRole = useViewerRole(request);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const headline = formatTrip({ date: getTripDate(request), groupSize: request.groupSize });
  const detail = `${formatRequestStatus(request, viewerRole)} · ${formatService(request.serviceType)}`;
  return (
    <>
      <Row style={styles.row}>
        <Tappable
          aria-label={t('planning.request.open', { summary: `${headline} · ${detail}` })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.summary}
        >
          <Row gap="hair">
            <Words kind="strong" tone="accent" numberOfLines={1} maxFontSizeMultiplier={textGrowth.fixed}>
              {headline}
            </Words>
            <Glyph name="expand-more" tone="accent" />
          </Row>
          <Words kind="detail" tone="soft" numberOfLines={1} maxFontSizeMultiplier={textGrowth.fixed}>
            {detail}
          </Words>
        </Tappable>
        <View style={styles.action}>
          <NextActionButton request={request} />
        </View>
      </Row>
      {viewerRole === 'family' && <OtherBoatsRow request={request} />}
      {isSheetOpen && <RequestSheet request={request} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The compact strip above a conversation. It opens the request's details and shows the next action. */
export function PinnedRequest({ requestId }: { requestId: string }) {
  const styles = useStyles();
  const { data: request, isError, refetch } = useRequest(requestId);
  return (
    <View style={styles.strip}>
      {request ? (
        <RequestStrip key={request.id} request={request} />
      ) : (
        <TappableRow
          label={t(isError ? 'planning.request.loadFailed' : 'planning.request.loading')}
          disabled={!isError}
          onPress={refetch}
          style={styles.row}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ card, line, tones }) => ({
  strip: { borderBottomWidth: stroke.thin, borderColor: line, backgroundColor: card },
  row: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    minHeight: size.bar + space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  summary: { flex: 1, justifyContent: 'center' },
  action: { maxWidth: '55%' },
  suggestion: { alignItems: 'center', backgroundColor: tones.info.fill },
  suggestionRow: { width: '100%', maxWidth: size.column, paddingHorizontal: space.lg },
}));
