import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { useRecord } from '@safety/client/react/record-hooks';
import { usePendingWrites } from '@safety/client/react/session-hooks';
import { alertCommands } from '@safety/core/alerts/commands';
import type { Alert } from '@safety/core/alerts/records';
import { formatAlert } from '@safety/core/alerts/wording';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { joinParts } from '@safety/core/formatting';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useRuntime } from '../shell/hooks';
import { useOpenAlert, useOpenRoute } from '../shell/navigation';
import { useSend } from '../shell/requests';
import { IconButton } from '../ui/button';
import type { IconComponent } from '../ui/icon';
import { useFormatter, useTranslate } from '../ui/locale';
import { Panel } from '../ui/panel';
import { RowContent } from '../ui/row';
import { Text } from '../ui/text';
import { PRESSED_STYLE, SPACING, TOUCH_TARGET } from '../ui/theme';
import { messages } from './messages';

function useAlertIcon(kind: string): IconComponent {
  const iconMaps: Partial<Record<string, IconComponent>>[] = useRuntime().features.map(
    ({ alertIcons = {} }) => alertIcons,
  );
  return iconMaps.find((icons) => kind in icons)?.[kind] ?? Bell;
}

export function useAcknowledgeAlert(): (alert: Alert) => void {
  const send = useSend();
  return ({ id }) =>
    void send(alertCommands.acknowledgeAlert, { params: { id }, body: { action: 'acknowledge' } });
}

export function AlertRow({ alert, now }: { alert: Alert; now: number }): ReactNode {
  const t = useTranslate();
  const { formatAge } = useFormatter();
  const openRoute = useOpenRoute();
  const openAlert = useOpenAlert();
  const acknowledgeAlert = useAcknowledgeAlert();
  const isUnsent = usePendingWrites(alert.id).length > 0;
  const isUnread = isUnreadAlert(alert);
  const icon = useAlertIcon(alert.kind);
  const { title, text: alertText } = formatAlert(alert, t);
  const { emergencyId, ackAt, occurredAt } = alert;
  const emergency = useRecord('emergency', emergencyId);
  const text = emergency ? formatEmergencyStatus(emergency, t) : alertText;
  const acknowledgement = ackAt && t(isUnsent ? messages.acknowledgementUnsent : messages.acknowledged);
  return (
    <Panel tone={isUnread ? 'accent' : undefined} style={styles.panel}>
      <Pressable
        role="button"
        onPress={() =>
          emergencyId ? openRoute({ screen: 'Emergency', params: { emergencyId } }) : openAlert(alert)
        }
        style={({ pressed }) => [styles.content, pressed && PRESSED_STYLE]}
      >
        <RowContent
          icon={icon}
          iconColor={isUnread ? 'accent' : 'secondary'}
          title={title}
          subtitle={text || undefined}
        >
          <Text variant="small" color={isUnsent ? 'caution' : 'secondary'}>
            {joinParts([formatAge(occurredAt, now), acknowledgement])}
          </Text>
        </RowContent>
      </Pressable>
      {isUnread && (
        <IconButton
          variant="outline"
          color="accent"
          icon={Check}
          label={`${t(messages.acknowledge)}: ${title}`}
          onPress={() => acknowledgeAlert(alert)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  content: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
