import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { showFailureNotice } from '../../ui/notice';
import { StatusPanel } from '../../ui/StatusPanel';
import { TextLink } from '../../ui/TextLink';
import { CONTACT_KINDS, type ContactKind } from './contactKinds';
import { ProofSheet } from './ProofSheet';

/** A non-blocking prompt for the code that proves the contact of `kind`. Renders nothing once it is proved. */
export function ProofPrompt({ kind, offersChange }: { kind: ContactKind; offersChange?: boolean }) {
  const navigation = useNavigation();
  const user = useUser();
  const { icon, screen, sendLabel, format, requestCode } = CONTACT_KINDS[kind];
  const request = useMutation({
    mutationFn: requestCode,
    onError: showFailureNotice,
  });
  const recipient = user?.[kind];
  if (!recipient || user[`${kind}Proved`]) return null;

  return (
    <StatusPanel
      tone="info"
      icon={icon}
      title={t(`accounts.prove.${kind}.title`)}
      body={t(`accounts.prove.${kind}.body`, { recipient: format(recipient) })}
      action={{ label: t(sendLabel), busy: request.isPending, onPress: () => request.mutate(recipient) }}
    >
      {offersChange && (
        <TextLink label={t(`accounts.prove.${kind}.change`)} onPress={() => navigation.navigate(screen)} />
      )}
      {request.isSuccess && (
        <ProofSheet
          kind={kind}
          to={recipient}
          onResend={() => requestCode(recipient)}
          onClose={request.reset}
        />
      )}
    </StatusPanel>
  );
}
