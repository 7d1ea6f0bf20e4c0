import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { t } from '../i18n/t';
import { themedStyles } from '../theme/themedStyles';
import { usePalette } from '../theme/ThemeProvider';
import { lettering, size, space } from '../theme/tokens';
import { useControlStyles } from './controlStyles';
import { Glyph, type GlyphName } from './Glyph';
import { IconButton } from './IconButton';
import { TEXT_PRESETS, type TextPreset } from './textPresets';

export interface TextBoxProps extends TextInputProps {
  /** Spoken, not shown. */
  label: string;
  preset?: TextPreset;
  icon?: GlyphName;
  trailing?: ReactNode;
  invalid?: boolean;
  /** For the outline. `style` is for the text inside it. */
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const ICONS: Partial<Record<TextPreset, GlyphName>> = { search: 'search', money: 'attach-money' };

/** A text input that belongs to no form. In a form, use `TextField`. */
export function TextBox({
  label,
  preset = 'text',
  icon = ICONS[preset],
  trailing,
  invalid,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps) {
  const styles = useStyles();
  const control = useControlStyles();
  const { accent, isDark, softInk } = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const { secureTextEntry: secret, ...keyboard }: TextInputProps = TEXT_PRESETS[preset];
  return (
    <View
      style={[
        control.outline,
        input.readOnly && control.disabled,
        focused && control.focused,
        invalid && control.invalid,
        boxStyle,
      ]}
    >
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        secureTextEntry={secret && !revealed}
        placeholderTextColor={softInk}
        cursorColor={accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, icon && styles.afterIcon, preset === 'multiline' && styles.area, style]}
        {...keyboard}
        {...input}
      />
      {icon && (
        <View style={styles.icon}>
          <Glyph name={icon} tone="soft" />
        </View>
      )}
      {secret && (
        <IconButton
          icon={revealed ? 'visibility-off' : 'visibility'}
          label={t(revealed ? 'ui.field.hidePassword' : 'ui.field.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {preset === 'search' && input.value ? (
        <IconButton icon="close" label={t('ui.field.clear')} onPress={() => input.onChangeText?.('')} />
      ) : null}
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ ink }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    alignSelf: 'stretch',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    fontSize: lettering.body.fontSize,
    color: ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  afterIcon: { paddingLeft: space.md + size.icon + space.sm },
  area: { minHeight: size.textArea, lineHeight: lettering.body.lineHeight, textAlignVertical: 'top' },
}));
