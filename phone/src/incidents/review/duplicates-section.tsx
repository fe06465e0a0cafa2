import type { Incident } from '@safety/core/incidents/records';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../shell/navigation';
import { useFormatter, useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { IncidentRow } from '../incident-row';
import { StatusAnnunciator } from '../status-annunciator';
import { reviewMessages } from './messages';
import { useLikelyDuplicates } from './use-likely-duplicates';

const MAX_SHOWN_DUPLICATES = 3;

export function DuplicatesSection({ report }: { report: Incident }): ReactNode {
  const t = useTranslate();
  const { formatDistance } = useFormatter();
  const navigation = useStackNavigation();
  const duplicates = useLikelyDuplicates(report).slice(0, MAX_SHOWN_DUPLICATES);
  if (duplicates.length === 0) return null;
  return (
    <Section title={t(reviewMessages.likelyDuplicateOf)} color="caution">
      <RowGroup>
        {duplicates.map(({ incident, distanceM }) => (
          <IncidentRow
            key={incident.id}
            incident={incident}
            onPress={() => navigation.push('IncidentDetail', { incidentId: incident.id })}
          >
            <Inline>
              <StatusAnnunciator status={incident.status} />
              <Text variant="small">
                {t(reviewMessages.distanceAway, { distance: formatDistance(distanceM) })}
              </Text>
            </Inline>
          </IncidentRow>
        ))}
      </RowGroup>
    </Section>
  );
}
