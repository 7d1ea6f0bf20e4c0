import { formatDollars } from '@eight-bells/contract/core/money';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { t } from '../../../i18n/t';
import { size, textGrowth } from '../../../theme/tokens';
import { ActionButton } from '../../../ui/ActionButton';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Words } from '../../../ui/Words';

interface RequestFooterProps {
  priceCents: number;
  /** Undefined until the user has given a party size. */
  guests: number | undefined;
  onPress: () => void;
}

export function RequestFooter({ priceCents, guests, onPress }: RequestFooterProps) {
  const { twoPanes } = useLayout();
  const noChargeNote = (
    <Words kind="detail" tone="soft" centered maxFontSizeMultiplier={textGrowth.fixed}>
      {t('search.boat.noCharge')}
    </Words>
  );
  return (
    <>
      <Row gap="lg">
        <Stack gap="none" grow={twoPanes}>
          <Words kind="section" maxFontSizeMultiplier={textGrowth.fixed}>
            {t('search.card.startingPrice', { price: formatDollars(priceCents) })}
          </Words>
          {guests !== undefined && (
            <Words kind="detail" tone="soft" maxFontSizeMultiplier={textGrowth.fixed}>
              {t('search.card.party', { count: guests })}
            </Words>
          )}
        </Stack>
        {twoPanes && noChargeNote}
        <ActionButton
          label={t('search.boat.requestQuote')}
          onPress={onPress}
          style={twoPanes ? styles.wideButton : styles.button}
        />
      </Row>
      {!twoPanes && noChargeNote}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 }, wideButton: { minWidth: size.sheet / 2 } });
