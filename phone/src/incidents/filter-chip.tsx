import { INCIDENT_FILTERS } from '@safety/client/incidents/selectors';
import { useLocalValue } from '@safety/client/react/session-hooks';
import { countActiveFilters } from '@safety/core/incidents/filters';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { Chip } from '../ui/chip';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

export function FilterChip(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const [filters] = useLocalValue(INCIDENT_FILTERS);
  const count = countActiveFilters(filters);
  return (
    <Chip
      icon={SlidersHorizontal}
      label={count > 0 ? t(messages.activeFilters, { count }) : t(messages.filters)}
      isSelected={count > 0}
      onPress={() => openRoute({ screen: 'IncidentFilters' })}
    />
  );
}
