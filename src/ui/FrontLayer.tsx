import { ClearModal, type ClearModalProps } from './ClearModal';
import { useQuestion } from './confirm';
import { ConfirmHost } from './ConfirmHost';
import { useIsInFront, useLayer } from './layers';
import { NoticeHost } from './NoticeHost';

/** A modal that takes over the app's questions and banners while it is in front. */
export function FrontLayer({ children, ...modal }: ClearModalProps) {
  const { id, ready } = useLayer();
  const inFront = useIsInFront(id);
  const asking = useQuestion((state) => state.question !== undefined);
  if (!ready) return null;
  return (
    <ClearModal {...modal} covered={asking || !inFront}>
      {children}
      <NoticeHost layer={id} />
      <ConfirmHost layer={id} />
    </ClearModal>
  );
}
