import { NotLoaded, type QueryProgress } from './NotLoaded';
import { Page } from './Page';

/** The loading, error or offline state of a screen whose page cannot render without the data of `query`. */
export function NotLoadedPage({ title, query }: { title: string; query: QueryProgress }) {
  return (
    <Page title={title}>
      <NotLoaded query={query} />
    </Page>
  );
}
