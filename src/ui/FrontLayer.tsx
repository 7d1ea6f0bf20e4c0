import { ClearModal, type ClearModalProps } from './ClearModal';
import { ConfirmHost } from './ConfirmHost';
import { useLayer } from './layers';
import { NoticeHost } from './NoticeHost';

/** A modal that takes over the app's questions and banners while it is in front. */
export function FrontLayer({ children, ...modal }: ClearModalProps) {
  const { id, ready } = useLayer();
  if (!ready) return null;
  return (
    <ClearModal {...modal}>
      {children}
      <NoticeHost layer={id} />
      <ConfirmHost layer={id} />
    </ClearModal>
  );
}
