import { formatDollars } from '@eight-bells/contract/core/money';
import { formatMoment } from '@eight-bells/contract/core/time';
import type { Offer, OfferStatus } from '@eight-bells/contract/planning/offer';
import type { TripRequest } from '@eight-bells/contract/planning/request';
import { useState } from 'react';
import { t } from '../../i18n/t';
import type { Tone } from '../../theme/palettes';
import { themedStyles } from '../../theme/themedStyles';
import { corner, size, space, stroke } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { NotLoaded } from '../../ui/NotLoaded';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { TextLink } from '../../ui/TextLink';
import { Words } from '../../ui/Words';
import { OfferActions } from './OfferActions';
import { listOfferChanges } from './offerChanges';
import { OfferTerms } from './OfferTerms';
import { RefundDeadlineList } from './RefundDeadlineList';
import { useOfferStatus } from './useOfferStatus';
import { useRequest } from './useRequest';
import { useViewerRole } from './useViewerRole';

const STATUS_TONES: Record<OfferStatus, Tone> = {
  open: 'info',
  accepted: 'success',
  declined: 'neutral',
  expired: 'caution',
  withdrawn: 'neutral',
};

function formatOfferStatus(offer: Offer, status: OfferStatus): string {
  if (offer.held) return t('planning.offer.status.held');
  if (offer.reason === 'offerReplaced') return t('planning.offer.status.replaced');
  return t(`planning.offer.status.${status}`);
}

function OfferChangeList({ changes }: { changes: string[] }) {
  const styles = useStyles();
  return (
    <Stack gap="hair" style={styles.changes}>
      <Words kind="label" tone="info">
        {t(changes.length > 0 ? 'planning.offer.changes.title' : 'planning.offer.changes.none')}
      </Words>
      {changes.map((change) => (
        <Words key={change} kind="detail">
          {change}
        </Words>
      ))}
    </Stack>
  );
}

function OpenOfferBody({ offer }: { offer: Offer }) {
  const viewerRole = useViewerRole(offer);
  return (
    <>
      {offer.previous && <OfferChangeList changes={listOfferChanges(offer.previous, offer)} />}
      <OfferTerms offer={offer} />
      {offer.contactHidden && viewerRole === 'captain' && (
        <Words kind="detail" tone="caution">
          {t('planning.offer.contactHidden')}
        </Words>
      )}
      <Divider />
      <RefundDeadlineList deadlines={offer.refundDeadlines} />
    </>
  );
}

/** Collapsed by default, so that the open offer is the only large card in the conversation. */
function EndedOfferBody({ offer }: { offer: Offer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Stack gap="none">
      {isExpanded ? (
        <OfferTerms offer={offer} />
      ) : (
        <Words tone="soft">{formatMoment(offer.startTime, offer.startTimeZone)}</Words>
      )}
      <TextLink
        label={t(isExpanded ? 'planning.offer.hideDetails' : 'planning.offer.showDetails')}
        icon={isExpanded ? 'expand-less' : 'expand-more'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Stack>
  );
}

function LoadedOfferCard({ offer, request }: { offer: Offer; request: TripRequest }) {
  const styles = useStyles();
  const status = useOfferStatus(offer);
  const isOpen = status === 'open';
  const title = t(offer.previous ? 'planning.offer.revisedTitle' : 'planning.offer.title');
  const amount = formatDollars(offer.amountCents);
  return (
    <Card style={[styles.card, isOpen && styles.openCard]}>
      <Stack role="group" aria-label={t('planning.offer.label', { title, amount })}>
        <Stack gap="none">
          <Row spread wrap>
            <Words kind="label" tone="soft">
              {title}
            </Words>
            <Tag label={formatOfferStatus(offer, status)} tone={STATUS_TONES[status]} />
          </Row>
          <Words kind={isOpen ? 'title' : 'section'}>{amount}</Words>
          {isOpen && (
            <Words kind="detail" tone="soft">
              {t('planning.offer.openUntil', { time: formatMoment(offer.expiresAt, offer.expiresAtZone) })}
            </Words>
          )}
        </Stack>
        {isOpen ? <OpenOfferBody offer={offer} /> : <EndedOfferBody offer={offer} />}
        {status === 'accepted' &&
          request.bookingStartTime &&
          request.bookingStartTime !== offer.startTime && (
            <Words kind="detail" tone="caution">
              {t('planning.offer.rescheduled')}
            </Words>
          )}
        <OfferActions offer={offer} status={status} request={request} />
      </Stack>
    </Card>
  );
}

export function OfferCard({ requestId, offerId }: { requestId: string; offerId: string }) {
  const styles = useStyles();
  // PinnedRequest refetches on mount. Without `staleTime`, every card scrolled into view would refetch too.
  const query = useRequest(requestId, { staleTime: Infinity });
  const request = query.data;
  const offer = request?.offers.find(({ id }) => id === offerId);
  if (request && offer) return <LoadedOfferCard key={offer.id} offer={offer} request={request} />;
  return (
    <Card style={styles.card}>
      <NotLoaded query={query} />
    </Card>
  );
}

const useStyles = themedStyles(({ brass, tones }) => ({
  card: { width: '100%', maxWidth: size.sheet, alignSelf: 'center', marginVertical: space.xs },
  openCard: { borderColor: brass },
  changes: {
    padding: space.md,
    borderRadius: corner.control,
    borderWidth: stroke.thin,
    borderColor: tones.info.line,
    backgroundColor: tones.info.fill,
  },
}));
