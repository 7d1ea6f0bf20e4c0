import { useEffect, useState } from 'react';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { ClearModal, type ClearModalProps } from './ClearModal';
import { ConfirmHost } from './ConfirmHost';
import { afterDismissal, useLayer } from './layers';
import { NoticeHost } from './NoticeHost';

function PresentedLayer({ children, ...modalProps }: ClearModalProps) {
  const { id, ready } = useLayer();
  if (!ready) return null;
  return (
    <ClearModal {...modalProps}>
      {children}
      <NoticeHost layer={id} />
      <ConfirmHost layer={id} />
    </ClearModal>
  );
}

/**
 * A modal that hosts the app's confirmations and notices while it is topmost. A native modal stays above a
 * screen that a link or a reminder pushes, so it is presented only while its own screen is focused.
 */
export function FrontLayer(props: ClearModalProps) {
  const isFocused = useIsScreenFocused();
  const [isPresented, setIsPresented] = useState(isFocused);
  // Deferred, because iOS cannot dismiss a modal while it is dismissing a confirmation nested in it.
  useEffect(() => afterDismissal(() => setIsPresented(isFocused)), [isFocused]);
  return isPresented ? <PresentedLayer {...props} /> : null;
}
