import { LIMITS } from '@eight-bells/contract/core/limits';
import { note } from '@eight-bells/contract/input/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ActionButton } from './ActionButton';
import { FormError } from './FormError';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { Words } from './Words';

interface NoteSheetProps {
  open?: boolean;
  title: string;
  body?: string;
  noteLabel: string;
  confirmLabel: string;
  /** Adds a button that closes the sheet and discards the note. */
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet closes when this resolves. If it rejects, the sheet says why and keeps the note. */
  onConfirm: (note: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** A question whose answer can carry a note. */
export function NoteSheet({ open = true, ...question }: NoteSheetProps) {
  return open ? <OpenNoteSheet {...question} /> : null;
}

function OpenNoteSheet({
  title,
  body,
  noteLabel,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
  children,
}: NoteSheetProps) {
  const [failure, setFailure] = useState<unknown>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ note })),
    defaultValues: { note: '' },
  });
  const submitNote = handleSubmit((values) => {
    setFailure(undefined);
    return onConfirm(values.note).then(() => onClose(), setFailure);
  });
  const footer = (
    <>
      <FormError error={failure} />
      <ActionButton
        kind={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={formState.isSubmitting}
        onPress={submitNote}
      />
      {cancelLabel ? (
        <ActionButton
          kind="secondary"
          label={cancelLabel}
          disabled={formState.isSubmitting}
          onPress={onClose}
        />
      ) : null}
    </>
  );
  return (
    <Sheet title={title} dirty={formState.isDirty} onClose={onClose} footer={footer}>
      {body ? <Words>{body}</Words> : null}
      {children}
      <TextField
        control={control}
        name="note"
        label={noteLabel}
        optional
        preset="multiline"
        limit={LIMITS.noteLength}
      />
    </Sheet>
  );
}
