import type { ReactNode } from 'react';
import { NotLoaded, type QueryProgress } from './NotLoaded';

interface LoadedProps<Data> {
  query: QueryProgress & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, even when its last refresh failed. With no data, it says why. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  return query.data === undefined ? <NotLoaded query={query} /> : children(query.data);
}
