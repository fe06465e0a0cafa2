import { useUser } from '@safety/client/react/record-hooks';
import { TEAM_MANAGER_ROLES } from '@safety/core/accounts/records';
import type { ReactNode } from 'react';
import { CategoryFilter } from '../../incidents/category-filter';
import { COUNTRY_OPTIONS } from '../../incidents/incident-options';
import { SecondaryLine } from '../../lists/cells';
import { FilterBar, ListFilter } from '../../lists/filters/filter-controls';
import { SectionCaption } from '../../ui/section-caption';
import { PrintButton } from '../print-button';
import { ReportsLayout } from '../reports-layout';
import { IncidentFigures } from './incident-figures';
import { EmergencyFigures, MusterFigures } from './response-figures';
import { formatSpan, PeriodFilter, useFiguresSpan } from './time-span';

export function FiguresPage(): ReactNode {
  const { role } = useUser();
  const span = useFiguresSpan();
  const scopeNote =
    role === 'admin'
      ? 'The figures cover the whole organization, except your own emergencies.'
      : 'The figures cover all verified incidents, the teams that you manage and the emergencies that alerted you.';
  return (
    <ReportsLayout actions={<PrintButton />}>
      <FilterBar>
        <PeriodFilter />
        <ListFilter name="country" label="Incident country" options={COUNTRY_OPTIONS} />
        <CategoryFilter label="Incident category" />
      </FilterBar>
      <SecondaryLine>
        {formatSpan(span)}, in UTC. {scopeNote}
      </SecondaryLine>
      <SectionCaption>Incidents</SectionCaption>
      <IncidentFigures span={span} />
      <SectionCaption>Emergencies</SectionCaption>
      <EmergencyFigures span={span} />
      {TEAM_MANAGER_ROLES.includes(role) && (
        <>
          <SectionCaption>Musters</SectionCaption>
          <MusterFigures span={span} />
        </>
      )}
    </ReportsLayout>
  );
}
