import { useRecords } from '@safety/client/react/record-hooks';
import { markDrill } from '@safety/core/emergencies/wording';
import type { MusterSummary } from '@safety/core/history/reports';
import { requestKindLabels } from '@safety/core/musters/messages';
import type { ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { formatter, summarizeNames, t } from '../../ui/format';

export function formatMusterKind({ kind, drill }: MusterSummary): string {
  return markDrill(t(requestKindLabels[kind]), drill, t);
}

export function formatAccountedCount({ accountedCount, totalCount }: MusterSummary): string {
  return `${formatter.formatNumber(accountedCount)} of ${formatter.formatNumber(totalCount)}`;
}

export function TeamNames({ teamIds }: { teamIds: string[] }): ReactNode {
  const teams = useRecords('team').filter(({ id }) => teamIds.includes(id));
  return summarizeNames(teams.map(({ name }) => name));
}

export function MusterAnnunciator({
  summary: { closedAt, accountedCount, totalCount },
}: {
  summary: MusterSummary;
}): ReactNode {
  if (!closedAt) return <Annunciator tone="accent" label="Still open" />;
  if (accountedCount === totalCount) return <Annunciator tone="safe" label="All safe" />;
  return (
    <Annunciator
      tone="caution"
      label={`${formatter.formatNumber(totalCount - accountedCount)} unaccounted`}
    />
  );
}
