import { getAlarmStatus } from '@safety/client/emergencies/alarm-status';
import { useIsOffline, usePendingWrites } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { getSosStatus } from '@safety/client/sos/sos-status';
import { formatCoordinates } from '@safety/core/formatting';
import { sosCommands } from '@safety/core/sos/commands';
import type { Sos } from '@safety/core/sos/records';
import { formatSosResolvedText, formatSosText } from '@safety/core/texts/prefilled-texts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { CoverWarning } from '../emergencies/cover';
import { FallbackContacts, useEmergencyNumber } from '../emergencies/fallback-contacts';
import { messages as emergencyMessages } from '../emergencies/messages';
import { OwnAlarmStatus } from '../emergencies/own-alarm-status';
import { useOwnPinSet, usePinPrompt } from '../emergencies/pins/use-pin-prompt';
import { NearestTown } from '../maps/nearest-town';
import { RefusedWrites } from '../outbox/refused-writes';
import { useOpenRoute } from '../shell/navigation';
import { useSend } from '../shell/requests';
import { usePrefillContext } from '../texts/use-prefill-context';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { requestConfirmation } from '../ui/confirmation';
import { useFormatter, useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Readout } from '../ui/readout';
import { Screen } from '../ui/screen';
import { Stack } from '../ui/stack';
import { KeepOpenBanner } from './keep-open-warning';
import { LocationWarning } from './location-warning';
import { messages } from './messages';
import { describeSos, describeSosWrite } from './wording';

export function SosStatusView({ sos }: { sos: Sos }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const status = getSosStatus(sos);
  if (status === 'open') return <OpenSos sos={sos} />;
  return (
    <Screen
      footer={
        <Button
          label={t(commonMessages.done)}
          variant="outline"
          onPress={() => openRoute({ tab: 'Safety' })}
        />
      }
    >
      <Banner {...describeSos(sos, t)} />
      {status === 'resolving' && <UnsentResolution sos={sos} />}
    </Screen>
  );
}

function UnsentResolution({ sos }: { sos: Sos }): ReactNode {
  return (
    <FallbackContacts smsText={formatSosResolvedText(sos, usePendingWrites(sos.id), usePrefillContext())} />
  );
}

function OpenSos({ sos }: { sos: Sos }): ReactNode {
  const t = useTranslate();
  const { formatAge, formatRecentTime } = useFormatter();
  const now = useServerTime();
  const isOffline = useIsOffline();
  const alarmStatus = getAlarmStatus(sos.progress);
  const began = t(emergencyMessages.began, {
    time: formatRecentTime(sos.createdAt, now),
    age: formatAge(sos.createdAt, now),
  });
  const hasEmergencyNumber = useEmergencyNumber() !== null;
  const prefillContext = usePrefillContext();
  const fallbackContacts = (alarmStatus !== 'acknowledged' || isOffline) && (
    <FallbackContacts smsText={formatSosText(sos, prefillContext)} />
  );
  // SMS and Call are in the footer, because below the status they would be out of view on a small phone.
  const footer = (
    <>
      {hasEmergencyNumber && fallbackContacts}
      <ResolveButton sosId={sos.id} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack gap="sm">
        <Banner {...describeSos(sos, t)} icon={Siren} message={began} />
        <RefusedWrites recordType="sos" recordId={sos.id} describeWrite={describeSosWrite} />
        <OwnAlarmStatus progress={sos.progress} />
        <KeepOpenBanner />
        {alarmStatus === 'notified' && <CoverWarning kind="sos" />}
      </Stack>
      {!hasEmergencyNumber && fallbackContacts}
      <OwnPosition sos={sos} />
    </Screen>
  );
}

function OwnPosition({ sos: { lat, lng, accuracyM, stale } }: { sos: Sos }): ReactNode {
  const t = useTranslate();
  const { formatDistance } = useFormatter();
  if (lat === null || lng === null) {
    return (
      <LocationWarning>
        <Banner
          tone="caution"
          icon={LocateFixed}
          title={t(messages.searching)}
          message={t(messages.searchingHint)}
        />
      </LocationWarning>
    );
  }
  return (
    <>
      <Readout
        size="small"
        tone={stale ? 'caution' : undefined}
        caption={t(stale ? emergencyMessages.stalePosition : emergencyMessages.position)}
        value={formatCoordinates({ lat, lng })}
        detail={accuracyM === null ? undefined : `± ${formatDistance(accuracyM)}`}
      />
      <NearestTown point={{ lat, lng }} isCentered />
      <LocationWarning />
    </>
  );
}

function ResolveButton({ sosId }: { sosId: string }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const hasPins = useOwnPinSet() !== undefined;
  const { requestPin, pinPrompt } = usePinPrompt();

  async function resolveSos(): Promise<void> {
    const isConfirmed =
      hasPins ||
      (await requestConfirmation({
        title: t(messages.resolveTitle),
        message: t(messages.resolveHint),
        confirmLabel: t(messages.resolve),
      }));
    const proof = isConfirmed && (await requestPin(sosId));
    if (proof)
      await send(sosCommands.updateSos, { params: { id: sosId }, body: { action: 'resolve', ...proof } });
  }

  return (
    <>
      <Button label={t(messages.resolve)} variant="outline" onPress={() => void resolveSos()} />
      {pinPrompt}
    </>
  );
}
