import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n/t';
import { space } from '../theme/tokens';
import { useControlStyles } from './controlStyles';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Glyph, type GlyphName } from './Glyph';
import { TappableRow } from './TappableRow';

interface SheetFieldProps extends FieldFrameProps {
  icon: GlyphName;
  /** The value in words, if there is one. */
  shown: string | undefined;
  placeholder: string;
  /** The sheet that it opens. */
  children: (close: () => void) => ReactNode;
}

/** A field whose value is picked in a sheet. */
export function SheetField({ icon, shown, placeholder, children, ...frame }: SheetFieldProps) {
  const control = useControlStyles();
  const [open, setOpen] = useState(false);
  const value = shown ?? placeholder;
  return (
    <FieldFrame {...frame}>
      <TappableRow
        label={value}
        aria-label={t('ui.field.named', { label: frame.label, value })}
        accessibilityHint={frame.error ?? frame.hint}
        tone={shown ? 'plain' : 'soft'}
        trailing={<Glyph name={icon} tone="accent" />}
        onPress={() => setOpen(true)}
        style={[control.outline, styles.box, Boolean(frame.error) && control.invalid]}
      />
      {open && children(() => setOpen(false))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { paddingLeft: space.lg, paddingRight: space.md } });
