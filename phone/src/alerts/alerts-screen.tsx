import { useOtherAlerts } from '@safety/client/alerts/hooks';
import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { useIsOffline, useSessionState } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { Alert } from '@safety/core/alerts/records';
import type { Emergency } from '@safety/core/emergencies/records';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmergencyCard } from '../emergencies/emergency-card';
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
  | { type: 'alertsHeader'; unreadAlerts: Alert[] }
  | { type: 'alert'; alert: Alert }
);

function buildItems(emergencies: Emergency[], alerts: Alert[]): Item[] {
  const items: Item[] = [];
  if (emergencies.length > 0) items.push({ id: 'emergencies', type: 'emergenciesHeader' });
  for (const emergency of emergencies) items.push({ id: emergency.id, type: 'emergency', emergency });
  if (alerts.length > 0)
    items.push({ id: 'alerts', type: 'alertsHeader', unreadAlerts: alerts.filter(isUnreadAlert) });
  for (const alert of alerts) items.push({ id: alert.id, type: 'alert', alert });
  return items;
}

export function AlertsScreen(): ReactNode {
  const emergencies = useOpenEmergencies();
  const alerts = useOtherAlerts();
  const now = useServerTime();
  const items = useMemo(() => buildItems(emergencies, alerts), [emergencies, alerts]);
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
            <ListItem item={item} now={now} />
          </View>
        )}
      />
    </Screen>
  );
}

function ListItem({ item, now }: { item: Item; now: number }): ReactNode {
  const t = useTranslate();
  switch (item.type) {
    case 'emergenciesHeader':
      return <SectionHeader title={t(messages.openEmergencies)} color="danger" />;
    case 'emergency':
      return <EmergencyCard emergency={item.emergency} now={now} />;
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
