import { MOST_THINGS_TO_BRING } from '@eight-bells/contract/boats/meetingPoint';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { t, wordProblem } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/FieldError';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { TextBox } from '../../ui/TextBox';
import { Words } from '../../ui/Words';

const SUGGESTION_KEYS = ['layer', 'shoes', 'sun', 'seasickness', 'water'] as const;

/** Edits `whatToBring` (the contract's `whatToBring`) of the enclosing `FormProvider`. */
export function WhatToBringFields() {
  const {
    field: { value: items, onChange, onBlur },
    formState: { errors },
  } = useController<{ whatToBring: string[] }, 'whatToBring'>({ name: 'whatToBring' });
  const [autoFocusIndex, setAutoFocusIndex] = useState<number>();

  const canAddItem = items.length < MOST_THINGS_TO_BRING;
  const suggestions = SUGGESTION_KEYS.map((key) => t(`boats.packing.suggestions.${key}`)).filter(
    (suggestion) => !items.includes(suggestion),
  );

  function addItem(text: string): void {
    setAutoFocusIndex(text === '' ? items.length : undefined);
    onChange([...items, text]);
  }
  const replaceItem = (targetIndex: number, text: string) =>
    onChange(items.map((item, index) => (index === targetIndex ? text : item)));
  const removeItem = (targetIndex: number) => onChange(items.filter((_, index) => index !== targetIndex));

  return (
    <Stack>
      {items.map((item, index) => {
        const label = t('boats.packing.item', { number: index + 1 });
        const problem = errors.whatToBring?.[index]?.message;
        return (
          <Stack key={index} gap="xs">
            <TextBox
              label={label}
              value={item}
              invalid={Boolean(problem)}
              autoFocus={index === autoFocusIndex}
              enterKeyHint="done"
              onChangeText={(text) => replaceItem(index, text)}
              onBlur={onBlur}
              trailing={
                <IconButton
                  icon="close"
                  label={t('ui.remove', { label: item || label })}
                  onPress={() => removeItem(index)}
                />
              }
            />
            <FieldError label={label} error={problem && wordProblem(problem)} />
          </Stack>
        );
      })}
      {canAddItem && (
        <ActionButton
          kind="secondary"
          icon="add"
          label={t('boats.packing.add')}
          onPress={() => addItem('')}
        />
      )}
      {canAddItem && suggestions.length > 0 && (
        <Stack gap="sm">
          <Words kind="label" tone="soft">
            {t('boats.packing.suggestionsTitle')}
          </Words>
          <Row wrap>
            {suggestions.map((suggestion) => (
              <Chip key={suggestion} icon="add" label={suggestion} onPress={() => addItem(suggestion)} />
            ))}
          </Row>
        </Stack>
      )}
    </Stack>
  );
}
