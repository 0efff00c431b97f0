import type { ReactNode } from 'react';

import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

interface Props<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the data of `query`, or its loading or error state. */
export default function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <ErrorState kind="load" onRetry={query.refetch} /> : <LoadingState />;
}
