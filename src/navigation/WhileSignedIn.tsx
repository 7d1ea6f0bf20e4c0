import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { useEffect } from 'react';
import { useRead } from '../hooks/useRead';
import { setBadge } from '../store/badges';
import { useIsCaptain } from '../store/mode';
import { updateUser } from '../store/session';
import { AREAS } from './allAreas';
import { type Tab, TABS, tabsOf } from './tabPlan';

const WORKERS = AREAS.flatMap((area) => area.whileSignedIn ?? []);

function BadgeCounter({ tab: { mode, name }, useBadge }: { tab: Tab; useBadge: () => number }) {
  const count = useBadge();
  useEffect(() => {
    setBadge(mode, name, count);
    return () => setBadge(mode, name, 0);
  }, [mode, name, count]);
  return null;
}

/** The work that goes on behind every screen: a fresh copy of the user, the badges, and each area's own. */
export function WhileSignedIn() {
  const tabs = useIsCaptain() ? TABS : tabsOf('family');
  const { data: user, dataUpdatedAt } = useRead(accountRoutes.me, {});

  useEffect(() => {
    if (user) updateUser(user);
  }, [user, dataUpdatedAt]);

  return (
    <>
      {tabs.map((tab) => tab.useBadge && <BadgeCounter key={tab.name} tab={tab} useBadge={tab.useBadge} />)}
      {WORKERS.map((Worker, index) => (
        <Worker key={index} />
      ))}
    </>
  );
}
