import { useMovements } from '@safety/client/journeys/hooks';
import { useLocalValue } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { useServerTime } from '@safety/client/react/use-server-time';
import { annotateJourneys, listMovements } from '@safety/core/journeys/board';
import { journeyEndpoints } from '@safety/core/journeys/endpoints';
import { isUnderWay, type Journey } from '@safety/core/journeys/records';
import { difference, orderBy, uniqBy } from 'es-toolkit';
import Route from 'lucide-react-native/icons/route';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenRoute } from '../shell/navigation';
import { Button } from '../ui/button';
import { GroupedList } from '../ui/grouped-list';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { SPACING } from '../ui/theme';
import { COLLEAGUES, useOwnJourneys } from './hooks';
import { MovementRow, OwnJourneyRow } from './journey-row';
import { messages } from './messages';
import { RepeatButtons } from './repeat-buttons';
import { RouteMap } from './route-map';

/** Stores the colleagues whenever this screen can read them, for a plan that is later made offline. */
function useColleagueRefresh(): void {
  const [, setColleagues] = useLocalValue(COLLEAGUES);
  const colleagues = useEndpoint(journeyEndpoints.listColleagues).data?.items;
  useEffect(() => {
    if (colleagues) setColleagues(colleagues);
  }, [colleagues, setColleagues]);
}

/** The latest journey on each route. */
function listEarlierJourneys(journeys: Journey[]): Journey[] {
  const newestFirst = orderBy(journeys, [({ waypoints }) => waypoints[0]?.dueAt], ['desc']);
  return uniqBy(newestFirst, ({ waypoints }) => JSON.stringify(waypoints.map(({ name }) => name)));
}

export function JourneysScreen(): ReactNode {
  const t = useTranslate();
  const { formatDate } = useFormatter();
  const openRoute = useOpenRoute();
  const now = useServerTime();
  const ownJourneys = useOwnJourneys();
  const { journeys: movements, positions } = useMovements(now);
  const annotations = useMemo(
    () => annotateJourneys(movements.filter(isUnderWay), positions),
    [movements, positions],
  );
  useColleagueRefresh();

  const current = listMovements(ownJourneys, now);
  const watched = difference(movements, ownJourneys);

  function renderJourney(journey: Journey): ReactElement {
    if (current.includes(journey)) return <OwnJourneyRow journey={journey} />;
    if (watched.includes(journey)) return <MovementRow journey={journey} positions={positions} />;
    return (
      <Row title={journey.title} subtitle={formatDate(journey.waypoints[0]?.dueAt ?? now)}>
        <View style={styles.buttons}>
          <RepeatButtons journey={journey} />
        </View>
      </Row>
    );
  }

  return (
    <Screen
      layout="fill"
      footer={
        <Button label={t(messages.plan)} onPress={() => openRoute({ screen: 'PlanJourney', params: {} })} />
      }
    >
      <GroupedList
        groups={[
          { title: t(messages.ownJourneys), items: current },
          { title: t(messages.movements), items: watched },
          { title: t(messages.earlier), items: listEarlierJourneys(difference(ownJourneys, current)) },
        ]}
        getKey={({ id }) => id}
        renderItem={renderJourney}
        emptyState={
          <EmptyState icon={Route} title={t(messages.noJourneys)} message={t(messages.noJourneysHint)} />
        }
      >
        <RouteMap label={t(messages.movementsMap)} annotations={annotations} />
      </GroupedList>
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: SPACING.sm } });
