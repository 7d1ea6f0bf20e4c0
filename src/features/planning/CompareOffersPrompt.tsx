import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { useOpenOffers } from './useOpenOffers';

/** Links to the comparison. Renders nothing with fewer than two open offers. */
export function CompareOffersPrompt() {
  const navigation = useNavigation();
  const { offers } = useOpenOffers();
  if (offers.length < 2) return null;
  return (
    <RowGroup>
      <ListRow
        icon="compare-arrows"
        label={t('planning.compare.prompt', { count: offers.length })}
        detail={t('planning.compare.promptDetail')}
        onPress={() => navigation.navigate('CompareOffers')}
      />
    </RowGroup>
  );
}
