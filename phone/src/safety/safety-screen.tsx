import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CoverWarning } from '../emergencies/cover';
import { RefusedWrites } from '../outbox/refused-writes';
import { IsolatedParts, PartBoundary } from '../shell/error-boundaries';
import { useRuntime } from '../shell/hooks';
import { LocationWarning } from '../sos/location-warning';
import { SosButton } from '../sos/sos-button';
import { describeSosWrite } from '../sos/wording';
import { CheckInBar } from '../timers/check-in-bar';
import { Screen } from '../ui/screen';
import { Stack } from '../ui/stack';

function SosWarnings(): ReactNode {
  return (
    <>
      <RefusedWrites recordType="sos" describeWrite={describeSosWrite} />
      <CoverWarning kind="sos" />
      <LocationWarning />
    </>
  );
}

/** The SOS button comes first, and survives an error in any other part. */
export function SafetyScreen(): ReactNode {
  const sections = useRuntime().features.flatMap(({ safetySections = [] }) => safetySections);
  const scrollRef = useRef<ScrollView>(null);
  // A tab keeps its scroll position, which could leave SOS out of view.
  useFocusEffect(useCallback(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), []));
  return (
    <>
      <Screen scrollRef={scrollRef}>
        <Stack gap="sm">
          <SosButton />
          <PartBoundary>
            <SosWarnings />
          </PartBoundary>
        </Stack>
        <IsolatedParts components={sections} />
      </Screen>
      <PartBoundary>
        <CheckInBar />
      </PartBoundary>
    </>
  );
}
