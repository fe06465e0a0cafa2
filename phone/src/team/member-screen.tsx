import { useDuressWarning } from '@safety/client/emergencies/hooks';
import { useRecord, useThrottledRecords, useUser } from '@safety/client/react/record-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { memberMessages } from '@safety/core/team/messages';
import { orderBy } from 'es-toolkit';
import Pentagon from 'lucide-react-native/icons/pentagon';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DuressBanner } from '../emergencies/duress-banner';
import { LostPhoneControls } from '../lost-phones/lost-phone-controls';
import { CallButton } from '../people/person-actions';
import { useOpenRoute } from '../shell/navigation';
import type { ScreenProps } from '../shell/routes';
import { SyncedEmptyState } from '../shell/synced-empty-state';
import { Button } from '../ui/button';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Inline } from '../ui/stack';
import { Text } from '../ui/text';
import { MemberPosition } from './member-position';
import { messages } from './messages';

const MAX_LISTED_EVENTS = 10;

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactNode {
  const t = useTranslate();
  const now = useServerTime();
  const openRoute = useOpenRoute();
  const ownId = useUser().id;
  const user = useRecord('user', route.params.userId);
  const duress = useDuressWarning(route.params.userId);
  if (!user) {
    return (
      <Screen>
        <SyncedEmptyState icon={UserRound} title={t(messages.notYourMember)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Inline>
        <Text role="heading" variant="title" style={styles.name}>
          {user.displayName}
        </Text>
        <CallButton userId={user.id} />
      </Inline>
      {duress && <DuressBanner />}
      <MemberPosition user={user} now={now} />
      <GeofenceEvents userId={user.id} now={now} />
      <LostPhoneControls userId={user.id} name={user.displayName} isLost={user.phoneLostAt !== null} />
      {user.id !== ownId && (
        <Button
          label={t(handlingMessages.openForSomeone)}
          variant="outline"
          tone="danger"
          onPress={() =>
            openRoute({
              screen: 'OpenEmergency',
              params: { subject: { userId: user.id, name: user.displayName } },
            })
          }
        />
      )}
    </Screen>
  );
}

function GeofenceEvents({ userId, now }: { userId: string; now: number }): ReactNode {
  const t = useTranslate();
  const { formatAge, formatDateTime } = useFormatter();
  const events = useThrottledRecords('geofenceEvent').filter((event) => event.userId === userId);
  if (events.length === 0) return null;
  const latestEvents = orderBy(events, ['at'], ['desc']).slice(0, MAX_LISTED_EVENTS);
  return (
    <Section title={t(messages.geofenceEvents)}>
      <RowGroup>
        {latestEvents.map(({ id, kind, geofenceName: name, at }) => (
          <Row
            key={id}
            icon={Pentagon}
            title={t(memberMessages.geofenceEvent, { kind, name, age: formatAge(at, now) })}
            subtitle={formatDateTime(at)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
