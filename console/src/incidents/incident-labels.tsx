import { Center, Group } from '@mantine/core';
import { useRecord } from '@safety/client/react/record-hooks';
import { joinParts } from '@safety/core/formatting';
import { getCountryName } from '@safety/core/geography/countries';
import { formatLocality } from '@safety/core/geography/locality';
import { AT_SEA } from '@safety/core/incidents/filters';
import { severityNames, statusLabels } from '@safety/core/incidents/messages';
import type { Incident, IncidentStatus, Severity } from '@safety/core/incidents/records';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { SEVERITY_COLORS } from '@safety/core/palette';
import { Clock, Undo2, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator, type AnnunciatorProps } from '../ui/annunciator';
import { t } from '../ui/format';

const STATUS_APPEARANCES: Record<IncidentStatus, Omit<AnnunciatorProps, 'label'>> = {
  pending_upload: { tone: 'caution' },
  submitted: { tone: 'caution', icon: Clock },
  verified: { tone: 'safe' },
  rejected: { tone: 'neutral', icon: X },
  retracted: { tone: 'neutral', icon: Undo2 },
};

export function StatusAnnunciator({ status }: { status: IncidentStatus }): ReactNode {
  return <Annunciator label={t(statusLabels[status])} {...STATUS_APPEARANCES[status]} />;
}

export function SeverityBadge({ severity }: { severity: Severity }): ReactNode {
  const { fill, text } = SEVERITY_COLORS[severity];
  return (
    <Group component="span" display="inline-flex" gap="xs" wrap="nowrap">
      <Center
        component="span"
        w={24}
        h={24}
        bdrs={2}
        bg={fill}
        c={text}
        fw={700}
        style={{ printColorAdjust: 'exact' }}
      >
        {severity}
      </Center>
      {t(severityNames[severity])}
    </Group>
  );
}

export function CategoryName({ id }: { id: string }): ReactNode {
  return useRecord('category', id)?.name;
}

/** `value` is a country code or `AT_SEA`. */
export function formatCountryValue(value: string): string {
  return getCountryName(value === AT_SEA ? null : value, 'en');
}

export function formatIncidentLocation(incident: Incident): string {
  const { countryCode, locality } = incident;
  if (isUnplaced(incident)) return 'No position yet';
  return joinParts([getCountryName(countryCode, 'en'), locality && formatLocality(locality, 'en')]);
}
