import { formatDollars } from '@eight-bells/contract/core/money';
import type { Offer } from '@eight-bells/contract/planning/offer';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { FactRow } from '../../ui/FactRow';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { Thumbnail } from '../photos/Thumbnail';
import { OfferTerms } from '../planning/OfferTerms';

export function OfferSummary({ offer }: { offer: Offer }) {
  const { boat, captain } = offer;
  return (
    <Card>
      <Row gap="md">
        <Thumbnail photoUrl={boat.photo} />
        <Stack gap="hair" grow>
          <Words kind="section">{boat.name}</Words>
          <Words kind="detail" tone="soft">
            {t('payments.checkout.captain', { name: captain.name })}
          </Words>
          <Words kind="detail" tone="soft">
            {t('payments.checkout.departure', { harbor: boat.departureName, city: boat.city })}
          </Words>
        </Stack>
      </Row>
      <Divider />
      <OfferTerms offer={offer} />
      <Divider />
      <FactRow label={t('payments.checkout.total')} value={formatDollars(offer.amountCents)} strong />
    </Card>
  );
}
