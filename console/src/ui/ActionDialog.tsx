import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Typography } from '@mui/material';
import { useState } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { FormError, SchemaForm, type SchemaFormProps, SubmitButton } from './SchemaForm';

/** For a dialog that only asks for confirmation. */
export const EMPTY_SCHEMA = z.object({});

interface Props<Values> extends SchemaFormProps<Values> {
  label: string;
  title: string;
  description: string;
  submitLabel?: string;
  successMessage: string;
  isPrimary?: boolean;
}

/** A button that opens a form in a dialog. The page is refetched when the dialog closes. */
export function ActionDialog<Values extends FieldValues>({
  label,
  title,
  description,
  submitLabel = label,
  successMessage,
  isPrimary,
  onSubmit,
  children,
  ...formProps
}: Props<Values>) {
  const [isOpen, setIsOpen] = useState(false);
  const notify = useNotify();
  const refresh = useRefresh();

  function closeDialog() {
    setIsOpen(false);
    refresh();
  }

  async function handleSubmit(values: Values) {
    await onSubmit(values);
    notify(successMessage, { type: 'success' });
    closeDialog();
  }

  return (
    <>
      <Button variant={isPrimary ? 'contained' : 'outlined'} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <Dialog open fullWidth onClose={(_event, reason) => reason === 'escapeKeyDown' && closeDialog()}>
          <SchemaForm {...formProps} onSubmit={handleSubmit}>
            <DialogTitle sx={{ pt: 3 }}>{title}</DialogTitle>
            <DialogContent sx={{ pb: 0 }}>
              <Typography color="textSecondary" sx={{ mb: 2 }}>
                {description}
              </Typography>
              {children}
              <FormError />
            </DialogContent>
            <DialogActions sx={{ p: 3, pt: 2 }}>
              <Button onClick={closeDialog}>Go back</Button>
              <SubmitButton label={submitLabel} />
            </DialogActions>
          </SchemaForm>
        </Dialog>
      )}
    </>
  );
}
