import type { ReactNode } from 'react';
import { PartBoundary } from '../shell/error-boundaries';
import { useRuntime } from '../shell/hooks';
import { Screen } from '../ui/screen';
import { AudienceSection } from './audience-section';
import { DisclosuresSection } from './disclosures-section';
import { GeofencesSection } from './geofences-section';
import { PositionSection } from './position-section';

export function PrivacyScreen(): ReactNode {
  const featureSections = useRuntime().features.flatMap(({ privacySections = [] }) => privacySections);
  return (
    <Screen>
      <PositionSection />
      <AudienceSection />
      <GeofencesSection />
      {featureSections.map((FeatureSection, index) => (
        <PartBoundary key={index}>
          <FeatureSection />
        </PartBoundary>
      ))}
      <DisclosuresSection />
    </Screen>
  );
}
