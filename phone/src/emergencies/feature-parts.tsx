import type { Emergency } from '@safety/core/emergencies/records';
import type { ReactNode } from 'react';
import { useRuntime } from '../shell/hooks';

interface FeaturePartsProps {
  slot: 'leadingEmergencySections' | 'emergencyActions' | 'emergencySections';
  emergency: Emergency;
}

/** What the other features add to an emergency's screen at `slot`. */
export function FeatureParts({ slot, emergency }: FeaturePartsProps): ReactNode {
  const parts = useRuntime().features.flatMap((feature) => feature[slot] ?? []);
  return parts.map((Part, index) => <Part key={index} emergency={emergency} />);
}
