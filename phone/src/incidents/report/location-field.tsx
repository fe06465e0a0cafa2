import type { ReportValues } from '@safety/client/incidents/report-values';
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

type LocationValues = Pick<ReportValues, 'point' | 'coordinatesText'>;

interface LocationFieldProps {
  /** If both are null at first, the field follows the phone's position until the user sets one. */
  values: LocationValues;
  error?: string;
  /** Unreadable coordinates give a null `point`, so that an earlier position is never sent in their place. */
  onChange: (values: LocationValues) => void;
}

export function LocationField({ values, error, onChange }: LocationFieldProps): ReactNode {
  const t = useTranslate();
  const [followsGps, setFollowsGps] = useState(values.point === null && values.coordinatesText === null);
  const [fix, setFix] = useState<Fix | null>(null);

  useBestFix(followsGps, (nextFix) => {
    setFix(nextFix);
    onChange({ point: { lat: nextFix.lat, lng: nextFix.lng }, coordinatesText: null });
  });

  function setManually(point: Point | null, coordinatesText: string | null): void {
    setFollowsGps(false);
    onChange({ point, coordinatesText });
  }

  return (
    <Stack>
      <Field label={t(messages.location)}>
        {followsGps && <GpsStatus fix={fix} />}
        <LocationPicker value={values.point} onChange={(point) => setManually(point, null)} />
      </Field>
      <CoordinatesField
        point={values.point}
        typedText={values.coordinatesText}
        error={error}
        onChange={setManually}
      />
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
