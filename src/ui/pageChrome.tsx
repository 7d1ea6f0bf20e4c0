import { createContext, type ReactNode, use, useMemo } from 'react';

interface PageChrome {
  /** A tab's first screen, a screen pushed above the tabs, or the detail pane beside a list. */
  place: 'tabRoot' | 'pushed' | 'detail';
  /** Whether a tab bar below already keeps clear of the home bar. */
  aboveTabs: boolean;
  accessory?: ReactNode;
}

const ChromeContext = createContext<PageChrome>({ place: 'pushed', aboveTabs: false });

export function usePageChrome(): PageChrome {
  return use(ChromeContext);
}

/** Gives the pages inside a large title, with `accessory` at its right. */
export function TabRootProvider({ accessory, children }: { accessory: ReactNode; children: ReactNode }) {
  const chrome = useMemo(() => ({ place: 'tabRoot' as const, aboveTabs: true, accessory }), [accessory]);
  return <ChromeContext value={chrome}>{children}</ChromeContext>;
}

export function DetailPaneProvider({ children }: { children: ReactNode }) {
  const { aboveTabs } = usePageChrome();
  const chrome = useMemo(() => ({ place: 'detail' as const, aboveTabs }), [aboveTabs]);
  return <ChromeContext value={chrome}>{children}</ChromeContext>;
}
