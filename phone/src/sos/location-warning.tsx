import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { canLocate } from '../shell/device-status';
import { PERMISSION_REQUEST_TITLES, useDeviceStatus, useRequestPermission } from '../shell/permissions';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

/** Renders `children` instead if the phone can locate itself. */
export function LocationWarning({
  hasAction = true,
  children,
}: PropsWithChildren<{ hasAction?: boolean }>): ReactNode {
  const t = useTranslate();
  const status = useDeviceStatus();
  const requestPermission = useRequestPermission();
  const isGranted = status?.permissions.location === 'granted';
  if (!status) return children;
  if (canLocate(status)) {
    const isForegroundOnly = hasAction && status.permissions.backgroundLocation !== 'granted';
    return (
      <>
        {children}
        {isForegroundOnly && (
          <Banner
            tone="caution"
            icon={MapPinOff}
            title={t(messages.backgroundLocationOff)}
            message={t(messages.backgroundLocationOffHint)}
            onPress={() => void requestPermission('backgroundLocation', t(messages.locationReason))}
          />
        )}
      </>
    );
  }
  return (
    <Banner
      tone="caution"
      icon={MapPinOff}
      title={t(messages.locationOff)}
      message={t(isGranted ? messages.locationDisabledHint : messages.locationDeniedHint)}
    >
      {hasAction && !isGranted && (
        <Button
          label={t(PERMISSION_REQUEST_TITLES.location)}
          variant="outline"
          onPress={() => void requestPermission('location', t(messages.locationReason))}
        />
      )}
    </Banner>
  );
}
