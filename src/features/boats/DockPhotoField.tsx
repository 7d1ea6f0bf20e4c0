import type { MeetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { t } from '../../i18n/t';
import { FieldFrame } from '../../ui/FieldFrame';
import { useField } from '../../ui/useField';
import { PhotoChooser } from '../photos/PhotoChooser';
import { PhotoSlot } from '../photos/PhotoSlot';
import { usePhotoSource } from '../photos/usePhotoSource';
import { UploadStatus } from './UploadStatus';
import { usePhotoUpload } from './usePhotoUpload';

export function DockPhotoField() {
  const { control } = useFormContext<{ meeting: MeetingPoint }>();
  const { value, onChange, attach, error } = useField(control, 'meeting.photoUrl');
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const source = usePhotoSource(typeof value === 'string' ? value : null, 'full');
  const upload = usePhotoUpload('dock', onChange);
  const label = t('boats.meeting.photo');
  return (
    <FieldFrame ref={attach} label={label} hint={t('boats.meeting.photoHint')} error={error} optional>
      {upload.queuedCount > 0 ? (
        <UploadStatus upload={upload} />
      ) : (
        <PhotoSlot
          label={label}
          source={source}
          onChoose={() => setIsChooserOpen(true)}
          onRemove={() => onChange(null)}
        />
      )}
      <PhotoChooser
        open={isChooserOpen}
        onClose={() => setIsChooserOpen(false)}
        onChosen={upload.uploadPhotos}
      />
    </FieldFrame>
  );
}
