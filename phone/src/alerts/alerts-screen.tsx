import { useOtherAlerts } from '@safety/client/alerts/hooks';
import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { useGroupedEmergencies } from '@safety/client/emergencies/hooks';
import { useIsOffline, useSessionState } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { Alert } from '@safety/core/alerts/records';
import type { Emergency } from '@safety/core/emergencies/records';
import type { TimerGroup } from '@safety/core/emergencies/timer-groups';
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmergencyCard } from '../emergencies/emergency-card';
import { TimerGroupCard } from '../emergencies/timer-group-card';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { SectionHeader } from '../ui/section';
import { EmptyState, LoadingState } from '../ui/states';
import { SPACING } from '../ui/theme';
import { AlertRow, useAcknowledgeAlert } from './alert-row';
import { messages } from './messages';

/** FlashList would otherwise keep the scroll position and leave a new emergency above the viewport. */
const NO_SCROLL_ANCHORING = { disabled: true };

type Item = { id: string } & (
  | { type: 'emergenciesHeader' }
  | { type: 'emergency'; emergency: Emergency }
  | { type: 'timerGroup'; group: TimerGroup; isExpanded: boolean }
  | { type: 'alertsHeader'; unreadAlerts: Alert[] }
  | { type: 'alert'; alert: Alert }
);

function buildEmergencyItems(entry: Emergency | TimerGroup, expandedIds: string[]): Item[] {
  if (!('emergencies' in entry)) return [{ id: entry.id, type: 'emergency', emergency: entry }];
  const isExpanded = expandedIds.includes(entry.id);
  const members = isExpanded ? entry.emergencies : [];
  return [
    { id: entry.id, type: 'timerGroup', group: entry, isExpanded },
    ...members.flatMap((member) => buildEmergencyItems(member, expandedIds)),
  ];
}

function buildItems(emergencies: (Emergency | TimerGroup)[], expandedIds: string[], alerts: Alert[]): Item[] {
  const items: Item[] = [];
  if (emergencies.length > 0) items.push({ id: 'emergencies', type: 'emergenciesHeader' });
  for (const entry of emergencies) items.push(...buildEmergencyItems(entry, expandedIds));
  if (alerts.length > 0)
    items.push({ id: 'alerts', type: 'alertsHeader', unreadAlerts: alerts.filter(isUnreadAlert) });
  for (const alert of alerts) items.push({ id: alert.id, type: 'alert', alert });
  return items;
}

export function AlertsScreen(): ReactNode {
  const emergencies = useGroupedEmergencies();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const alerts = useOtherAlerts();
  const now = useServerTime();
  const items = useMemo(
    () => buildItems(emergencies, expandedIds, alerts),
    [emergencies, expandedIds, alerts],
  );
  if (items.length === 0) return <NoAlerts />;
  return (
    <Screen layout="fill">
      <FlashList
        data={items}
        extraData={now}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ListItem item={item} now={now} onToggle={() => setExpandedIds((ids) => xor(ids, [item.id]))} />
          </View>
        )}
      />
    </Screen>
  );
}

function ListItem({ item, now, onToggle }: { item: Item; now: number; onToggle: () => void }): ReactNode {
  const t = useTranslate();
  switch (item.type) {
    case 'emergenciesHeader':
      return <SectionHeader title={t(messages.openEmergencies)} color="danger" />;
    case 'emergency':
      return <EmergencyCard emergency={item.emergency} now={now} />;
    case 'timerGroup':
      return <TimerGroupCard group={item.group} now={now} isExpanded={item.isExpanded} onToggle={onToggle} />;
    case 'alertsHeader':
      return <AlertsHeader unreadAlerts={item.unreadAlerts} />;
    case 'alert':
      return <AlertRow alert={item.alert} now={now} />;
  }
}

function AlertsHeader({ unreadAlerts }: { unreadAlerts: Alert[] }): ReactNode {
  const t = useTranslate();
  const acknowledgeAlert = useAcknowledgeAlert();
  return (
    <SectionHeader
      title={t(messages.recent)}
      trailing={
        unreadAlerts.length > 1 && (
          <Button
            label={t(messages.acknowledgeAll)}
            variant="plain"
            onPress={() => unreadAlerts.forEach(acknowledgeAlert)}
          />
        )
      }
    />
  );
}

function NoAlerts(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const hasSynced = useSessionState(({ lastSyncTime }) => lastSyncTime !== null);
  return (
    <Screen>
      {hasSynced || isOffline ? (
        <EmptyState
          icon={Bell}
          title={t(messages.empty)}
          message={t(isOffline ? messages.offlineHint : messages.emptyHint)}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.md },
  item: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
