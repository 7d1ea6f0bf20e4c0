import type { BoatDetail } from '@eight-bells/contract/search/listing';
import { t } from '../../../i18n/t';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { FactRow } from '../../../ui/FactRow';
import { Gallery } from '../../../ui/Gallery';
import { Glyph, type GlyphName } from '../../../ui/Glyph';
import { Row } from '../../../ui/Row';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Stack } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Words } from '../../../ui/Words';
import { PlaceMap } from '../../map/PlaceMap';
import { usePhotoSources } from '../../photos/usePhotoSource';
import { formatReplyTime, formatService } from '../formatters';

interface SectionProps {
  boat: BoatDetail;
}

const formatDeparture = ({ departureName, city, state }: BoatDetail) =>
  t('search.card.departure', { departure: departureName, city: `${city}, ${state}` });

function Feature({ icon, label, detail }: { icon: GlyphName; label: string; detail?: string }) {
  return (
    <Row accessible gap="md" align="flex-start">
      <Glyph name={icon} tone="accent" />
      <Stack gap="none" grow>
        <Words>{label}</Words>
        {detail ? (
          <Words kind="detail" tone="soft">
            {detail}
          </Words>
        ) : null}
      </Stack>
    </Row>
  );
}

export function BoatHeader({ boat }: SectionProps) {
  const photos = usePhotoSources(boat.photos, 'full').map((source, index) => ({
    source,
    label: t('search.boat.photo', { name: boat.name, number: index + 1 }),
  }));
  return (
    <Stack>
      <Gallery photos={photos} />
      <Stack gap="xs">
        <Words kind="title" role="heading" aria-level={2}>
          {boat.name}
        </Words>
        <Words tone="soft">{formatDeparture(boat)}</Words>
      </Stack>
      <Row wrap>
        <Tag icon="people-outline" label={t('search.capacity', { count: boat.capacity })} />
        {boat.serviceTypes.map((service) => (
          <Tag key={service} tone="info" label={formatService(service)} />
        ))}
      </Row>
      {boat.description ? <Words selectable>{boat.description}</Words> : null}
    </Stack>
  );
}

export function BoatFeatures({ boat }: SectionProps) {
  return (
    <Stack>
      <SectionTitle title={t('search.boat.aboard')} />
      <Card>
        <Feature
          icon={boat.boarding === 'rollOn' ? 'accessible' : 'directions-walk'}
          label={t(`search.boarding.${boat.boarding}`)}
          detail={t(`search.boardingMeaning.${boat.boarding}`)}
        />
        <Feature icon="wc" label={t(boat.hasRestroom ? 'search.boat.restroom' : 'search.boat.noRestroom')} />
        <Feature
          icon={boat.hasShade ? 'beach-access' : 'wb-sunny'}
          label={t(boat.hasShade ? 'search.boat.shade' : 'search.boat.noShade')}
        />
        {boat.seating ? (
          <Feature icon="event-seat" label={t('search.boat.seating')} detail={boat.seating} />
        ) : null}
      </Card>
    </Stack>
  );
}

export function CaptainSummary({ boat: { captain } }: SectionProps) {
  return (
    <Stack>
      <SectionTitle title={t('search.boat.captain')} />
      <Card>
        <Row gap="md">
          <Avatar name={captain.name} />
          <Stack gap="xs" grow>
            <Words kind="strong">{captain.name}</Words>
            {captain.verified && <Tag tone="success" icon="verified" label={t('search.boat.verified')} />}
          </Stack>
        </Row>
        {captain.usualReplyMinutes !== null && (
          <Feature icon="schedule" label={formatReplyTime(captain.usualReplyMinutes)} />
        )}
        <Words kind="detail" tone="soft">
          {t('search.boat.verifiedMeaning')}
        </Words>
      </Card>
    </Stack>
  );
}

export function DeparturePoint({ boat }: SectionProps) {
  return (
    <Stack>
      <SectionTitle title={t('search.boat.departure')} />
      <PlaceMap position={boat} label={boat.departureName} />
      <Feature icon="anchor" label={boat.departureName} detail={t('search.boat.meetingNote')} />
    </Stack>
  );
}

export function CancellationRule() {
  return (
    <Stack>
      <SectionTitle title={t('search.boat.cancellation.title')} />
      <Card>
        <FactRow
          label={t('search.boat.cancellation.early')}
          value={t('search.boat.cancellation.fullRefund')}
        />
        <FactRow
          label={t('search.boat.cancellation.middle')}
          value={t('search.boat.cancellation.halfRefund')}
        />
        <FactRow label={t('search.boat.cancellation.late')} value={t('search.boat.cancellation.noRefund')} />
        <Words kind="detail" tone="soft">
          {t('search.boat.cancellation.byCaptain')}
        </Words>
      </Card>
    </Stack>
  );
}
