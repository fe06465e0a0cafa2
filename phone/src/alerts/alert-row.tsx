import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { useRecord } from '@safety/client/react/record-hooks';
import { usePendingWrites } from '@safety/client/react/session-hooks';
import { alertCommands } from '@safety/core/alerts/commands';
import type { Alert, AlertKind } from '@safety/core/alerts/records';
import { formatAlertText, formatAlertTitle } from '@safety/core/alerts/wording';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { compact } from 'es-toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Radar from 'lucide-react-native/icons/radar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KIND_ICONS } from '../emergencies/kind-annunciator';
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

const ALERT_ICONS: Record<AlertKind, IconComponent> = {
  sos: KIND_ICONS.sos,
  timer_missed: KIND_ICONS.timer,
  escalation: KIND_ICONS.timer,
  help: KIND_ICONS.help,
  duress: KIND_ICONS.duress,
  emergency_reminder: BellRing,
  all_clear: ShieldCheck,
  request: Megaphone,
  geofence: Pentagon,
  nearby_incident: Radar,
  incident_retracted: Undo2,
  report_review: ClipboardCheck,
};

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
  const title = formatAlertTitle(alert, t);
  const { emergencyId, ackAt, createdAt } = alert;
  const emergency = useRecord('emergency', emergencyId);
  const text = emergency ? formatEmergencyStatus(emergency, t) : formatAlertText(alert, t);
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
          icon={ALERT_ICONS[alert.kind]}
          iconColor={isUnread ? 'accent' : 'secondary'}
          title={title}
          subtitle={text || undefined}
        >
          <Text variant="small" color={isUnsent ? 'caution' : 'secondary'}>
            {compact([formatAge(createdAt, now), acknowledgement]).join(' · ')}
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
