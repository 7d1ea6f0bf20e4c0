import { type PayoutAccount, payoutAccountForm } from '@eight-bells/contract/payouts/account';
import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { type Action, ActionButton } from '../../ui/ActionButton';
import { FormError } from '../../ui/FormError';
import { showNotice } from '../../ui/notice';
import { Page } from '../../ui/Page';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { AddressFields, EMPTY_ADDRESS } from '../payments/AddressFields';

interface PayoutAccountFormProps {
  title?: string;
  /** Rendered above the fields. */
  header?: ReactNode;
  /** The account being replaced. It supplies the default name and address. */
  currentAccount?: PayoutAccount | null;
  secondaryAction?: Action;
  onSaved: () => void;
}

export function PayoutAccountForm({
  title = t('payouts.account.title'),
  header,
  currentAccount,
  secondaryAction,
  onSaved,
}: PayoutAccountFormProps) {
  const user = useUser();
  const saveAccount = useWrite(payoutRoutes.saveAccount, {
    refreshes: ['/captain/payouts', '/captain/profile'],
  });
  const { control, submit, formState } = useSchemaForm(payoutAccountForm, {
    holderName: currentAccount?.holderName ?? user?.name ?? '',
    routingNumber: '',
    accountNumber: '',
    accountNumberConfirmation: '',
    address: currentAccount?.address ?? EMPTY_ADDRESS,
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const submitAccount = submit(async ({ holderName, routingNumber, accountNumber, address }) => {
    const { lastFour } = await saveAccount.mutateAsync({
      body: { holderName, routingNumber, accountNumber, address },
    });
    showNotice({ tone: 'success', text: t('payouts.account.saved', { lastFour }) });
    allowLeaving();
    onSaved();
  });

  return (
    <Page
      title={title}
      footer={
        <>
          <FormError error={formState.errors.root} />
          <ActionButton
            label={t('payouts.account.save')}
            busy={formState.isSubmitting}
            onPress={submitAccount}
          />
          {secondaryAction && <ActionButton kind="quiet" {...secondaryAction} />}
        </>
      }
    >
      {header}
      <Stack gap="lg">
        <SectionTitle
          title={t('payouts.account.checking')}
          detail={
            currentAccount
              ? t('payouts.account.replaces', { lastFour: currentAccount.lastFour })
              : t('payouts.account.privacy')
          }
        />
        <TextField
          control={control}
          name="holderName"
          label={t('payouts.account.holderName')}
          preset="name"
        />
        <TextField
          control={control}
          name="routingNumber"
          label={t('payouts.account.routingNumber')}
          hint={t('payouts.account.routingHint')}
          preset="count"
        />
        <TextField
          control={control}
          name="accountNumber"
          label={t('payouts.account.accountNumber')}
          preset="count"
        />
        <TextField
          control={control}
          name="accountNumberConfirmation"
          label={t('payouts.account.accountNumberConfirmation')}
          preset="count"
        />
      </Stack>
      <Stack gap="lg">
        <SectionTitle title={t('payouts.account.address')} detail={t('payouts.account.addressHint')} />
        <AddressFields control={control} name="address" />
      </Stack>
    </Page>
  );
}
