import { useRecord } from '@safety/client/react/record-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { incidentEndpoints } from '@safety/core/incidents/endpoints';
import type { Incident } from '@safety/core/incidents/records';
import { Problem } from '@safety/core/problem';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { describeError } from '../shell/requests';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { EmptyState, LoadingState } from '../ui/states';
import { messages } from './messages';

interface IncidentLoaderProps {
  incidentId: string;
  children: (incident: Incident) => ReactNode;
}

/** Reads an incident from the cache or, if it is not there, from the server. */
export function IncidentLoader({ incidentId, children }: IncidentLoaderProps): ReactNode {
  const t = useTranslate();
  const cachedIncident = useRecord('incident', incidentId);
  const { data, error, refetch } = useEndpoint(
    incidentEndpoints.getIncident,
    { params: { id: incidentId } },
    { enabled: !cachedIncident },
  );
  const isGone = error instanceof Problem && error.code === 'not_found';

  if (cachedIncident) return children(cachedIncident);
  if (isGone)
    return <EmptyState icon={FileX} title={t(messages.unavailable)} message={t(messages.unavailableHint)} />;
  if (data) return children(data);
  if (!error) return <LoadingState />;
  const retryAction = { label: t(commonMessages.retry), onPress: () => void refetch() };
  return <EmptyState icon={CloudOff} title={describeError(error, t)} action={retryAction} />;
}
