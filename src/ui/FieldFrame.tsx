import { type ReactNode, type Ref, useRef } from 'react';
import type { Text } from 'react-native';
import { t } from '../i18n/t';
import { FieldAnchor, type Focusable } from './FieldAnchor';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Stack } from './Stack';
import { Words } from './Words';

export interface FieldWording {
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface FieldFrameProps extends FieldWording {
  error?: string;
  ref?: Ref<Focusable>;
}

/** A field's label and hint above its control, and its error below. */
export function FieldFrame({
  label,
  hint,
  optional,
  error,
  ref,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const labelRef = useRef<Text>(null);
  return (
    <FieldAnchor ref={ref} labelRef={labelRef}>
      <Stack gap="hair">
        <Row spread align="baseline">
          <Words ref={labelRef} kind="strong">
            {label}
          </Words>
          {optional && (
            <Words kind="detail" tone="soft" style={{ flexShrink: 0 }}>
              {t('ui.field.optional')}
            </Words>
          )}
        </Row>
        {hint ? (
          <Words kind="detail" tone="soft">
            {hint}
          </Words>
        ) : null}
      </Stack>
      {children}
      <FieldError label={label} error={error} />
    </FieldAnchor>
  );
}
