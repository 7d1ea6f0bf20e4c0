import type { SearchQuery } from '@eight-bells/contract/search/query';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { ScrollView, View } from 'react-native';
import { useReadPages } from '../../../hooks/useRead';
import { t } from '../../../i18n/t';
import { themedStyles } from '../../../theme/themedStyles';
import { corner, size, space, stroke, textGrowth } from '../../../theme/tokens';
import { ActionButton } from '../../../ui/ActionButton';
import { IconButton } from '../../../ui/IconButton';
import { NotLoaded } from '../../../ui/NotLoaded';
import { Row } from '../../../ui/Row';
import { Words } from '../../../ui/Words';
import { LinkedBoatCard } from '../LinkedBoatCard';
import type { Bounds } from '../positions';

interface SelectedBoatsProps {
  query: SearchQuery;
  selection: Bounds;
  onClose: () => void;
}

/** The cards for a selected pin. They are fetched by bounds, since the list may not have loaded their page. */
export function SelectedBoats({ query, selection, onClose }: SelectedBoatsProps) {
  const styles = useStyles();
  const boats = useReadPages(searchRoutes.boats, { query: { ...query, ...selection } });
  const isCountKnown = boats.data !== undefined && !boats.hasNextPage;
  return (
    <View role="region" aria-label={t('search.map.selection')} style={styles.panel}>
      <Row spread style={styles.header}>
        <Words kind="strong" role="heading" aria-level={2} maxFontSizeMultiplier={textGrowth.fixed}>
          {isCountKnown
            ? t('search.map.selectionCount', { count: boats.items.length })
            : t('search.map.selection')}
        </Words>
        <IconButton icon="close" label={t('ui.close')} onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={styles.cards}>
        {boats.data === undefined && <NotLoaded query={boats} />}
        {boats.items.map((boat) => (
          <LinkedBoatCard key={boat.id} compact boat={boat} guests={query.guests} />
        ))}
        {boats.hasNextPage && (
          <ActionButton
            kind="quiet"
            label={t('ui.load.more')}
            busy={boats.isFetchingNextPage}
            onPress={boats.loadMore}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ line, page }) => ({
  panel: {
    width: '100%',
    maxWidth: size.sheet,
    maxHeight: '60%',
    overflow: 'hidden',
    borderRadius: corner.sheet,
    borderWidth: stroke.thin,
    borderColor: line,
    backgroundColor: page,
  },
  header: { paddingLeft: space.lg },
  cards: { gap: space.sm, paddingHorizontal: space.sm, paddingBottom: space.sm },
}));
