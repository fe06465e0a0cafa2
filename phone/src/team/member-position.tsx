import { usePresence } from '@safety/client/presence/hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import type { User } from '@safety/core/accounts/records';
import { formatCoordinates } from '@safety/core/formatting';
import { SILENT_PHONE_MS } from '@safety/core/team/member-status';
import { memberMessages } from '@safety/core/team/messages';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { MiniMap } from '../maps/mini-map';
import { NearestTown } from '../maps/nearest-town';
import { PartBoundary } from '../shell/error-boundaries';
import { useExternalApps } from '../shell/use-external-apps';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useFormatter, useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Readout } from '../ui/readout';
import { Stack } from '../ui/stack';
import { LoadingState } from '../ui/states';
import { messages } from './messages';

export function MemberPosition({ user, now }: { user: User; now: number }): ReactNode {
  const t = useTranslate();
  const { formatAge, formatDistance } = useFormatter();
  const { openDirections } = useExternalApps();
  const isOffline = useIsOffline();
  const { byUserId, lastFetchTime, hasFetchFailed } = usePresence();
  const position = byUserId[user.id]?.lastLocation;

  if (user.offDuty && !position)
    return (
      <Banner
        tone="neutral"
        icon={Moon}
        title={t(memberMessages.offDuty)}
        message={t(messages.offDutyHint)}
      />
    );
  if (lastFetchTime === null)
    return isOffline || hasFetchFailed ? (
      <Banner tone="caution" title={t(messages.positionUnavailable)} />
    ) : (
      <LoadingState />
    );
  if (!position) return <Banner tone="caution" icon={MapPinOff} title={t(memberMessages.noPosition)} />;

  const { at, accuracyM } = position;
  return (
    <Stack gap="sm">
      <Readout
        size="small"
        tone={now - Date.parse(at) >= SILENT_PHONE_MS ? 'caution' : undefined}
        caption={t(memberMessages.position, { age: formatAge(at, now) })}
        value={formatCoordinates(position)}
        detail={accuracyM === null ? undefined : `± ${formatDistance(accuracyM)}`}
      />
      <PartBoundary>
        <MiniMap point={position} accuracyM={accuracyM} height={240} />
      </PartBoundary>
      <NearestTown point={position} isCentered />
      <Button
        variant="outline"
        icon={Navigation}
        label={t(commonMessages.directions)}
        onPress={() => openDirections(position)}
      />
    </Stack>
  );
}
