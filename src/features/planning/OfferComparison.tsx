import { formatDollars } from '@eight-bells/contract/core/money';
import type { Offer } from '@eight-bells/contract/planning/offer';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { t, wordProblem } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { size, space, stroke } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Words } from '../../ui/Words';
import { usePhotoSource } from '../photos/usePhotoSource';
import { type ComparedField, listComparedFields } from './comparedFields';
import { IconLine } from './IconLine';

function HeaderCell({ offer }: { offer: Offer }) {
  const styles = useStyles();
  const photo = usePhotoSource(offer.boat.photo, 'thumb');
  return (
    <Stack gap="sm">
      {/* Yoga derives a height from `aspectRatio` before it applies `maxWidth`, so the limit is on a parent. */}
      <View style={styles.photo}>
        <Picture source={photo} rounded />
      </View>
      <Stack gap="none">
        <Words kind="strong">{offer.boat.name}</Words>
        <Words kind="detail" tone="soft">
          {offer.captain.name}
        </Words>
      </Stack>
    </Stack>
  );
}

function PriceCell({ offer, isLowest }: { offer: Offer; isLowest: boolean }) {
  const amount = formatDollars(offer.amountCents);
  const label = t('planning.compare.cell', {
    boat: offer.boat.name,
    label: t('planning.field.price'),
    value: amount,
  });
  return (
    <Row accessible role="group" aria-label={label} wrap>
      <Words kind="heading">{amount}</Words>
      {isLowest && <Tag label={t('planning.compare.lowest')} />}
    </Row>
  );
}

/** Each cell repeats its label, so that it stays readable after horizontal scrolling. */
function FieldCell({ offer, field: { label, getLines } }: { offer: Offer; field: ComparedField }) {
  const lines = getLines(offer);
  return (
    <Stack
      accessible
      role="group"
      aria-label={t('planning.compare.cell', { boat: offer.boat.name, label, value: lines.join(', ') })}
      gap="hair"
    >
      <Words kind="label" tone="soft">
        {label}
      </Words>
      <Stack gap="sm">
        {lines.map((line) => (
          <Words key={line}>{line}</Words>
        ))}
      </Stack>
    </Stack>
  );
}

function ActionCell({ offer }: { offer: Offer }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Stack gap="sm" grow>
      <Stack gap="none" style={styles.actionSummary}>
        <Words kind="strong">{offer.boat.name}</Words>
        <Words>
          {offer.boat.listed ? formatDollars(offer.amountCents) : wordProblem('boat_unavailable')}
        </Words>
      </Stack>
      <ActionButton
        label={t('planning.offer.accept')}
        aria-label={t('planning.compare.accept', { boat: offer.boat.name })}
        disabled={!offer.boat.listed}
        onPress={() => navigation.navigate('Checkout', { offerId: offer.id })}
      />
      <ActionButton
        kind="quiet"
        label={t('planning.compare.message')}
        aria-label={t('planning.compare.messageCaptain', offer.captain)}
        onPress={() => navigation.navigate('Conversation', { conversationId: offer.conversationId })}
      />
    </Stack>
  );
}

interface TableRowProps {
  offers: Offer[];
  isHeader?: boolean;
  renderCell: (offer: Offer) => ReactNode;
}

function TableRow({ offers, isHeader, renderCell }: TableRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, !isHeader && styles.rowBorder]}>
      {offers.map((offer, index) => (
        <View key={offer.id} style={[styles.cell, index > 0 && styles.cellBorder]}>
          {renderCell(offer)}
        </View>
      ))}
    </View>
  );
}

/** A table with one column per offer. It scrolls horizontally if the columns do not fit. */
export function OfferComparison({ offers }: { offers: Offer[] }) {
  const { gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const tableWidth = Math.max(availableWidth, offers.length * size.tableColumn * fontScale);
  const amounts = offers.map(({ amountCents }) => amountCents);
  const lowestCents = new Set(amounts).size > 1 ? Math.min(...amounts) : null;
  return (
    <Stack onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      {availableWidth > 0 && tableWidth > availableWidth && (
        <IconLine icon="swipe" tone="soft" text={t('planning.compare.scrollHint')} />
      )}
      <ScrollView
        horizontal
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={{ paddingHorizontal: gutter }}
      >
        <Card flush style={{ width: tableWidth }}>
          <TableRow offers={offers} isHeader renderCell={(offer) => <HeaderCell offer={offer} />} />
          <TableRow
            offers={offers}
            renderCell={(offer) => <PriceCell offer={offer} isLowest={offer.amountCents === lowestCents} />}
          />
          {listComparedFields().map((field) => (
            <TableRow
              key={field.label}
              offers={offers}
              renderCell={(offer) => <FieldCell offer={offer} field={field} />}
            />
          ))}
          <TableRow offers={offers} renderCell={(offer) => <ActionCell offer={offer} />} />
        </Card>
      </ScrollView>
    </Stack>
  );
}

const useStyles = themedStyles(({ line }) => ({
  row: { flexDirection: 'row' },
  rowBorder: { borderTopWidth: stroke.thin, borderColor: line },
  cell: { flex: 1, padding: space.md },
  cellBorder: { borderLeftWidth: stroke.thin, borderColor: line },
  actionSummary: { flexGrow: 1 },
  photo: { width: '100%', maxWidth: size.tablePhoto },
}));
