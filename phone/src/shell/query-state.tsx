import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { LoadingState } from '../ui/states';
import { describeError } from './requests';

/** Renders nothing once `query` has loaded, or while it is disabled. `hint` follows an error. */
export function QueryState({ query, hint }: { query: UseQueryResult; hint?: string }): ReactNode {
  const t = useTranslate();
  if (query.isLoading) return <LoadingState />;
  if (!query.isError) return null;
  return (
    <Banner tone="caution" title={describeError(query.error, t)} message={hint}>
      <Button variant="outline" label={t(commonMessages.retry)} onPress={() => void query.refetch()} />
    </Banner>
  );
}
