import { t } from '../i18n/t';
import { themedStyles } from '../theme/themedStyles';
import { corner, stroke, textGrowth } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Words } from './Words';

/** Previous, "2 of 5" and next. It goes round at either end. */
export function PhotoPager({
  index,
  total,
  onTurn,
}: {
  index: number;
  total: number;
  onTurn: (index: number) => void;
}) {
  const styles = useStyles();
  if (total < 2) return null;
  return (
    <Row gap="none" style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('ui.photo.previous')}
        onPress={() => onTurn((index + total - 1) % total)}
      />
      <Words kind="label" maxFontSizeMultiplier={textGrowth.large} style={styles.position}>
        {t('ui.photo.position', { position: index + 1, total })}
      </Words>
      <IconButton
        icon="chevron-right"
        label={t('ui.photo.next')}
        onPress={() => onTurn((index + 1) % total)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ card, line }) => ({
  pager: { borderRadius: corner.round, borderWidth: stroke.thin, borderColor: line, backgroundColor: card },
  position: { fontVariant: ['tabular-nums'] },
}));
