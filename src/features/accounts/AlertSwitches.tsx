import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import type { User } from '@eight-bells/contract/accounts/user';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { updateUser } from '../../store/session';
import type { GlyphName } from '../../ui/Glyph';
import { showFailureNotice } from '../../ui/notice';
import { RowGroup } from '../../ui/RowGroup';
import { SwitchRow } from '../../ui/SwitchRow';

interface AlertSwitchProps {
  user: User;
  setting: 'emailAlerts' | 'textAlerts';
  icon: GlyphName;
  isReachable: boolean;
}

function AlertSwitch({ user, setting, icon, isReachable }: AlertSwitchProps) {
  const saveSetting = useWrite(accountRoutes.updateMe, {
    onSuccess: updateUser,
    onError: showFailureNotice,
  });
  const pendingValue = saveSetting.isPending ? saveSetting.variables.body[setting] : undefined;
  return (
    <SwitchRow
      icon={icon}
      label={t(`profile.${setting}.label`)}
      detail={t(`profile.${setting}.${isReachable ? 'detail' : 'unreachable'}`)}
      disabled={!isReachable}
      value={isReachable && (pendingValue ?? user[setting])}
      onChange={(isOn) => saveSetting.mutate({ body: { [setting]: isOn } })}
    />
  );
}

export function AlertSwitches({ user }: { user: User }) {
  return (
    <RowGroup>
      <AlertSwitch user={user} setting="emailAlerts" icon="mail-outline" isReachable={user.email !== null} />
      <AlertSwitch
        user={user}
        setting="textAlerts"
        icon="chat-bubble-outline"
        isReachable={user.phoneProved}
      />
    </RowGroup>
  );
}
