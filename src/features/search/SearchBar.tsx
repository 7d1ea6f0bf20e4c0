import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { size } from '../../theme/tokens';
import { type Action, ActionButton } from '../../ui/ActionButton';
import type { GlyphName } from '../../ui/Glyph';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';
import { TextBox } from '../../ui/TextBox';
import { Words } from '../../ui/Words';
import { setMapVisible, useSearchStore } from './searchStore';
import type { NearMe } from './useNearMe';
import type { PlaceInput } from './usePlaceInput';

function TrailingButton({ isIconOnly, busy, ...action }: Action & { icon: GlyphName; isIconOnly: boolean }) {
  if (isIconOnly) return <IconButton {...action} kind="outlined" disabled={busy} style={styles.iconButton} />;
  return <ActionButton {...action} kind="secondary" busy={busy} />;
}

/** The place input, followed by Near me, or by the list/map toggle while results fill a single pane. */
export function SearchBar({ input, nearMe }: { input: PlaceInput; nearMe: NearMe }) {
  const { isTablet, twoPanes, largeText, gutter } = useLayout();
  const { openSettings } = useDevice();
  const inputRef = useRef<TextInput>(null);
  const { failure, isLocating } = nearMe;
  const failureText = failure && t(`search.nearMe.failure.${failure.reason}`);
  const settingsAction = { label: t('search.nearMe.openSettings'), onPress: openSettings };
  const nearMeAction = { icon: 'near-me', label: t('search.nearMe.label'), onPress: searchNearMe } as const;
  const hasResults = useSearchStore((state) => state.origin !== null) && !input.isSuggesting;
  const isMapVisible = useSearchStore((state) => state.isMapVisible);
  const viewToggleAction = {
    icon: isMapVisible ? 'format-list-bulleted' : 'map',
    label: t(isMapVisible ? 'search.results.showList' : 'search.results.showMap'),
    onPress: () => setMapVisible(!isMapVisible),
  } as const;

  function searchNearMe(): void {
    input.discardDraft();
    Keyboard.dismiss();
    void nearMe.startLocating();
  }

  useAnnouncement(isLocating ? t('search.nearMe.locating') : failureText);
  useEffect(() => {
    if (failure) inputRef.current?.focus();
  }, [failure]);

  return (
    <Stack gap="sm" style={{ paddingHorizontal: gutter }}>
      <Row wrap>
        <TextBox
          {...input.inputProps}
          ref={inputRef}
          label={t('search.place.label')}
          placeholder={t(isTablet ? 'search.place.label' : 'search.place.placeholder')}
          boxStyle={styles.input}
        />
        {hasResults && !twoPanes ? (
          <TrailingButton {...viewToggleAction} isIconOnly={largeText && !isTablet} />
        ) : (
          <TrailingButton
            {...nearMeAction}
            busy={isLocating}
            isIconOnly={!isTablet && input.inputProps.value !== ''}
          />
        )}
      </Row>
      {isLocating && (
        <Words kind="detail" tone="soft">
          {t('search.nearMe.locating')}
        </Words>
      )}
      {failure && (
        <StatusPanel
          tone="info"
          icon="location-off"
          body={failureText}
          action={failure.reason === 'blocked' ? settingsAction : undefined}
          onDismiss={nearMe.cancelLocating}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexBasis: size.searchInput },
  iconButton: { width: size.control, height: size.control },
});
