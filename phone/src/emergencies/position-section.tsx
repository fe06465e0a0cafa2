import type { Emergency } from '@safety/core/emergencies/records';
import { isPositionLive } from '@safety/core/emergencies/status';
import { formatBatteryLevel } from '@safety/core/emergencies/wording';
import { formatCoordinates } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import { compact } from 'es-toolkit';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactNode } from 'react';
import { PartBoundary } from '../shell/error-boundaries';
import { MiniMap } from '../maps/mini-map';
import { useFormatter, useLanguage, useTranslate } from '../ui/locale';
import { Readout } from '../ui/readout';
import { Row, RowGroup } from '../ui/row';
import { Stack } from '../ui/stack';
import { messages } from './messages';

export function PositionSection({ emergency, now }: { emergency: Emergency; now: number }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const { formatAge, formatDistance } = useFormatter();
  const { position, locality, trail, batteryLevel, batteryAt } = emergency;
  const fullTrail = useMemo(() => compact([...trail, position]), [trail, position]);
  const batteryRow = (
    <Row
      title={t(messages.battery)}
      subtitle={batteryAt ? formatAge(batteryAt, now) : undefined}
      value={formatBatteryLevel(batteryLevel, t)}
    />
  );
  if (!position) {
    return (
      <RowGroup>
        <Row
          icon={MapPinOff}
          iconColor="caution"
          title={t(messages.noPosition)}
          subtitle={emergency.kind === 'duress' ? undefined : t(messages.noPositionHint)}
        />
        {batteryRow}
      </RowGroup>
    );
  }
  const isLive = isPositionLive(position, now);
  return (
    <Stack gap="sm">
      <Readout
        size="small"
        tone={isLive ? undefined : 'caution'}
        caption={t(isLive ? messages.position : messages.stalePosition)}
        value={formatCoordinates(position)}
        detail={locality ? formatLocality(locality, language) : undefined}
      />
      <PartBoundary>
        <MiniMap isEmergency point={position} accuracyM={position.accuracyM} trail={fullTrail} />
      </PartBoundary>
      <RowGroup>
        <Row title={t(messages.positionAge)} value={formatAge(position.at, now)} />
        <Row
          title={t(messages.accuracy)}
          value={
            position.accuracyM === null ? t(messages.unknown) : `± ${formatDistance(position.accuracyM)}`
          }
        />
        {batteryRow}
      </RowGroup>
    </Stack>
  );
}
