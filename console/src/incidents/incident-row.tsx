import { Anchor } from '@mantine/core';
import { joinParts } from '@safety/core/formatting';
import type { Incident } from '@safety/core/incidents/records';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { formatIncidentLocation, SeverityBadge } from './incident-labels';
import { getIncidentPath } from '../shell/paths';
import { ChecklistRow } from '../ui/checklist';
import { formatter } from '../ui/format';

export function IncidentRow({ incident, now }: { incident: Incident; now: number }): ReactNode {
  const link = (
    <Anchor component={Link} to={getIncidentPath(incident.id)} underline="hover" inherit>
      {incident.title}
    </Anchor>
  );
  const age = formatter.formatAge(incident.occurredAt, now);
  return (
    <ChecklistRow label={link} description={joinParts([age, formatIncidentLocation(incident)])}>
      <SeverityBadge severity={incident.severity} />
    </ChecklistRow>
  );
}
