import type { Fix, Point } from '@safety/core/geography/position';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState, type ReactNode } from 'react';
import { CoordinatesField } from '../../maps/coordinates-field';
import { LocationPicker } from '../../maps/location-picker';
import { canLocate } from '../../shell/device-status';
import { useDeviceStatus, useRequestPermission } from '../../shell/permissions';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { useFormatter, useTranslate } from '../../ui/locale';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { messages } from '../messages';
import { reportMessages } from './messages';
import { useBestFix } from './use-best-fix';

interface LocationFieldProps {
  /** If null at first, the field follows the phone's position until the user sets one. */
  value: Point | null;
  error?: string;
  /** Unreadable coordinates give null, so that an earlier position is never sent in their place. */
  onChange: (point: Point | null) => void;
}

export function LocationField({ value, error, onChange }: LocationFieldProps): ReactNode {
  const t = useTranslate();
  const [followsGps, setFollowsGps] = useState(value === null);
  const [fix, setFix] = useState<Fix | null>(null);
  const [typedText, setTypedText] = useState<string | null>(null);

  useBestFix(followsGps, (nextFix) => {
    setFix(nextFix);
    onChange({ lat: nextFix.lat, lng: nextFix.lng });
  });

  function setManually(point: Point | null, text: string | null): void {
    setFollowsGps(false);
    setTypedText(text);
    onChange(point);
  }

  return (
    <Stack>
      <Field label={t(messages.location)}>
        {followsGps && <GpsStatus fix={fix} />}
        <LocationPicker value={value} onChange={(point) => setManually(point, null)} />
      </Field>
      <CoordinatesField point={value} typedText={typedText} error={error} onChange={setManually} />
    </Stack>
  );
}

function GpsStatus({ fix }: { fix: Fix | null }): ReactNode {
  const t = useTranslate();
  const { formatDistance } = useFormatter();
  const status = useDeviceStatus();
  const requestPermission = useRequestPermission();
  const isAllowed = status?.permissions.location === 'granted';

  if (status && !fix && !canLocate(status)) {
    const title = t(isAllowed ? reportMessages.locationOff : reportMessages.locationNotAllowed);
    return (
      <Banner tone="caution" icon={LocateOff} title={title} message={t(reportMessages.setLocationByHand)}>
        {!isAllowed && (
          <Button
            variant="outline"
            label={t(reportMessages.useMyLocation)}
            onPress={() => void requestPermission('location', t(reportMessages.locationReason))}
          />
        )}
      </Banner>
    );
  }
  if (fix?.accuracyM === null) return null;
  return (
    <Text variant="small" color="secondary">
      {fix
        ? t(reportMessages.gpsAccuracy, { distance: formatDistance(fix.accuracyM) })
        : t(reportMessages.findingPosition)}
    </Text>
  );
}
