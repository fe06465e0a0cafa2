import { Anchor } from '@mantine/core';
import { joinParts } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import type { JourneyPosition } from '@safety/core/journeys/endpoints';
import { listTravellerNames } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import { formatMovement, listStatusLabels } from '@safety/core/journeys/wording';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Annunciator } from '../ui/annunciator';
import { ChecklistRow } from '../ui/checklist';
import { formatter, summarizeNames, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';
import { getJourneyPath } from '../shell/paths';

export interface Movements {
  journeys: Journey[];
  positions: JourneyPosition[];
}

export function StatusLabels({ journey, now }: { journey: Journey; now: number }): ReactNode {
  return listStatusLabels(journey, { t, formatter, now }).map((status) => (
    <Annunciator key={status.label} {...status} />
  ));
}

export function JourneyLink({ journey: { id, title } }: { journey: Journey }): ReactNode {
  return (
    <Anchor component={Link} to={getJourneyPath(id)} underline="hover" inherit>
      {title}
    </Anchor>
  );
}

interface MovementRowProps {
  journey: Journey;
  positions: JourneyPosition[];
  now: number;
}

export function MovementRow({ journey, positions, now }: MovementRowProps): ReactNode {
  const { position, locality } = positions.find(({ journeyId }) => journeyId === journey.id) ?? {};
  const description = (
    <>
      <div>{formatMovement(journey, position?.at, { t, formatter, now })}</div>
      {joinParts([
        summarizeNames(listTravellerNames(journey)),
        journey.vehicle,
        locality && formatLocality(locality, 'en'),
      ])}
    </>
  );
  return (
    <ChecklistRow label={<JourneyLink journey={journey} />} description={description}>
      <StatusLabels journey={journey} now={now} />
    </ChecklistRow>
  );
}

/** Renders nothing while nobody travels or plans to. */
export function MovementsPanel({ journeys, positions, now }: Movements & { now: number }): ReactNode {
  if (journeys.length === 0) return null;
  return (
    <Panel title="Movements" isFlush>
      <ShortList
        items={journeys}
        renderItem={(journey) => (
          <MovementRow key={journey.id} journey={journey} positions={positions} now={now} />
        )}
      />
    </Panel>
  );
}
