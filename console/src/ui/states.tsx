import { Button, Loader, Stack, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeError } from './feedback';
import { Notice } from './notice';

export function LoadingState(): ReactNode {
  return (
    <Stack role="status" align="center" gap="sm" p="xl">
      <Loader size="sm" />
      <Text size="sm" c="dimmed">
        Loading…
      </Text>
    </Stack>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  action?: ReactNode;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, action, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap="xs" px="md" py="xl" ta="center">
      <Icon size={28} color="var(--color-secondary-text)" aria-hidden />
      <Text fw={700}>{title}</Text>
      {children && (
        <Text size="sm" c="dimmed" maw={440}>
          {children}
        </Text>
      )}
      {action}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const retryButton = (
    <Button variant="default" onClick={onRetry}>
      Try again
    </Button>
  );
  return (
    <div role="alert">
      <EmptyState icon={TriangleAlert} title="This could not be loaded" action={retryButton}>
        {describeError(error)}
      </EmptyState>
    </div>
  );
}

interface QueryResultProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** After a failed refetch the earlier data stays, with any open dialog, below a warning. */
export function QueryResult<Data>({ query, children }: QueryResultProps<Data>): ReactNode {
  if (query.isPending) return <LoadingState />;
  if (query.isLoadingError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <>
      {query.isRefetchError && (
        <Notice tone="caution">This may be out of date. {describeError(query.error)}</Notice>
      )}
      {children(query.data)}
    </>
  );
}
