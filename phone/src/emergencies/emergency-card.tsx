import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import type { Emergency } from '@safety/core/emergencies/records';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { joinParts } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useOpenRoute } from '../shell/navigation';
import { Icon } from '../ui/icon';
import { useFormatter, useLanguage, useTranslate } from '../ui/locale';
import { Panel } from '../ui/panel';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { PRESSED_STYLE, SPACING } from '../ui/theme';
import { AcknowledgeButton } from './acknowledge-button';
import { KindAnnunciator } from './kind-annunciator';
import { UnsentUpdates } from './unsent-updates';

export function EmergencyCard({ emergency, now }: { emergency: Emergency; now: number }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const { formatAge } = useFormatter();
  const openRoute = useOpenRoute();
  const { id, task, locality, openedAt, acknowledgement } = emergency;
  return (
    <Panel tone="danger">
      <Pressable
        role="button"
        onPress={() => openRoute({ screen: 'Emergency', params: { emergencyId: id } })}
        style={({ pressed }) => [styles.summary, pressed && PRESSED_STYLE]}
      >
        <Stack gap="xs" style={styles.texts}>
          <KindAnnunciator emergency={emergency} />
          <Text variant="heading">{formatEmergencyTitle(emergency, t)}</Text>
          {task !== null && <Text numberOfLines={2}>{task}</Text>}
          <Text variant="small" color="secondary">
            {joinParts([formatAge(openedAt, now), locality && formatLocality(locality, language)])}
          </Text>
          <Text variant="smallStrong" color={acknowledgement ? 'primary' : 'danger'}>
            {formatEmergencyStatus(emergency, t)}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} size={18} color="secondary" isDirectional />
      </Pressable>
      <UnsentUpdates emergencyId={id} />
      <AcknowledgeButton emergency={emergency} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
