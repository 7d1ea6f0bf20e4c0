import type { Place } from '@eight-bells/contract/search/place';
import { PLACE_TEXT_LENGTH } from '@eight-bells/contract/search/query';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRead } from '../../hooks/useRead';
import type { TextBoxProps } from '../../ui/TextBox';

interface PlaceInputOptions {
  /** The text to display while there is no draft. */
  value: string;
  onSelect: (place: Place) => void;
  onChangeText?: (text: string) => void;
}

/** Type-ahead state for a place input. Each text has its own query key, so a stale response is never rendered. */
export function usePlaceInput({ value, onSelect, onChangeText }: PlaceInputOptions) {
  const [draft, setDraft] = useState<string>();
  const draftVersion = useRef(0);
  const queryText = draft?.trim() ?? '';
  const isSuggesting = queryText !== '';
  const suggestions = useRead(
    searchRoutes.cities,
    { query: { q: queryText } },
    { enabled: isSuggesting, keepPrevious: queryText.length > 1 },
  );

  function updateDraft(text: string | undefined): void {
    draftVersion.current += 1;
    setDraft(text);
  }

  function selectPlace(place: Place): void {
    updateDraft(undefined);
    Keyboard.dismiss();
    onSelect(place);
  }

  async function selectBestMatch(): Promise<void> {
    if (!isSuggesting) return;
    const submittedVersion = draftVersion.current;
    const { data, isSuccess } = await suggestions.refetch({ cancelRefetch: false });
    const bestMatch = isSuccess ? data.items[0] : undefined;
    if (bestMatch && draftVersion.current === submittedVersion) selectPlace(bestMatch);
  }

  const inputProps = {
    preset: 'search',
    value: draft ?? value,
    maxLength: PLACE_TEXT_LENGTH,
    selectTextOnFocus: true,
    onSubmitEditing: () => void selectBestMatch(),
    onChangeText: (text: string) => {
      updateDraft(text);
      onChangeText?.(text);
    },
  } satisfies Partial<TextBoxProps>;

  return { inputProps, isSuggesting, suggestions, selectPlace, discardDraft: () => updateDraft(undefined) };
}

export type PlaceInput = ReturnType<typeof usePlaceInput>;
