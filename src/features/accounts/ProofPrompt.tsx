import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { t } from '../../i18n/t';
import { describeFailure } from '../../services/failure';
import { useUser } from '../../store/session';
import { showNotice } from '../../ui/notice';
import { StatusPanel } from '../../ui/StatusPanel';
import { TextLink } from '../../ui/TextLink';
import { CONTACT_KINDS, type ContactKind } from './contactKinds';
import { ProofSheet } from './ProofSheet';

/** Asks, without blocking, for the code that proves an address or number. Shows nothing once it is proved. */
export function ProofPrompt({ kind, offersChange }: { kind: ContactKind; offersChange?: boolean }) {
  const navigation = useNavigation();
  const user = useUser();
  const { icon, screen, sendLabel, format, requestCode } = CONTACT_KINDS[kind];
  const request = useMutation({
    mutationFn: requestCode,
    onError: (error) => showNotice({ tone: 'danger', text: describeFailure(error) }),
  });
  const to = user?.[kind];
  if (!to || user[`${kind}Proved`]) return null;

  return (
    <StatusPanel
      tone="info"
      icon={icon}
      title={t(`accounts.prove.${kind}.title`)}
      body={t(`accounts.prove.${kind}.body`, { recipient: format(to) })}
      action={{ label: t(sendLabel), busy: request.isPending, onPress: () => request.mutate(to) }}
    >
      {offersChange && (
        <TextLink label={t(`accounts.prove.${kind}.change`)} onPress={() => navigation.navigate(screen)} />
      )}
      {request.isSuccess && (
        <ProofSheet kind={kind} to={to} onResend={() => requestCode(to)} onClose={request.reset} />
      )}
    </StatusPanel>
  );
}
