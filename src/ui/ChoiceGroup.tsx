import { space } from '../theme/tokens';
import { useControlStyles } from './controlStyles';
import { Glyph, type GlyphName } from './Glyph';
import { Stack } from './Stack';
import { TappableRow } from './TappableRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: GlyphName;
  disabled?: boolean;
}

export interface ChoiceGroupProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  const control = useControlStyles();
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map(({ value: offered, icon, ...row }) => {
        const chosen = offered === value;
        return (
          <TappableRow
            key={String(offered)}
            role="radio"
            aria-checked={chosen}
            strong
            onPress={() => onChange(offered)}
            leading={
              <Glyph
                name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
                tone={chosen ? 'accent' : 'soft'}
              />
            }
            trailing={icon && <Glyph name={icon} tone="soft" />}
            style={[
              control.outline,
              { paddingHorizontal: space.lg },
              chosen && control.chosen,
              row.disabled && control.disabled,
            ]}
            {...row}
          />
        );
      })}
    </Stack>
  );
}
