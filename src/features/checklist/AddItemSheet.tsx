import {
  type ChecklistItem,
  type ChecklistPart,
  familyItemInput,
  MAX_FAMILY_ITEMS,
} from '@eight-bells/contract/checklist/checklist';
import { getItemKey } from '@eight-bells/contract/checklist/itemKey';
import { problem } from '@eight-bells/contract/core/problem';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { showNotice } from '../../ui/notice';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { addFamilyItem } from './pendingChanges';

interface AddItemSheetProps {
  bookingId: string;
  part: ChecklistPart;
  /** The items of every part. */
  items: ChecklistItem[];
  onClose: () => void;
}

export function AddItemSheet({ bookingId, part, items, onClose }: AddItemSheetProps) {
  const form = useSchemaForm(familyItemInput, { text: '', part }, { mode: 'onSubmit' });

  const submitItem = form.submit((input) => {
    const duplicate = items.find(({ text }) => getItemKey(text) === getItemKey(input.text));
    const familyItemCount = items.filter(({ source }) => source === 'family').length;
    if (duplicate) {
      showNotice({
        tone: 'info',
        text: t('checklist.duplicate', { part: t(`checklist.parts.${duplicate.part}`) }),
      });
      onClose();
    } else if (familyItemCount >= MAX_FAMILY_ITEMS) {
      form.setError('text', { message: problem('checklist_full', MAX_FAMILY_ITEMS) });
    } else {
      addFamilyItem(bookingId, input);
      onClose();
    }
  });

  return (
    <Sheet
      title={t(`checklist.parts.${part}`)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<ActionButton label={t('checklist.save')} onPress={submitItem} />}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('checklist.itemLabel')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitItem}
      />
    </Sheet>
  );
}
