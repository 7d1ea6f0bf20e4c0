import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { AppNavigation } from '../navigation/AppNavigation';
import { runtime } from '../services/runtime';
import { useSession } from '../store/session';
import { ConfirmHost } from '../ui/ConfirmHost';
import { NoticeHost } from '../ui/NoticeHost';
import { ConnectionBanner } from './ConnectionBanner';
import { CrashBoundary } from './CrashBoundary';

export function RunningApp() {
  const isLeaving = useSession((session) => session.isLeaving);
  // After a sign-out or a crash the screens start afresh, and not from the link that launched the app.
  const [startAtHome, setStartAtHome] = useState(false);
  if (isLeaving && !startAtHome) setStartAtHome(true);

  return (
    <QueryClientProvider client={runtime().queryClient}>
      <CrashBoundary onRetry={() => setStartAtHome(true)}>
        <ConnectionBanner>
          {!isLeaving && <AppNavigation startAtHome={startAtHome} />}
          <NoticeHost />
        </ConnectionBanner>
        <ConfirmHost />
      </CrashBoundary>
    </QueryClientProvider>
  );
}
