import type { Fix } from '@safety/core/geography/position';
import { SECOND_MS } from '@safety/core/time';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useDevice } from '../shell/hooks';
import { useRequestPermission } from '../shell/permissions';
import { IconButton } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { showToast } from '../ui/toast';
import { messages } from './messages';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

export function MyPositionButton({ onFix }: { onFix: (fix: Fix) => void }): ReactNode {
  const t = useTranslate();
  const device = useDevice();
  const requestPermission = useRequestPermission();
  const [isLocating, setIsLocating] = useState(false);

  const finishLocating = useEffectEvent((fix: Fix | null) => {
    setIsLocating(false);
    if (fix) onFix(fix);
    else showToast(t(messages.noPosition), 'caution');
  });

  useEffect(() => {
    if (!isLocating) return;
    const cancelTimeout = device.clock.setTimeout(() => finishLocating(null), FIX_TIMEOUT_MS);
    const stopWatching = device.location.watchFixes((fix) => finishLocating(fix));
    return () => {
      cancelTimeout();
      stopWatching();
    };
  }, [device, isLocating]);

  return (
    <IconButton
      variant="outline"
      icon={isLocating ? Locate : LocateFixed}
      label={t(messages.myPosition)}
      isDisabled={isLocating}
      onPress={() => void requestPermission('location', t(messages.locationReason)).then(setIsLocating)}
    />
  );
}
