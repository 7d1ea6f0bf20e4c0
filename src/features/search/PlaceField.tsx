import type { Place } from '@eight-bells/contract/search/place';
import { t } from '../../i18n/t';
import { FieldFrame, type FieldFrameProps } from '../../ui/FieldFrame';
import { TextBox } from '../../ui/TextBox';
import { PlaceSuggestions } from './PlaceSuggestions';
import { usePlaceInput } from './usePlaceInput';

interface PlaceFieldProps extends FieldFrameProps {
  /** The label of the selected place, or an empty string. */
  value: string;
  onSelect: (place: Place) => void;
  /** Called on each edit, so that a form can clear a selection that no longer matches the text. */
  onChangeText?: (text: string) => void;
}

/** A form field with type-ahead over every US place and ZIP code. */
export function PlaceField({ value, onSelect, onChangeText, ...frame }: PlaceFieldProps) {
  const input = usePlaceInput({ value, onSelect, onChangeText });
  return (
    <FieldFrame {...frame}>
      <TextBox
        {...input.inputProps}
        label={frame.label}
        placeholder={t('search.place.placeholder')}
        accessibilityHint={frame.error ?? frame.hint}
        invalid={Boolean(frame.error)}
      />
      {input.isSuggesting && <PlaceSuggestions input={input} />}
    </FieldFrame>
  );
}
