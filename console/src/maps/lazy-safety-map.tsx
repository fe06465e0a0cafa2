import { Box, Button } from '@mantine/core';
import type { MapProps } from '@safety/core/maps/map-view';
import { LocateFixed, MapPinOff } from 'lucide-react';
import { lazy, Suspense, type CSSProperties, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState } from '../ui/states';

const SafetyMap = lazy(async () => ({ default: (await import('./safety-map')).SafetyMap }));

interface LazySafetyMapProps extends MapProps {
  height?: CSSProperties['height'];
  /** Adds a button that returns the camera to the map's subject. */
  onRecenter?: () => void;
}

/** A `SafetyMap` that loads after its page, and whose failure leaves the rest of the page working. */
export function LazySafetyMap({ height, onRecenter, ...mapProps }: LazySafetyMapProps): ReactNode {
  const failure = (
    <EmptyState icon={MapPinOff} title="The map could not be loaded">
      The rest of this page still works. Reload to try again.
    </EmptyState>
  );
  return (
    <Box pos="relative" h={height} bg="var(--color-neutral-tint)">
      <ErrorBoundary fallback={failure}>
        <Suspense>
          <SafetyMap {...mapProps} />
          {onRecenter && (
            <Button
              variant="default"
              pos="absolute"
              top={10}
              left={10}
              leftSection={<LocateFixed size={18} aria-hidden />}
              onClick={onRecenter}
            >
              Recentre
            </Button>
          )}
        </Suspense>
      </ErrorBoundary>
    </Box>
  );
}
