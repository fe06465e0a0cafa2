import type { ReactNode } from 'react';
import { IsolatedParts } from '../app/error-boundaries';
import { CoverWarning } from '../emergencies/cover';
import { OpenRequests } from '../musters/open-requests';
import { RefusedWrites } from '../outbox/refused-writes';
import { LocationWarning } from '../sos/location-warning';
import { SosButton } from '../sos/sos-button';
import { describeSosWrite } from '../sos/wording';
import { TimerCard } from '../timers/timer-card';
import { Screen } from '../ui/screen';

function SosWarnings(): ReactNode {
  return (
    <>
      <RefusedWrites recordType="sos" describeWrite={describeSosWrite} />
      <CoverWarning kind="sos" />
      <LocationWarning />
    </>
  );
}

/** The SOS button comes first, so that it never moves, and survives an error in any other part. */
export function SafetyScreen(): ReactNode {
  return (
    <Screen>
      <SosButton />
      <IsolatedParts components={[TimerCard, OpenRequests, SosWarnings]} />
    </Screen>
  );
}
