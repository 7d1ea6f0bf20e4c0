import { reasonInput } from '@eight-bells/contract/console/input';
import type { CaptainDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { useAction } from '../api/hooks';
import { ActionDialog, EMPTY_SCHEMA } from '../ui/ActionDialog';
import { StringInput } from '../ui/SchemaForm';
import { Reminders } from './Reminders';

function ReasonInput() {
  return (
    <StringInput source="reason" label="Reason" helperText="The captain reads this." multiline minRows={3} />
  );
}

export function ReviewActions({
  captain: { id, name, submissionId, isRenewal, boats },
}: {
  captain: CaptainDetail;
}) {
  const verifyCaptain = useAction(consoleRoutes.verifyCaptain);
  const rejectCaptain = useAction(consoleRoutes.rejectCaptain);
  return (
    <>
      <ActionDialog
        label="Reject"
        title="Reject these papers?"
        description={
          isRenewal
            ? 'The verified papers stay in force until their policy ends.'
            : 'The boats stay hidden. The captain can send new papers.'
        }
        successMessage="The papers are rejected."
        schema={reasonInput}
        onSubmit={({ reason }) => rejectCaptain({ params: { id }, body: { submissionId, reason } })}
      >
        <ReasonInput />
      </ActionDialog>
      <ActionDialog
        isPrimary
        label="Verify"
        title={`Verify ${name}?`}
        description="Families can find and book a verified captain’s boats, unless the captain is suspended. Check these first."
        successMessage="The captain is verified."
        schema={EMPTY_SCHEMA}
        onSubmit={() => verifyCaptain({ params: { id }, body: { submissionId } })}
      >
        <Reminders boats={boats} />
      </ActionDialog>
    </>
  );
}

export function SuspensionAction({ captain: { id, name, suspended } }: { captain: CaptainDetail }) {
  const suspendCaptain = useAction(consoleRoutes.suspendCaptain);
  const reinstateCaptain = useAction(consoleRoutes.reinstateCaptain);
  return suspended ? (
    <ActionDialog
      label="Reinstate"
      title={`Reinstate ${name}?`}
      description="Held payouts are released, and the boats are listed again if the papers are in force."
      successMessage="The captain is reinstated."
      schema={EMPTY_SCHEMA}
      onSubmit={() => reinstateCaptain({ params: { id } })}
    />
  ) : (
    <ActionDialog
      label="Suspend"
      title={`Suspend ${name}?`}
      description="The boats are hidden, new offers and payments stop, and payouts are held. Bookings stay, and are listed as at risk."
      successMessage="The captain is suspended."
      schema={reasonInput}
      onSubmit={(body) => suspendCaptain({ params: { id }, body })}
    >
      <ReasonInput />
    </ActionDialog>
  );
}
