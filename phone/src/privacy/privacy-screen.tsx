import type { ReactNode } from 'react';
import { IsolatedParts } from '../shell/error-boundaries';
import { useRuntime } from '../shell/hooks';
import { Screen } from '../ui/screen';
import { AccessChangesSection } from './access-changes';
import { AudienceSection } from './audience-section';
import { DisclosuresSection } from './disclosures-section';
import { GeofencesSection } from './geofences-section';
import { PositionSection } from './position-section';

export function PrivacyScreen(): ReactNode {
  const featureSections = useRuntime().features.flatMap(({ privacySections = [] }) => privacySections);
  return (
    <Screen>
      <AccessChangesSection />
      <PositionSection />
      <AudienceSection />
      <GeofencesSection />
      <IsolatedParts components={featureSections} />
      <DisclosuresSection />
    </Screen>
  );
}
