import { type ChecklistPart, checklistPart } from '@eight-bells/contract/checklist/checklist';
import { useState } from 'react';
import { AddItemSheet } from '../../features/checklist/AddItemSheet';
import { ChecklistSection } from '../../features/checklist/ChecklistSection';
import { countProgress, useChecklist } from '../../features/checklist/useChecklist';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { NotLoaded } from '../../ui/NotLoaded';
import { Page } from '../../ui/Page';
import { Words } from '../../ui/Words';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  const { bookingId } = route.params;
  const { query, items, hasPendingChanges } = useChecklist(bookingId);
  const isOnline = useIsOnline();
  const [newItemPart, setNewItemPart] = useState<ChecklistPart>();

  if (!items) {
    return (
      <Page title={t('checklist.title')}>
        <NotLoaded query={query} />
      </Page>
    );
  }
  return (
    <Page
      title={t('checklist.title')}
      subtitle={t('checklist.progress', countProgress(items))}
      onRefresh={query.refetch}
      footer={
        hasPendingChanges &&
        !isOnline && (
          <Words kind="detail" tone="soft">
            {t('checklist.pending')}
          </Words>
        )
      }
    >
      {checklistPart.options.map((part) => (
        <ChecklistSection
          key={part}
          bookingId={bookingId}
          part={part}
          items={items.filter((item) => item.part === part)}
          onAdd={() => setNewItemPart(part)}
        />
      ))}
      {newItemPart && (
        <AddItemSheet
          bookingId={bookingId}
          part={newItemPart}
          items={items}
          onClose={() => setNewItemPart(undefined)}
        />
      )}
    </Page>
  );
}
