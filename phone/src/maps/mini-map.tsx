import { usePlaces } from '@safety/client/places/hooks';
import type { Point } from '@safety/core/geography/position';
import type { InvolvedParty, Severity } from '@safety/core/incidents/records';
import type { MapAnnotations } from '@safety/core/maps/annotations';
import { createSurroundingsCamera } from '@safety/core/maps/camera';
import { hasStreetsAt } from '@safety/core/maps/map-style';
import { useMemo, type ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';
import { SafetyMap } from './safety-map';
import { useBasemap } from './use-basemap';

interface MiniMapProps {
  point: Point;
  /** Draws the point as an incident's pin. */
  severity?: Severity;
  parties?: InvolvedParty[];
  /** Draws the point as a person in an emergency, among the organization's places. */
  isEmergency?: boolean;
  accuracyM?: number | null;
  /** Oldest first. */
  trail?: readonly Point[];
  height?: number;
}

/** A static map of one position. */
export function MiniMap({
  point: { lat, lng },
  severity,
  parties,
  isEmergency = false,
  accuracyM,
  trail,
  height = isEmergency ? 260 : 180,
}: MiniMapProps): ReactNode {
  const t = useTranslate();
  const hasStreets = hasStreetsAt(useBasemap(), { lat, lng });
  const allPlaces = usePlaces();
  const places = isEmergency ? allPlaces : undefined;
  const camera = useMemo(
    () => createSurroundingsCamera({ lat, lng, accuracyM }, { trail, hasStreets, places }),
    [lat, lng, accuracyM, trail, hasStreets, places],
  );
  const incidents = useMemo(
    () => (severity ? [{ id: '', lat, lng, severity, parties: parties ?? [], area: null }] : []),
    [lat, lng, severity, parties],
  );
  const annotations = useMemo((): MapAnnotations => {
    const position = { lat, lng, accuracyM };
    if (isEmergency) return { ...places, trail, emergencies: [{ ...position, id: '', name: '' }] };
    return { trail, position: severity && !accuracyM ? null : position };
  }, [lat, lng, accuracyM, trail, severity, isEmergency, places]);

  return (
    <SafetyMap
      accessibilityLabel={t(messages.miniMap)}
      isStatic
      height={height}
      camera={camera}
      incidents={incidents}
      annotations={annotations}
    />
  );
}
