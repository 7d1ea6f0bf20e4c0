import type { TripRequest } from '@eight-bells/contract/planning/request';
import { useState } from 'react';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { Glyph } from '../../ui/Glyph';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { Words } from '../../ui/Words';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import { useRequest } from './useRequest';
import { useSavedReplies } from './useSavedReplies';

const COMMON_QUESTIONS = ['weather', 'boarding', 'ceremony', 'paperwork', 'comfort'] as const;

interface QuestionsSheetProps {
  request: TripRequest;
  onSelect: (text: string) => void;
  onClose: () => void;
}

function QuestionsSheet({ request, onSelect, onClose }: QuestionsSheetProps) {
  const questions = [request.serviceType, ...COMMON_QUESTIONS].map((key) =>
    t(`planning.replies.question.${key}`),
  );
  return (
    <Sheet title={t('planning.replies.questionsTitle')} onClose={onClose}>
      <Words tone="soft">{t('planning.replies.questionsHint')}</Words>
      <RowGroup>
        {questions.map((question) => (
          <ListRow
            key={question}
            label={question}
            trailing={<Glyph name="add" tone="accent" />}
            onPress={() => onSelect(question)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface SuggestedRepliesProps {
  requestId: string;
  /** The composer's current text, which a captain can save as a reply. */
  draft: string;
  onSelect: (text: string) => void;
}

/** A composer button that opens saved replies for the captain and suggested questions for the family. */
export function SuggestedReplies({ requestId, draft, onSelect }: SuggestedRepliesProps) {
  const { data: request } = useRequest(requestId, { staleTime: Infinity });
  const userId = useUser()?.id;
  const isCaptain = request !== undefined && request.captainId === userId;
  // Loaded before the sheet opens, so that the replies are cached if the connection drops.
  useSavedReplies({ enabled: isCaptain });
  const [isOpen, setIsOpen] = useState(false);
  if (!request) return null;

  const openSheet = () => setIsOpen(true);
  const closeSheet = () => setIsOpen(false);
  const selectText = (text: string) => {
    closeSheet();
    onSelect(text);
  };
  return (
    <>
      <IconButton
        icon={isCaptain ? 'bookmark-border' : 'help-outline'}
        label={t(isCaptain ? 'planning.replies.savedTitle' : 'planning.replies.questionsTitle')}
        onPress={openSheet}
      />
      {isOpen && isCaptain && <SavedRepliesSheet draft={draft} onSelect={selectText} onClose={closeSheet} />}
      {isOpen && !isCaptain && (
        <QuestionsSheet request={request} onSelect={selectText} onClose={closeSheet} />
      )}
    </>
  );
}
