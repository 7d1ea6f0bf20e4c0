import { formatDollars } from '@eight-bells/contract/core/money';
import type { BoatCard } from '@eight-bells/contract/search/listing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { size, space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Glyph, type GlyphName } from '../../ui/Glyph';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { usePhotoSource } from '../photos/usePhotoSource';
import { formatDistance } from './formatters';

const PHOTO_ASPECT_RATIO = 16 / 9;

export interface BoatResultCardProps {
  boat: BoatCard;
  /** The party size that `boat.startingPriceCents` was computed for. */
  guests?: number;
  /** Renders the photo beside the text, for sheets and secondary lists. */
  compact?: boolean;
  selected?: boolean;
  /** Icon buttons over the photo. */
  actions?: ReactNode;
  onPress: () => unknown;
}

function Fact({ icon, text }: { icon: GlyphName; text: string }) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Glyph name={icon} tone="accent" size={size.iconSmall} />
      <Words kind="detail">{text}</Words>
    </Row>
  );
}

export function BoatResultCard({ boat, guests, compact, selected, actions, onPress }: BoatResultCardProps) {
  const { largeText } = useLayout();
  const photo = usePhotoSource(boat.photos[0], 'thumb');
  const isHorizontal = compact && !largeText;

  const departure = t('search.card.departure', { departure: boat.departureName, city: boat.city });
  const capacity = t('search.capacity', { count: boat.capacity });
  const distance = boat.distanceMiles === null ? undefined : formatDistance(boat.distanceMiles);
  const boarding = boat.boarding === 'rollOn' ? t('search.boarding.rollOn') : undefined;
  const price = t('search.card.startingPrice', { price: formatDollars(boat.startingPriceCents) });
  const party = guests === undefined ? undefined : t('search.card.party', { count: guests });
  const label = [boat.name, departure, distance, capacity, boarding, party ? `${price} ${party}` : price];

  return (
    <View>
      <Card
        flush
        label={label.filter(Boolean).join('. ')}
        selected={selected}
        onPress={onPress}
        style={isHorizontal && styles.horizontal}
      >
        <Picture
          source={photo}
          shape={compact ? 'fill' : PHOTO_ASPECT_RATIO}
          style={compact && (isHorizontal ? styles.sidePhoto : styles.bannerPhoto)}
        />
        <Stack gap="sm" grow={isHorizontal} style={compact ? styles.compactBody : styles.body}>
          <Stack gap="hair">
            <Words kind={compact ? 'strong' : 'section'}>{boat.name}</Words>
            <Words kind="detail" tone="soft">
              {departure}
            </Words>
          </Stack>
          <Row wrap style={styles.facts}>
            <Fact icon="people-outline" text={capacity} />
            {distance && <Fact icon="near-me" text={distance} />}
            {boarding && <Fact icon="accessible" text={boarding} />}
          </Row>
          <Row wrap gap="xs" align="baseline">
            <Words kind="strong">{price}</Words>
            {party && (
              <Words kind="detail" tone="soft">
                {party}
              </Words>
            )}
          </Row>
        </Stack>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button nested in another. */}
      {actions && (
        <Row style={[styles.actions, isHorizontal ? styles.atLeft : styles.atRight]}>{actions}</Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
  sidePhoto: { width: size.sidePhoto },
  bannerPhoto: { height: size.touch + 2 * space.sm },
  body: { padding: space.lg },
  compactBody: { padding: space.md },
  facts: { columnGap: space.lg, rowGap: space.xs },
  fact: { maxWidth: '100%' },
  actions: { position: 'absolute', top: space.sm },
  atLeft: { left: space.sm },
  atRight: { right: space.sm },
});
