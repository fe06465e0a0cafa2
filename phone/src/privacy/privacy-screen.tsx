import type { ReactNode } from 'react';
import { Screen } from '../ui/screen';
import { AudienceSection } from './audience-section';
import { DisclosuresSection } from './disclosures-section';
import { GeofencesSection } from './geofences-section';
import { PositionSection } from './position-section';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <PositionSection />
      <AudienceSection />
      <GeofencesSection />
      <DisclosuresSection />
    </Screen>
  );
}
