import { type InboxGroup, inboxGroup } from '@eight-bells/contract/conversations/conversation';
import { useState } from 'react';
import { ProvePhonePrompt } from '../../features/accounts/ProvePhonePrompt';
import { CaptainStatusPanel } from '../../features/captains/CaptainStatusPanel';
import { ConversationBrowser } from '../../features/conversations/ConversationBrowser';
import { useUnreadCounts } from '../../features/conversations/useUnreadCounts';
import { t } from '../../i18n/t';
import { Segments } from '../../ui/Segments';

export function InboxScreen() {
  const [group, setGroup] = useState<InboxGroup>('new');
  const unreadCounts = useUnreadCounts()?.captain;
  const options = inboxGroup.options.map((value) => ({
    value,
    label: t(`conversations.inbox.${value}.label`),
    count: unreadCounts?.[value],
  }));
  return (
    <ConversationBrowser
      title={t('shell.tabs.Inbox')}
      group={group}
      toolbar={
        <Segments
          label={t('conversations.inbox.groups')}
          options={options}
          value={group}
          onChange={setGroup}
        />
      }
      header={
        <>
          <CaptainStatusPanel />
          <ProvePhonePrompt />
        </>
      }
      emptyState={{
        icon: 'inbox',
        title: t(`conversations.inbox.${group}.emptyTitle`),
        body: t(`conversations.inbox.${group}.emptyBody`),
      }}
    />
  );
}
