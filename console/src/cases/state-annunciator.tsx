import { caseMessages } from '@safety/core/cases/messages';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { t } from '../ui/format';

export function StateAnnunciator({ isClosed }: { isClosed: boolean }): ReactNode {
  return (
    <Annunciator
      tone={isClosed ? 'neutral' : 'accent'}
      label={t(isClosed ? caseMessages.closed : caseMessages.open)}
    />
  );
}
