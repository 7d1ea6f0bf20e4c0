import { t } from '../i18n/t';
import { ActionButton } from './ActionButton';
import { ClearModal } from './ClearModal';
import { useQuestion } from './confirm';
import { useIsInFront } from './layers';
import { SheetPanel } from './SheetPanel';
import { Words } from './Words';

/** Draws what `confirm` asks. The shell mounts one, and each modal its own; only the one in front shows it. */
export function ConfirmHost({ layer }: { layer?: string }) {
  const inFront = useIsInFront(layer);
  const question = useQuestion((state) => state.question);
  if (!question || !inFront) return null;

  const { title, body, confirmLabel, cancelLabel = t('ui.cancel'), danger, resolveConfirmation } = question;
  const handleCancel = () => resolveConfirmation(false);
  const buttons = (
    <>
      <ActionButton
        kind={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => resolveConfirmation(true)}
      />
      <ActionButton kind="secondary" label={cancelLabel} onPress={handleCancel} />
    </>
  );
  return (
    <ClearModal label={title} onClose={handleCancel}>
      <SheetPanel title={title} onClose={handleCancel} footer={buttons}>
        {body ? <Words>{body}</Words> : null}
      </SheetPanel>
    </ClearModal>
  );
}
