import { Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { Page } from '../ui/page';
import { QueryResult } from '../ui/states';

interface QueryPageProps<Data> extends Pick<ComponentProps<typeof Page>, 'title' | 'parent'> {
  query: UseQueryResult<Data>;
  /** Renders a whole `Page`. */
  children: (data: Data) => ReactNode;
}

/** Gives the loading and error states a page header, for a page whose own header depends on its data. */
export function QueryPage<Data>({ query, children, ...pageProps }: QueryPageProps<Data>): ReactNode {
  const result = <QueryResult query={query}>{children}</QueryResult>;
  return query.data === undefined ? <Page {...pageProps}>{result}</Page> : <Stack>{result}</Stack>;
}
