import { Anchor } from '@mantine/core';
import { useRecord } from '@safety/client/react/record-hooks';
import { impactLabels, partyLabels, severityDefinitions } from '@safety/core/incidents/messages';
import type { Incident } from '@safety/core/incidents/records';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { SecondaryLine } from '../lists/cells';
import { FactList } from '../lists/fact-list';
import { formatDateTime, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { SeverityBadge } from './incident-labels';

function Source({ name, externalId, url }: NonNullable<Incident['source']>): ReactNode {
  // The URL comes from a file or feed, so any scheme but HTTP is left unlinked.
  const href = z.httpUrl().safeParse(url).data;
  return (
    <>
      {href ? (
        <Anchor href={href} target="_blank" rel="noreferrer">
          {name}
        </Anchor>
      ) : (
        name
      )}
      <SecondaryLine>{externalId}</SecondaryLine>
    </>
  );
}

function formatReporter({ reporterName, hideReporter }: Incident): string | null {
  if (!hideReporter) return reporterName;
  return reporterName ? `${reporterName} (shown only to you)` : 'Name hidden';
}

export function DetailsPanel({ incident }: { incident: Incident }): ReactNode {
  const { severity, occurredAt, reportedAt, inForceUntil, parties, impact, injuredCount, source } = incident;
  const category = useRecord('category', incident.categoryId);
  const facts = {
    Severity: (
      <>
        <SeverityBadge severity={severity} />
        <SecondaryLine>{t(severityDefinitions[severity])}</SecondaryLine>
      </>
    ),
    Category: category && (
      <>
        {category.name}
        <SecondaryLine>{category.definition}</SecondaryLine>
      </>
    ),
    Occurred: formatDateTime(occurredAt),
    Reported: formatDateTime(reportedAt),
    'In force until': inForceUntil && formatDateTime(inForceUntil),
    'Involved parties': parties.map((party) => t(partyLabels[party])).join(', ') || 'Not stated',
    'Did it affect us?': impact ? t(impactLabels[impact]) : 'Not stated',
    'Our people injured': impact === 'affected' && String(injuredCount),
    'Reported by': formatReporter(incident),
    Source: source && <Source {...source} />,
  };
  return (
    <Panel title="Details">
      <FactList facts={facts} />
    </Panel>
  );
}
