import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { CONTACT_KINDS, type ContactKind } from './contactKinds';
import { ProofPrompt } from './ProofPrompt';

/** The address or number that the account has now, or the way to prove it. */
export function PresentContact({ kind }: { kind: ContactKind }) {
  const user = useUser();
  const { icon, format } = CONTACT_KINDS[kind];
  const present = user?.[kind];
  if (!present || !user[`${kind}Proved`]) return <ProofPrompt kind={kind} />;
  return (
    <Card>
      <FactRow icon={icon} label={t(`profile.${kind}.present`)} value={format(present)} />
    </Card>
  );
}
