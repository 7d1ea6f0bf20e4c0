import { t } from '../../i18n/t';
import { confirm } from '../../ui/confirm';
import { StatusPanel } from '../../ui/StatusPanel';
import { clearBoatDraft, NEW_BOAT_DRAFT_KEY } from './boatDrafts';

async function discardDraft(): Promise<void> {
  const isConfirmed = await confirm({
    title: t('boats.draft.confirmTitle'),
    body: t('boats.draft.confirmBody'),
    confirmLabel: t('ui.leave.discard'),
    danger: true,
  });
  if (isConfirmed) clearBoatDraft(NEW_BOAT_DRAFT_KEY);
}

export function NewBoatDraftPanel({ boatName }: { boatName: string | undefined }) {
  return (
    <StatusPanel
      tone="neutral"
      icon="edit-note"
      body={boatName ? t('boats.draft.namedTitle', { name: boatName }) : t('boats.draft.title')}
      action={{ label: t('boats.draft.discard'), onPress: discardDraft }}
    />
  );
}
