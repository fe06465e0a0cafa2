import type { ReactNode } from 'react';
import { IsolatedParts } from '../app/error-boundaries';
import { useRuntime } from '../app/hooks';
import { Screen } from '../ui/screen';

export function SettingsScreen(): ReactNode {
  const { features } = useRuntime();
  return (
    <Screen>
      <IsolatedParts components={features.flatMap(({ settingsSections = [] }) => settingsSections)} />
    </Screen>
  );
}
