import { markDrill } from '@safety/core/emergencies/wording';
import type { MusterSummary } from '@safety/core/history/reports';
import { boardMessages, requestKindLabels } from '@safety/core/musters/messages';
import type { ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { formatter, t } from '../../ui/format';

export function formatMusterKind({ kind, drill }: MusterSummary): string {
  return markDrill(t(requestKindLabels[kind]), drill, t);
}

export function formatAccountedCount({ accountedCount, totalCount }: MusterSummary): string {
  return `${formatter.formatNumber(accountedCount)} of ${formatter.formatNumber(totalCount)}`;
}

export function MusterAnnunciator({
  summary: { closedAt, accountedCount, totalCount },
}: {
  summary: MusterSummary;
}): ReactNode {
  if (!closedAt) return <Annunciator tone="accent" label="Still open" />;
  if (totalCount === 0) return <Annunciator tone="neutral" label={t(boardMessages.nobodyAsked)} />;
  if (accountedCount === totalCount) return <Annunciator tone="safe" label="All safe" />;
  return (
    <Annunciator
      tone="caution"
      label={`${formatter.formatNumber(totalCount - accountedCount)} unaccounted`}
    />
  );
}
