import type { User } from '@eight-bells/contract/accounts/user';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { CONTACT_KINDS, type ContactKind } from './contactKinds';

function wordContact(user: User, kind: ContactKind): string {
  const present = user[kind];
  if (!present) return t('profile.details.notAdded');
  const value = CONTACT_KINDS[kind].format(present);
  return user[`${kind}Proved`] ? value : t('profile.details.notConfirmed', { value });
}

export function DetailRows({ user }: { user: User }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="person-outline"
        label={t('profile.details.name')}
        detail={user.name}
        onPress={() => navigation.navigate('ProfileName')}
      />
      {(['phone', 'email'] as const).map((kind) => (
        <ListRow
          key={kind}
          icon={CONTACT_KINDS[kind].icon}
          label={t(`accounts.field.${kind}`)}
          detail={wordContact(user, kind)}
          onPress={() => navigation.navigate(CONTACT_KINDS[kind].screen)}
        />
      ))}
      {user.email !== null && (
        <ListRow
          icon="lock-outline"
          label={t(user.hasPassword ? 'profile.password.change' : 'profile.password.set')}
          onPress={() => navigation.navigate('ProfilePassword')}
        />
      )}
    </RowGroup>
  );
}
