import { type ChecklistPart, checklistPart } from '@eight-bells/contract/checklist/checklist';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AddItemSheet } from '../../features/checklist/AddItemSheet';
import { ChecklistSection } from '../../features/checklist/ChecklistSection';
import { countProgress, useChecklist } from '../../features/checklist/useChecklist';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { space } from '../../theme/tokens';
import { NotLoadedPage } from '../../ui/NotLoadedPage';
import { Page } from '../../ui/Page';
import { Words } from '../../ui/Words';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  const { bookingId, part: initialPart } = route.params;
  const { query, items, hasPendingChanges } = useChecklist(bookingId);
  const isOnline = useIsOnline();
  const [newItemPart, setNewItemPart] = useState<ChecklistPart>();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolledRef = useRef(false);

  function scrollToInitialPart({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - space.lg, animated: false });
  }

  if (!items) {
    return <NotLoadedPage title={t('checklist.title')} query={query} />;
  }
  return (
    <Page
      title={t('checklist.title')}
      subtitle={t('checklist.progress', countProgress(items))}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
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
          onLayout={part === initialPart ? scrollToInitialPart : undefined}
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
