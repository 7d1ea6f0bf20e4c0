import { formatDollars } from '@eight-bells/contract/core/money';
import type { DockPin } from '@eight-bells/contract/search/listing';
import { View } from 'react-native';
import { t } from '../../../i18n/t';
import { themedStyles } from '../../../theme/themedStyles';
import { corner, size, space, stroke, textGrowth } from '../../../theme/tokens';
import { Glyph } from '../../../ui/Glyph';
import { Row } from '../../../ui/Row';
import { Words } from '../../../ui/Words';

export function formatPinLabel({ boatCount, startingPriceCents, capacity }: DockPin): string {
  const values = {
    price: formatDollars(startingPriceCents),
    capacity: t('search.capacity', { count: capacity }),
  };
  return boatCount === 1
    ? t('search.map.boatPin', values)
    : t('search.map.groupPin', { ...values, count: boatCount });
}

/** Android rasterizes a marker's layout box, so nothing here overflows it or is positioned absolutely. */
export function PricePin({ pin, selected }: { pin: DockPin; selected: boolean }) {
  const styles = useStyles();
  const isGroup = pin.boatCount > 1;
  const price = formatDollars(pin.startingPriceCents);
  const tone = selected ? 'onAccent' : 'plain';
  return (
    <View style={styles.pin}>
      <View style={[styles.bubble, selected && styles.selected]}>
        {isGroup && (
          <Words
            kind="caption"
            tone={selected ? 'onAccent' : 'accent'}
            maxFontSizeMultiplier={textGrowth.fixed}
          >
            {t('search.boatCount', { count: pin.boatCount })}
          </Words>
        )}
        <Words kind="label" tone={tone} maxFontSizeMultiplier={textGrowth.fixed}>
          {isGroup ? t('search.map.groupPrice', { price }) : price}
        </Words>
        <Row gap="hair">
          <Glyph name="people-outline" tone={selected ? 'onAccent' : 'soft'} size={size.iconSmall} />
          <Words
            kind="caption"
            tone={selected ? 'onAccent' : 'soft'}
            maxFontSizeMultiplier={textGrowth.fixed}
          >
            {isGroup ? t('search.map.groupCapacity', { limit: pin.capacity }) : pin.capacity}
          </Words>
        </Row>
      </View>
      <View style={styles.pointer} />
    </View>
  );
}

const useStyles = themedStyles(({ accent, card }) => ({
  pin: { alignItems: 'center' },
  bubble: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    borderWidth: stroke.thin,
    borderColor: accent,
    backgroundColor: card,
  },
  selected: { backgroundColor: accent },
  pointer: {
    borderWidth: corner.tight,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: accent,
  },
}));
