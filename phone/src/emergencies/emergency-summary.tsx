import { useIsUnderDuress } from '@safety/client/emergencies/hooks';
import { formatSubjectClock, formatTimeInBothZones } from '@safety/core/emergencies/local-time';
import { isUnderDuress, type EmergencyDetails } from '@safety/core/emergencies/records';
import { getStatusTone } from '@safety/core/emergencies/status';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Banner } from '../ui/banner';
import { useFormatter, useTranslate } from '../ui/locale';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { DuressBanner } from './duress-banner';
import { HandoverRequest } from './handover-request';
import { KindAnnunciator } from './kind-annunciator';
import { messages } from './messages';
import { UnsentUpdates } from './unsent-updates';

interface EmergencySummaryProps {
  emergency: EmergencyDetails;
  teamNames: string[];
  now: number;
}

export function EmergencySummary({ emergency, teamNames, now }: EmergencySummaryProps): ReactNode {
  const t = useTranslate();
  const formatter = useFormatter();
  const duress = useIsUnderDuress(emergency);
  const { id, subjectName, task, openedAt, timeZone } = emergency;
  const facts = compact([
    formatter.formatList(teamNames),
    t(messages.began, {
      time: formatTimeInBothZones(openedAt, now, timeZone, { t, formatter }),
      age: formatter.formatAge(openedAt, now),
    }),
    formatSubjectClock(now, timeZone, { t, formatter }),
  ]);
  return (
    <Stack>
      {duress && <DuressBanner />}
      <Stack gap="xs">
        {!isUnderDuress(emergency) && <KindAnnunciator emergency={emergency} />}
        <Text role="heading" variant="title">
          {subjectName}
        </Text>
        {task !== null && <Text>{task}</Text>}
        {facts.map((fact, index) => (
          <Text key={index} variant="small" color="secondary">
            {fact}
          </Text>
        ))}
      </Stack>
      <Banner tone={getStatusTone(emergency)} title={formatEmergencyStatus(emergency, t)} />
      <HandoverRequest emergency={emergency} />
      <UnsentUpdates emergencyId={id} />
    </Stack>
  );
}
