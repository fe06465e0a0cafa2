import { EMERGENCY_CONCERNS, type MemberStatus } from '@safety/core/team/member-status';
import { concernLabels, memberMessages } from '@safety/core/team/messages';
import { listMemberDetails, type MemberDetail } from '@safety/core/team/wording';
import Battery from 'lucide-react-native/icons/battery-medium';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenRoute } from '../shell/navigation';
import { Annunciator } from '../ui/annunciator';
import { IconButton } from '../ui/button';
import { Icon, type IconComponent } from '../ui/icon';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row } from '../ui/row';
import { Inline, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { CallButton, OpenEmergencyButton } from '../people/person-actions';
import { messages } from './messages';

const DETAIL_ICONS: Record<MemberDetail['kind'], IconComponent> = {
  welfare: TriangleAlert,
  silence: WifiOff,
  timer: Timer,
  journey: Route,
  checkIn: CircleCheck,
  geofence: Pentagon,
  position: MapPin,
  battery: Battery,
};

interface MemberRowProps {
  status: MemberStatus;
  now: number;
  isPresenceLoaded: boolean;
}

// Memoized, because the Team tab renders on each tick of its clock even while a board covers it.
export const MemberRow = memo(function MemberRow({
  status,
  now,
  isPresenceLoaded,
}: MemberRowProps): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const { user, concerns, openEmergency } = status;
  const buttons = (
    <Stack gap="sm">
      <CallButton userId={user.id} />
      <IconButton
        icon={MapPin}
        color="accent"
        variant="outline"
        label={t(messages.showPosition, { name: user.displayName })}
        onPress={() => openRoute({ screen: 'Member', params: { userId: user.id } })}
      />
    </Stack>
  );
  return (
    <View role="group" aria-label={user.displayName}>
      <Row title={user.displayName} trailing={buttons}>
        <Stack gap="sm" style={styles.details}>
          {(concerns.length > 0 || user.offDuty) && (
            <Inline gap="xs">
              {concerns.map((concern) => {
                const isEmergency = EMERGENCY_CONCERNS.includes(concern);
                return (
                  <Annunciator
                    key={concern}
                    label={t(concernLabels[concern])}
                    tone={isEmergency ? 'danger' : 'caution'}
                    isSolid={isEmergency}
                  />
                );
              })}
              {user.offDuty && <Annunciator label={t(memberMessages.offDuty)} tone="neutral" icon={Moon} />}
            </Inline>
          )}
          <MemberDetails status={status} now={now} isPresenceLoaded={isPresenceLoaded} />
          <OpenEmergencyButton emergencyId={openEmergency?.id} />
        </Stack>
      </Row>
    </View>
  );
});

function MemberDetails({ status, ...context }: MemberRowProps): ReactNode {
  const details = listMemberDetails(status, context, useTranslate(), useFormatter());
  return (
    <Inline gap="xs">
      {details.map(({ kind, text }) => (
        <Detail key={kind} icon={DETAIL_ICONS[kind]} text={text} />
      ))}
    </Inline>
  );
}

function Detail({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  return (
    <View style={styles.detail}>
      <Icon icon={icon} size={14} color="secondary" />
      <Text variant="small" color="secondary" numberOfLines={2} style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: SPACING.xs },
  detail: {
    maxWidth: '100%',
    paddingEnd: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  detailText: { flexShrink: 1 },
});
