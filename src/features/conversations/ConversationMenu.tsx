import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../i18n/t';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { useBlockActions } from './useBlockActions';

export function ConversationMenu({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const { confirmBlock } = useBlockActions(conversation);
  const [isOpen, setIsOpen] = useState(false);
  const canBlock = conversation.restriction === null || conversation.restriction === 'blockedByCounterpart';

  function handleReport(): void {
    setIsOpen(false);
    navigation.navigate('ReportProblem', { subject: 'conversation', subjectId: conversation.id });
  }

  function handleBlock(): void {
    setIsOpen(false);
    void confirmBlock();
  }

  return (
    <>
      <IconButton icon="more-horiz" label={t('conversations.menu.title')} onPress={() => setIsOpen(true)} />
      <Sheet open={isOpen} title={t('conversations.menu.title')} onClose={() => setIsOpen(false)}>
        <RowGroup>
          <ListRow
            icon="outlined-flag"
            label={t('conversations.menu.report')}
            detail={t('conversations.menu.reportDetail')}
            onPress={handleReport}
          />
          {canBlock && (
            <ListRow
              danger
              icon="block"
              label={t('conversations.menu.block', { name: conversation.counterpartName })}
              onPress={handleBlock}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}
