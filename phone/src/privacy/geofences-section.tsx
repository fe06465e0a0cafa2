import { GEOFENCE_MONITOR_STATE } from '@safety/client/places/geofence-monitor';
import { useUser } from '@safety/client/react/record-hooks';
import { useLocalValue } from '@safety/client/react/session-hooks';
import { findContainment } from '@safety/core/places/geofence-rule';
import type { Geofence } from '@safety/core/places/records';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTrackingProblem } from '../presence/use-tracking-problem';
import { Annunciator } from '../ui/annunciator';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useWatchingGeofences } from './hooks';
import { messages } from './messages';

export function GeofencesSection(): ReactNode {
  const t = useTranslate();
  const geofences = useWatchingGeofences();
  if (geofences.length === 0) {
    return (
      <Section title={t(messages.geofences)}>
        <Text color="secondary">{t(messages.noGeofences)}</Text>
      </Section>
    );
  }
  return (
    <Section title={t(messages.geofences)} footnote={t(messages.geofencesFootnote)}>
      <RowGroup>
        {geofences.map((geofence) => (
          <Row key={geofence.id} title={geofence.name} trailing={<GeofenceStatus geofence={geofence} />} />
        ))}
      </RowGroup>
    </Section>
  );
}

function GeofenceStatus({ geofence }: { geofence: Geofence }): ReactNode {
  const t = useTranslate();
  const { offDuty } = useUser();
  const problem = useTrackingProblem();
  const [monitorState] = useLocalValue(GEOFENCE_MONITOR_STATE);
  const containment = findContainment(monitorState, geofence);
  if (offDuty) return <Annunciator tone="neutral" icon={Pause} label={t(messages.paused)} />;
  if (problem) return <Annunciator tone="caution" label={t(messages.geofenceOff)} />;
  if (!containment) return <Annunciator tone="caution" label={t(messages.noFixYet)} />;
  return containment.isInside ? (
    <Annunciator tone="accent" icon={CircleDot} label={t(messages.inside)} />
  ) : (
    <Annunciator tone="neutral" icon={CircleDashed} label={t(messages.outside)} />
  );
}
