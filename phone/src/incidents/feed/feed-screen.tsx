import { INCIDENT_FILTERS } from '@safety/client/incidents/selectors';
import { useIsOffline, useLocalValue, useSession, useSessionState } from '@safety/client/react/session-hooks';
import { countActiveFilters, DEFAULT_FILTERS, getEmptyFeedMessage } from '@safety/core/incidents/filters';
import type { Incident } from '@safety/core/incidents/records';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useValueWhileFocused } from '../../shell/focus-hooks';
import { useOpenRoute } from '../../shell/navigation';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { EmptyState, LoadingState } from '../../ui/states';
import { SearchField } from '../../ui/text-field';
import { createStyles, SPACING } from '../../ui/theme';
import { FilterChip } from '../filter-chip';
import { IncidentRow } from '../incident-row';
import { messages } from '../messages';
import { useFilteredIncidents } from '../use-filtered-incidents';
import { FeedHeader } from './feed-header';
import { feedMessages } from './messages';

/** A reader this close to the top sees new incidents arrive. Further down, the list holds its position. */
const VISIBLE_POSITION_OPTIONS = { autoscrollToTopThreshold: SPACING.xxl };

const getIncidentKey = ({ id }: Incident): string => id;
const renderIncident = ({ item }: { item: Incident }): ReactElement => <IncidentRow incident={item} />;

export function FeedScreen(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <Screen
      layout="fill"
      footer={
        <Button
          icon={Plus}
          label={t(messages.reportIncident)}
          onPress={() => openRoute({ screen: 'ReportIncident' })}
        />
      }
    >
      <SearchBar />
      <FeedList />
    </Screen>
  );
}

function FeedList(): ReactNode {
  const session = useSession();
  const incidents = useFilteredIncidents();
  const [filters] = useLocalValue(INCIDENT_FILTERS);
  const appliedFilters = useValueWhileFocused(filters);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Incident>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [appliedFilters]);

  function refreshFeed(): void {
    setIsRefreshing(true);
    void session.refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      ref={listRef}
      data={incidents}
      keyExtractor={getIncidentKey}
      renderItem={renderIncident}
      ListHeaderComponent={<FeedHeader incidentCount={incidents.length} />}
      ListEmptyComponent={EmptyFeed}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      refreshing={isRefreshing}
      onRefresh={refreshFeed}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

function SearchBar(): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const [filters, setFilters] = useLocalValue(INCIDENT_FILTERS);
  return (
    <View style={styles.searchBar}>
      <View style={styles.searchField}>
        <SearchField
          label={t(messages.search)}
          value={filters.text}
          onChangeText={(text) => setFilters({ ...filters, text })}
        />
      </View>
      <FilterChip />
    </View>
  );
}

function EmptyFeed(): ReactNode {
  const t = useTranslate();
  const [filters, setFilters] = useLocalValue(INCIDENT_FILTERS);
  const isOffline = useIsOffline();
  const isCacheComplete = useSessionState((state) => state.isCacheComplete);
  // An incomplete cache must not read as "nothing happened".
  if (!isCacheComplete)
    return <LoadingState label={isOffline ? t(feedMessages.waitingForConnection) : undefined} />;
  const isFiltered = countActiveFilters(filters) > 0;
  const clearAction = { label: t(feedMessages.clearFilters), onPress: () => setFilters(DEFAULT_FILTERS) };
  return (
    <EmptyState
      icon={isFiltered ? SearchX : List}
      title={t(getEmptyFeedMessage(filters))}
      action={isFiltered ? clearAction : undefined}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  searchBar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  searchField: { flex: 1 },
}));
