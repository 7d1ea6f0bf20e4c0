import { useEffect, useState } from 'react';
import { t } from '../../i18n/t';
import { refreshPaths } from '../../services/reads';
import { runtime } from '../../services/runtime';
import { addSignOutWarning } from '../../store/signOutWarnings';
import { discardKeptPhoto } from '../photos/keptPhotos';
import { uploadMessagePhoto, useOutbox } from './outbox';
import { startOutboxWorker } from './outboxWorker';
import { receiveMessage, receiveReadReceipt } from './queries';
import { useSocketEvent } from './useSocketEvent';

function getSignOutWarning(): string | null {
  const count = useOutbox.getState().entries.length;
  return count > 0 ? t('conversations.signOutWarning', { count }) : null;
}

function startOutbox(): () => void {
  return startOutboxWorker({
    store: useOutbox,
    live: runtime().live,
    uploadPhoto: uploadMessagePhoto,
    onSent: (message, { photoName }) => {
      receiveMessage(message);
      if (photoName) void discardKeptPhoto(photoName);
    },
  });
}

/** Calls made during a refresh coalesce into one more, so that a burst of messages cannot starve it. */
function createListRefresher(): () => Promise<void> {
  let isRunning = false;
  let isRequested = false;
  return async () => {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await refreshPaths(['/conversations']);
    }
    isRunning = false;
  };
}

/** Mounted while signed in. Runs the outbox and applies socket events to the query cache. */
export function ConversationSync() {
  const [refreshLists] = useState(createListRefresher);
  useEffect(() => startOutbox(), []);
  useEffect(() => addSignOutWarning(getSignOutWarning), []);

  useSocketEvent('message:new', (message) => {
    receiveMessage(message);
    void refreshLists();
  });
  useSocketEvent('message:read', (receipt) => {
    receiveReadReceipt(receipt);
    void refreshLists();
  });
  return null;
}
