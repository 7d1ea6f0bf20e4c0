import { t } from '../../i18n/t';
import { describeFailure } from '../../services/failure';
import { ProgressBar } from '../../ui/ProgressBar';
import { StatusPanel } from '../../ui/StatusPanel';
import type { PhotoUpload } from './usePhotoUpload';

export function UploadStatus({ upload }: { upload: PhotoUpload }) {
  const count = upload.queuedCount;
  if (upload.error) {
    return (
      <StatusPanel
        role="alert"
        tone="danger"
        title={t('boats.upload.failed', { count })}
        body={describeFailure(upload.error)}
        action={{ label: t('ui.retry'), onPress: upload.retryUpload }}
        onDismiss={upload.discardQueue}
      />
    );
  }
  const title = t('boats.upload.progress', { count });
  return (
    <StatusPanel role="status" tone="info" icon="cloud-upload" title={title}>
      <ProgressBar label={title} value={upload.progress} />
    </StatusPanel>
  );
}
