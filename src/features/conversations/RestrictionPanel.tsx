import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { t } from '../../i18n/t';
import { textGrowth } from '../../theme/tokens';
import { StatusPanel } from '../../ui/StatusPanel';
import { useBlockActions } from './useBlockActions';

export function RestrictionPanel({ conversation }: { conversation: Conversation }) {
  const { restriction, counterpartName: name } = conversation;
  const { removeBlock, isUnblocking } = useBlockActions(conversation);
  if (restriction !== 'blockedByViewer') {
    const key = restriction === 'counterpartDeleted' ? 'deleted' : 'unavailable';
    return <StatusPanel tone="neutral" body={t(`conversations.restriction.${key}`)} />;
  }
  return (
    <StatusPanel
      tone="neutral"
      icon="block"
      maxFontSizeMultiplier={textGrowth.large}
      body={t('conversations.restriction.blocked', { name })}
      action={{ label: t('conversations.restriction.unblock'), busy: isUnblocking, onPress: removeBlock }}
    />
  );
}
