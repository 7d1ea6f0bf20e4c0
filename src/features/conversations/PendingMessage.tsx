import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t, wordProblem } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { confirm } from '../../ui/confirm';
import type { Shot } from '../../ui/Picture';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { useKeptPhotoSource } from '../photos/useKeptPhotoSource';
import { Bubble } from './Bubble';
import { cancelEntry, deleteEntry, retryEntry, useOutbox, useUploadProgress } from './outbox';
import type { OutboxEntry } from './outboxWorker';

const STATUS_ICONS = { queued: 'schedule', failed: 'error-outline' } as const;

async function confirmDelete(entry: OutboxEntry): Promise<void> {
  const isConfirmed = await confirm({
    title: t('conversations.outbox.deleteTitle'),
    body: t('conversations.outbox.deleteBody'),
    confirmLabel: t('conversations.outbox.deleteConfirm'),
    danger: true,
  });
  if (isConfirmed) deleteEntry(entry);
}

function FailureActions({ entry, reason }: { entry: OutboxEntry; reason: string }) {
  useAnnouncement(`${t('conversations.status.failed')}. ${reason}`);
  return (
    <>
      <Words role="alert" kind="detail" tone="danger" style={styles.note}>
        {reason}
      </Words>
      <Row wrap style={styles.actions}>
        <ActionButton
          compact
          kind="quiet"
          label={t('conversations.outbox.delete')}
          onPress={() => confirmDelete(entry)}
        />
        <ActionButton compact kind="secondary" label={t('ui.retry')} onPress={() => retryEntry(entry)} />
      </Row>
    </>
  );
}

export function PendingMessage({
  entry,
  onOpenPhoto,
}: {
  entry: OutboxEntry;
  onOpenPhoto: (photo: Shot) => void;
}) {
  const { photoName, photoUrl, failure } = entry;
  const source = useKeptPhotoSource(photoName);
  const uploadProgress = useUploadProgress((progress) => (photoName ? progress[photoName] : undefined));
  const isOnline = useIsOnline();
  const isLastEntry = useOutbox(
    ({ entries }) =>
      entries.filter(({ conversationId }) => conversationId === entry.conversationId).at(-1) === entry,
  );
  const status = failure ? 'failed' : 'queued';
  // After the upload, the server may already have stored the message.
  const isCancelable = !failure && photoName !== undefined && photoUrl === undefined;

  return (
    <Stack gap="xs">
      <Bubble
        variant={status}
        senderName={t('conversations.you')}
        text={entry.text}
        photo={photoName ? { thumbnail: source, full: source, onOpen: onOpenPhoto } : undefined}
        status={{ icon: STATUS_ICONS[status], label: t(`conversations.status.${status}`) }}
      >
        {uploadProgress !== undefined && (
          <ProgressBar value={uploadProgress} label={t('conversations.photo.uploading')} />
        )}
      </Bubble>
      {failure ? <FailureActions entry={entry} reason={wordProblem(failure)} /> : null}
      {!failure && !isOnline && isLastEntry && (
        <Words kind="detail" tone="soft" style={styles.note}>
          {t('conversations.outbox.offlineHint')}
        </Words>
      )}
      {isCancelable && (
        <Row style={styles.actions}>
          <ActionButton
            compact
            kind="quiet"
            label={t('conversations.outbox.cancel')}
            onPress={() => cancelEntry(entry)}
          />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'right' }, actions: { justifyContent: 'flex-end' } });
