import { formatCardNumber, formatExpiry } from '@eight-bells/contract/payments/card';
import type { Control, FieldPath } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { t } from '../../i18n/t';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { FieldPair } from './FieldPair';

export const EMPTY_CARD = { number: '', expiry: '', cvc: '', name: '', zip: '' };

interface CardFieldsProps<Values extends { card: unknown }, Output> {
  control: Control<Values, unknown, Output>;
}

/** The inputs for a form whose schema has `card: cardForm`. The return key never submits: only the button pays. */
export function CardFields<Values extends { card: unknown }, Output>({
  control,
}: CardFieldsProps<Values, Output>) {
  const bindField = (field: keyof typeof EMPTY_CARD) => ({
    control,
    name: `card.${field}` as FieldPath<Values>,
    label: t(`payments.card.${field}`),
  });
  return (
    <Stack gap="lg">
      <TextField {...bindField('number')} preset="cardNumber" icon="credit-card" format={formatCardNumber} />
      <FieldPair>
        <TextField
          {...bindField('expiry')}
          preset="cardExpiry"
          placeholder={t('payments.card.expiryFormat')}
          format={formatExpiry}
        />
        <TextField {...bindField('cvc')} preset="cardCode" placeholder={t('payments.card.cvcFormat')} />
      </FieldPair>
      <TextField {...bindField('name')} preset="cardName" />
      <TextField
        {...bindField('zip')}
        preset="zip"
        enterKeyHint="done"
        onSubmitEditing={() => Keyboard.dismiss()}
      />
    </Stack>
  );
}
