import { getJourneyStatus, type JourneyStatus } from '@safety/client/journeys/journey-status';
import type { LocalValue } from '@safety/client/local-values';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useLocalValue, useOutboxEntries } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { Person } from '@safety/core/emergencies/causes';
import { selectOwnJourneys } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import type { WordingContext } from '@safety/core/journeys/wording';
import { SECOND_MS } from '@safety/core/time';
import { compact, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { TimerDescription } from '../timers/wording';
import { useFormatter, useTranslate } from '../ui/locale';
import { describeJourney } from './wording';

/** Kept on the phone, so that travellers can be chosen offline. */
export const COLLEAGUES: LocalValue<Person[]> = {
  key: 'journeys.colleagues',
  defaultValue: [],
  isServerCopy: true,
};

export function useWordingContext(intervalMs?: number): WordingContext {
  return { t: useTranslate(), formatter: useFormatter(), now: useServerTime(intervalMs) };
}

export function useOwnJourneys(): Journey[] {
  const journeys = useRecords('journey');
  const { id } = useUser();
  return useMemo(() => selectOwnJourneys(journeys, id), [journeys, id]);
}

/** Renders its component again every second. */
export function useJourneyStatus(journey: Journey): { status: JourneyStatus; description: TimerDescription } {
  const context = useWordingContext(SECOND_MS);
  const status = getJourneyStatus(journey, useOutboxEntries(), context.now);
  return { status, description: describeJourney(journey, status, context) };
}

/** The user, their colleagues, and whoever is on a journey that the phone holds. */
export function useKnownPeople(): Person[] {
  const { id, displayName } = useUser();
  const [colleagues] = useLocalValue(COLLEAGUES);
  const journeys = useRecords('journey');
  return useMemo(() => {
    const travellers = journeys.flatMap(({ userIds, userNames }) =>
      userIds.map((userId, index) => ({ userId, name: userNames[index] ?? '' })),
    );
    const people = [{ userId: id, name: displayName }, ...colleagues, ...travellers];
    return uniqBy(
      people.filter(({ name }) => name !== ''),
      ({ userId }) => userId,
    );
  }, [id, displayName, colleagues, journeys]);
}

/** An unsent plan lacks the names of colleagues whose records the phone does not hold. */
export function useTravellers({ userIds, userNames }: Pick<Journey, 'userIds' | 'userNames'>): Person[] {
  const people = useKnownPeople();
  return userIds.map((userId, index) => ({
    userId,
    name: compact([userNames[index], people.find((person) => person.userId === userId)?.name])[0] ?? '',
  }));
}
