import { placeLabel } from '@eight-bells/contract/search/place';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PlaceSuggestions } from '../../features/search/PlaceSuggestions';
import { SearchResults } from '../../features/search/results/SearchResults';
import { SearchBar } from '../../features/search/SearchBar';
import { type SearchOrigin, searchPlace, setOrigin, useSearchStore } from '../../features/search/searchStore';
import { useShortlist } from '../../features/search/shortlistStore';
import { StartView } from '../../features/search/StartView';
import { useNearMe } from '../../features/search/useNearMe';
import { usePlaceInput } from '../../features/search/usePlaceInput';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { size, space } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Page } from '../../ui/Page';

function formatOrigin(origin: SearchOrigin | null): string {
  if (!origin) return '';
  if (origin.source === 'place') return placeLabel(origin.place);
  if (origin.source === 'device')
    return t('search.place.nearPlace', { place: placeLabel(origin.nearestPlace) });
  return t('search.place.mapArea');
}

export function FindScreen() {
  const navigation = useNavigation();
  const { gutter, largeText } = useLayout();
  const origin = useSearchStore((state) => state.origin);
  const hasShortlist = useShortlist().length > 0;
  const nearMe = useNearMe();
  const input = usePlaceInput({
    value: formatOrigin(origin),
    onSelect: searchPlace,
    onChangeText: (text) => {
      nearMe.cancelLocating();
      if (text.trim() === '') setOrigin(null);
    },
  });

  useAndroidBack(origin !== null || input.isSuggesting, () => {
    if (input.isSuggesting) input.discardDraft();
    else setOrigin(null);
  });

  const shortlistButton = hasShortlist && (
    <IconButton
      kind="outlined"
      icon="bookmarks"
      label={t('search.shortlist.title')}
      onPress={() => navigation.navigate('Shortlist')}
    />
  );
  return (
    <Page
      title={t(largeText ? 'shell.tabs.Find' : 'search.title')}
      actions={shortlistButton}
      scroll={false}
      width="full"
    >
      <View style={styles.searchBar}>
        <SearchBar input={input} nearMe={nearMe} />
      </View>
      {origin && !input.isSuggesting ? (
        <SearchResults origin={origin} />
      ) : (
        <ScrollView
          key={input.isSuggesting ? 'suggestions' : 'start'}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            input.isSuggesting && styles.suggestions,
            { paddingHorizontal: gutter },
          ]}
        >
          {input.isSuggesting ? (
            <PlaceSuggestions input={input} />
          ) : (
            <StartView onSelect={input.selectPlace} />
          )}
        </ScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  searchBar: { maxWidth: size.column, paddingVertical: space.sm },
  suggestions: { maxWidth: size.column },
  content: { gap: space.xl, paddingTop: space.sm, paddingBottom: space.xxl },
});
