import { boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useExternalApps } from '../../shell/use-external-apps';
import { Annunciator } from '../../ui/annunciator';
import { Button, IconButton } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { messages } from '../messages';
import { usePointDistances } from '../use-point-distances';

interface AssemblyPointListProps {
  request: TeamRequest;
  currentPointId: string | null | undefined;
  onCheckIn: (pointId: string) => void;
}

export function AssemblyPointList({ request, currentPointId, onCheckIn }: AssemblyPointListProps): ReactNode {
  const t = useTranslate();
  const { openDirections } = useExternalApps();
  const points = usePointDistances(request.assemblyPoints);
  return (
    <Section title={t(boardMessages.assemblyPoints)}>
      {points.map(({ point, distanceText }) => (
        <Panel key={point.id}>
          <Inline>
            <Stack gap="xs" style={styles.texts}>
              <Text variant="heading">{point.name}</Text>
              {distanceText && <Text color="secondary">{distanceText}</Text>}
            </Stack>
            <IconButton
              icon={Navigation}
              color="accent"
              variant="outline"
              label={t(messages.directions, { name: point.name })}
              onPress={() => openDirections(point)}
            />
          </Inline>
          {point.id === currentPointId ? (
            <Annunciator label={t(messages.yourPoint)} tone="accent" icon={MapPin} />
          ) : (
            <Button
              label={t(messages.checkInHere)}
              accessibilityLabel={`${t(messages.checkInHere)}: ${point.name}`}
              variant="outline"
              onPress={() => onCheckIn(point.id)}
            />
          )}
        </Panel>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
