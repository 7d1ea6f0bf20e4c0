import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay } from '@eight-bells/contract/core/time';
import type { Payout } from '@eight-bells/contract/payouts/payout';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { FactRow } from '../../ui/FactRow';
import { Glyph } from '../../ui/Glyph';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Words } from '../../ui/Words';
import { describePayout } from './describePayout';

/** One payout with its fare, fee and net amount. Pressing it opens the booking. */
export function PayoutCard({ payout }: { payout: Payout }) {
  const navigation = useNavigation();
  const { booking } = payout;
  const { label, tone, detail } = describePayout(payout);
  const subtitleKey = booking.status === 'cancelled' ? 'payouts.canceledBooking' : 'payouts.booking';
  return (
    <Card onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })} style={styles.card}>
      <Row>
        <Stack gap="hair" grow>
          <Row spread wrap>
            <Words kind="strong">{formatDay(booking.date, 'long')}</Words>
            <Tag label={label} tone={tone} />
          </Row>
          <Words kind="detail" tone="soft">
            {t(subtitleKey, { family: booking.familyName, boat: booking.boatName })}
          </Words>
        </Stack>
        <Glyph name="chevron-right" tone="soft" />
      </Row>
      <Divider />
      <Stack gap="xs">
        <FactRow label={t('payouts.fare')} value={formatDollars(booking.fareCents)} />
        {booking.refundCents > 0 && (
          <FactRow label={t('payouts.refunded')} value={formatDollars(-booking.refundCents)} />
        )}
        <FactRow label={t('payouts.fee')} value={formatDollars(-payout.feeCents)} />
        <FactRow label={t('payouts.net')} value={formatDollars(payout.amountCents)} strong />
      </Stack>
      <Words kind="detail" tone="soft">
        {detail}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
