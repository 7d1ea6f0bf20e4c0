import { useNavigation } from '@react-navigation/native';
import { ConversationBrowser } from '../../features/conversations/ConversationBrowser';
import { CompareOffersPrompt } from '../../features/planning/CompareOffersPrompt';
import { t } from '../../i18n/t';

export function MessagesScreen() {
  const navigation = useNavigation();
  return (
    <ConversationBrowser
      title={t('shell.tabs.Messages')}
      header={<CompareOffersPrompt />}
      emptyState={{
        icon: 'chat-bubble-outline',
        title: t('conversations.empty.title'),
        body: t('conversations.empty.body'),
        action: {
          label: t('conversations.empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Find' }),
        },
      }}
    />
  );
}
