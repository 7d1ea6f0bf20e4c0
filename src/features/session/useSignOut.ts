import { t } from '../../i18n/t';
import { endSession } from '../../store/signIn';
import { signOutWarnings } from '../../store/signOutWarnings';
import { confirm } from '../../ui/confirm';

async function signOut(): Promise<void> {
  const warnings = signOutWarnings();
  const isAgreed =
    warnings.length === 0 ||
    (await confirm({
      title: t('shell.signOut.title'),
      body: warnings.join(' '),
      confirmLabel: t('shell.signOut.confirm'),
      cancelLabel: t('shell.signOut.cancel'),
      danger: true,
    }));
  if (isAgreed) await endSession();
}

/** Gives the action that signs out. It asks first if anything would be lost. */
export const useSignOut = () => signOut;
