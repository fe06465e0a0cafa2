import { Box, Button, CopyButton, Text } from '@mantine/core';
import { usePlaces } from '@safety/client/places/hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import type { Emergency } from '@safety/core/emergencies/records';
import { isPositionLive } from '@safety/core/emergencies/status';
import { formatBatteryLevel } from '@safety/core/emergencies/wording';
import { formatCoordinates, joinParts } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import type { Point, Position } from '@safety/core/geography/position';
import { createSurroundingsCamera, type MapCamera } from '@safety/core/maps/camera';
import { hasStreetsAt } from '@safety/core/maps/map-style';
import { Copy, MapPinOff, Navigation, Radio } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { LazySafetyMap } from '../maps/lazy-safety-map';
import { useBasemap } from '../maps/use-basemap';
import { useCamera } from '../maps/use-camera';
import { Annunciator } from '../ui/annunciator';
import { Columns } from '../ui/columns';
import { formatter, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { EmptyState } from '../ui/states';

interface PositionProps {
  emergency: Emergency;
  position: Position;
}

const getDirectionsUrl = ({ lat, lng }: Point): string =>
  `https://www.openstreetmap.org/directions?to=${lat},${lng}`;

function formatAccuracy(accuracyM: number | null): string {
  return accuracyM === null ? t(handlingMessages.unknown) : `± ${formatter.formatDistance(accuracyM)}`;
}

function BatteryMeasurement({ emergency: { batteryLevel, batteryAt } }: { emergency: Emergency }): ReactNode {
  const now = useServerTime();
  return (
    <Measurement
      caption={t(handlingMessages.battery)}
      value={joinParts([
        formatBatteryLevel(batteryLevel, t),
        batteryAt && formatter.formatAge(batteryAt, now),
      ])}
    />
  );
}

function Measurement({ caption, value }: { caption: string; value: string }): ReactNode {
  return (
    <div role="group" aria-label={caption}>
      <Text className="caption" c="dimmed">
        {caption}
      </Text>
      <Text size="lg" fw={700}>
        {value}
      </Text>
    </div>
  );
}

function TrailMap({ emergency: { id, subjectName, trail }, position }: PositionProps): ReactNode {
  const places = usePlaces();
  const hasStreets = hasStreetsAt(useBasemap().basemap, position);
  const createCamera = (): MapCamera => createSurroundingsCamera(position, { trail, hasStreets, places });
  // A new fix leaves the camera alone, so that it never interrupts someone who is reading the map.
  const [camera, setCamera] = useCamera(createCamera, hasStreets);
  const annotations = useMemo(
    () => ({ ...places, emergencies: [{ ...position, id, name: subjectName }], trail: [...trail, position] }),
    [places, id, subjectName, position, trail],
  );
  return (
    <LazySafetyMap
      accessibilityLabel={`Position and trail of ${subjectName}`}
      height={420}
      camera={camera}
      annotations={annotations}
      onRecenter={() => setCamera(createCamera())}
    />
  );
}

function KnownPositionPanel({ emergency, position }: PositionProps): ReactNode {
  const now = useServerTime();
  const coordinates = formatCoordinates(position);
  const status = isPositionLive(position, now) ? (
    <Annunciator tone="safe" icon={Radio} label="Live" />
  ) : (
    <Annunciator tone="caution" label={t(handlingMessages.stalePosition)} />
  );
  const actions = (
    <>
      <CopyButton value={coordinates}>
        {({ copied, copy }) => (
          <Button variant="subtle" leftSection={<Copy size={18} aria-hidden />} onClick={copy}>
            {copied ? 'Copied' : 'Copy'}
          </Button>
        )}
      </CopyButton>
      <Button
        component="a"
        href={getDirectionsUrl(position)}
        target="_blank"
        rel="noreferrer"
        title="Opens openstreetmap.org with this position"
        variant="outline"
        leftSection={<Navigation size={18} aria-hidden />}
      >
        Directions
      </Button>
    </>
  );
  return (
    <Panel title={t(handlingMessages.position)} status={status} actions={actions} isFlush>
      <Box p="md">
        {emergency.locality && (
          <Text size="xl" fw={700}>
            {formatLocality(emergency.locality, 'en')}
          </Text>
        )}
        <Text size="xl" mb="md">
          {coordinates}
        </Text>
        <Columns minWidth={100}>
          <Measurement
            caption={t(handlingMessages.positionAge)}
            value={formatter.formatAge(position.at, now)}
          />
          <Measurement caption={t(handlingMessages.accuracy)} value={formatAccuracy(position.accuracyM)} />
          <BatteryMeasurement emergency={emergency} />
        </Columns>
      </Box>
      <TrailMap emergency={emergency} position={position} />
    </Panel>
  );
}

export function PositionPanel({ emergency }: { emergency: Emergency }): ReactNode {
  if (emergency.position) return <KnownPositionPanel emergency={emergency} position={emergency.position} />;
  return (
    <Panel title={t(handlingMessages.position)}>
      <EmptyState icon={MapPinOff} title={t(handlingMessages.noPosition)}>
        {emergency.kind !== 'duress' && t(handlingMessages.noPositionHint)}
      </EmptyState>
      <BatteryMeasurement emergency={emergency} />
    </Panel>
  );
}
