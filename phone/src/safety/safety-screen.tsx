import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { IsolatedParts, PartBoundary } from '../app/error-boundaries';
import { CoverWarning } from '../emergencies/cover';
import { OpenRequests } from '../musters/open-requests';
import { RefusedWrites } from '../outbox/refused-writes';
import { LocationWarning } from '../sos/location-warning';
import { SosButton } from '../sos/sos-button';
import { describeSosWrite } from '../sos/wording';
import { CheckInBar } from '../timers/check-in-bar';
import { TimerCard } from '../timers/timer-card';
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
        <IsolatedParts components={[TimerCard, OpenRequests]} />
      </Screen>
      <PartBoundary>
        <CheckInBar />
      </PartBoundary>
    </>
  );
}
