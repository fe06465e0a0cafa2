import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { describeError } from '../shell/requests';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { LoadingState } from '../ui/states';
import { messages } from './messages';

/** Renders nothing once `query` has loaded. After a failed refetch it warns above the earlier data. */
export function LoadState({ query }: { query: UseQueryResult }): ReactNode {
  const t = useTranslate();
  if (query.isPending) return <LoadingState />;
  if (!query.isError) return null;
  return (
    <Banner
      tone="caution"
      icon={CloudOff}
      title={describeError(query.error, t)}
      message={t(messages.notStored)}
    >
      <Button variant="outline" label={t(commonMessages.retry)} onPress={() => void query.refetch()} />
    </Banner>
  );
}
