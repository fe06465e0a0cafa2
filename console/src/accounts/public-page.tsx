import { Stack, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Brand } from '../shell/brand';
import { QueryProvider } from '../shell/query-provider';
import classes from './public-page.module.css';

/** The frame of a page that needs no session. */
export function PublicPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  useDocumentTitle(`${title} · Workforce Safety`);
  return (
    <main className={classes.page}>
      <div className={classes.card}>
        <div className={classes.header}>
          <Brand subtitle="Console" />
        </div>
        <Stack p="lg">
          <Title order={1}>{title}</Title>
          <QueryProvider>{children}</QueryProvider>
        </Stack>
      </div>
    </main>
  );
}
