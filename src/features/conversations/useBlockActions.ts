import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { confirm } from '../../ui/confirm';
import { showFailureNotice } from '../../ui/notice';

const WRITE_OPTIONS = {
  refreshes: ['/conversations', '/requests'],
  onError: showFailureNotice,
};

export function useBlockActions({ id, counterpartName: name }: Conversation) {
  const block = useWrite(conversationRoutes.blockCounterpart, WRITE_OPTIONS);
  const unblock = useWrite(conversationRoutes.unblockCounterpart, WRITE_OPTIONS);

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('conversations.block.title', { name }),
      body: t('conversations.block.body'),
      confirmLabel: t('conversations.block.confirm'),
      danger: true,
    });
    if (isConfirmed) block.mutate({ params: { id } });
  }

  return {
    confirmBlock,
    removeBlock: () => unblock.mutate({ params: { id } }),
    isUnblocking: unblock.isPending,
  };
}
