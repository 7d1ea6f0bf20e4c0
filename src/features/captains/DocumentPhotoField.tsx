import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FieldFrame, type FieldWording } from '../../ui/FieldFrame';
import { useField } from '../../ui/useField';
import { PhotoChooser } from '../photos/PhotoChooser';
import { PhotoSlot } from '../photos/PhotoSlot';
import { usePapersDraft } from './papersDraft';
import type { DocumentPhotoName, PapersFormValues } from './papersForm';
import { useDocumentSource } from './useDocumentSource';

export function DocumentPhotoField({ name, ...labelProps }: FieldWording & { name: DocumentPhotoName }) {
  const { control } = useFormContext<PapersFormValues>();
  const { onChange, attach, error } = useField(control, name);
  const source = useDocumentSource(useWatch({ control, name }));
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  return (
    <FieldFrame {...labelProps} ref={attach} error={error}>
      <PhotoSlot label={labelProps.label} source={source} onChoose={() => setIsChooserOpen(true)} />
      <PhotoChooser
        open={isChooserOpen}
        onClose={() => setIsChooserOpen(false)}
        onPickingChange={(isPicking) =>
          usePapersDraft.setState({ pickingPhotoName: isPicking ? name : null })
        }
        onChosen={([photo]) => photo && onChange(photo.name)}
      />
    </FieldFrame>
  );
}
