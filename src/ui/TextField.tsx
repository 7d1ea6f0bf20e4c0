import { countCharacters } from '@eight-bells/contract/input/text';
import { useEffect, useImperativeHandle, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { t } from '../i18n/t';
import { moveScreenReaderFocus } from '../lib/screenReader';
import { motion } from '../theme/tokens';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';
import { type FieldProps, useField } from './useField';
import { Words } from './Words';

interface TextFieldOptions extends Omit<
  TextBoxProps,
  'value' | 'onChangeText' | 'onBlur' | 'invalid' | 'ref'
> {
  /** Shows a counter. Text past the limit is kept, and the form's schema refuses it. */
  limit?: number;
  /** Reshapes text as it is typed, such as a card number into groups. */
  format?: (text: string) => string;
}

// An Android modal cannot take focus while its content attaches, so `autoFocus` opens no keyboard in a sheet.
const IS_AUTO_FOCUS_DEFERRED = Platform.OS === 'android';

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

function Counter({ text, limit }: { text: string; limit: number }) {
  const used = countCharacters(text.trim());
  return (
    <Words kind="detail" tone={used > limit ? 'danger' : 'soft'} style={styles.counter}>
      {t('ui.field.characters', { used: used.toLocaleString('en-US'), limit: limit.toLocaleString('en-US') })}
    </Words>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  limit,
  format,
  autoFocus,
  ...inputProps
}: FieldProps<Values, Output> & TextFieldOptions) {
  const { value, onChange, onBlur, attach, error } = useField(control, name);
  const text = typeof value === 'string' ? value : '';
  const advancesOnReturn =
    inputProps.preset !== 'multiline' && !inputProps.multiline && !inputProps.onSubmitEditing;

  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(attach, () => ({
    focus() {
      inputRef.current?.focus();
      moveScreenReaderFocus(inputRef.current);
    },
  }));
  useEffect(() => {
    if (!autoFocus || !IS_AUTO_FOCUS_DEFERRED) return;
    const timer = setTimeout(() => inputRef.current?.focus(), motion.enterMs);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error}>
      <TextBox
        ref={inputRef}
        autoFocus={autoFocus && !IS_AUTO_FOCUS_DEFERRED}
        label={label}
        accessibilityHint={[error, optional && t('ui.field.optional'), hint].filter(Boolean).join(' ')}
        value={text}
        invalid={Boolean(error)}
        onChangeText={(typed) => onChange(format ? format(typed) : typed)}
        onBlur={onBlur}
        {...(advancesOnReturn && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
      {limit !== undefined && <Counter text={text} limit={limit} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ counter: { textAlign: 'right' } });
