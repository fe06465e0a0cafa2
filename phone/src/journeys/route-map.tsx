import type { MapIncident } from '@safety/core/maps/incident-sources';
import type { MapAnnotations } from '@safety/core/maps/annotations';
import { createOverviewCamera } from '@safety/core/maps/camera';
import { useMemo, type ReactNode } from 'react';
import { SafetyMap } from '../maps/safety-map';

interface RouteMapProps {
  label: string;
  /** It must keep its identity between renders. */
  annotations: MapAnnotations;
  incidents?: readonly MapIncident[];
}

/** A static map of routes and where their travellers are. Renders nothing if none of them has a position. */
export function RouteMap({ label, annotations, incidents }: RouteMapProps): ReactNode {
  const camera = useMemo(() => {
    const points = [...(annotations.routes ?? []).flat(), ...(annotations.people ?? [])];
    return points.length > 0 ? createOverviewCamera(points) : null;
  }, [annotations]);
  return (
    camera && (
      <SafetyMap
        accessibilityLabel={label}
        isStatic
        height={220}
        camera={camera}
        annotations={annotations}
        incidents={incidents}
      />
    )
  );
}
