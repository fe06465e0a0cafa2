import { useSession } from '@safety/client/react/session-hooks';
import { useSelector } from '@xstate/react';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../shell/routes';
import { useAnnouncement } from '../ui/announcements';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';
import { faceStyles, GuardFrame } from './guard-frame';
import { LocationWarning } from './location-warning';
import { messages } from './messages';
import { getSosTrigger } from './service';
import { SosStatusView } from './sos-status-view';
import { useLatestSos } from './use-latest-sos';

export function SosScreen({ navigation }: ScreenProps<'Sos'>): ReactNode {
  const t = useTranslate();
  const trigger = getSosTrigger(useSession());
  const sos = useLatestSos();
  const remainingSeconds = useSelector(trigger.countdown, (snapshot) =>
    snapshot.matches('counting') ? snapshot.context.remainingSeconds : null,
  );
  useEffect(() => navigation.addListener('blur', trigger.sendNow), [navigation, trigger]);
  useEffect(() => navigation.addListener('beforeRemove', trigger.sendNow), [navigation, trigger]);

  function cancelCountdown(): void {
    if (!trigger.cancel()) return;
    showToast(t(messages.cancelled), 'neutral');
    navigation.goBack();
  }

  if (remainingSeconds !== null)
    return (
      <Countdown remainingSeconds={remainingSeconds} onSendNow={trigger.sendNow} onCancel={cancelCountdown} />
    );
  return sos && <SosStatusView sos={sos} />;
}

interface CountdownProps {
  remainingSeconds: number;
  onSendNow: () => void;
  onCancel: () => void;
}

/** Cancel is at the bottom edge, where a repeated tap on the SOS button cannot land. */
function Countdown({ remainingSeconds, onSendNow, onCancel }: CountdownProps): ReactNode {
  const t = useTranslate();
  useAnnouncement(`${t(messages.sendingIn)} ${remainingSeconds}`);
  const footer = (
    <>
      <Button label={t(messages.sendNow)} variant="outline" tone="danger" onPress={onSendNow} />
      <Button label={t(commonMessages.cancel)} size="large" tone="neutral" onPress={onCancel} />
    </>
  );
  return (
    <Screen footer={footer}>
      <GuardFrame style={styles.frame}>
        <View accessible role="timer" style={faceStyles.face}>
          <Text variant="title" isCentered style={faceStyles.text}>
            {t(messages.sendingIn)}
          </Text>
          <Text variant="readout" style={[faceStyles.text, styles.seconds]}>
            {remainingSeconds}
          </Text>
          <Text isCentered style={faceStyles.text}>
            {t(messages.leavingSends)}
          </Text>
        </View>
      </GuardFrame>
      <LocationWarning hasAction={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1 }, seconds: { fontSize: 112, lineHeight: 128 } });
