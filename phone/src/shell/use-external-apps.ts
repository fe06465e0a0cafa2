import { formatCoordinates } from '@safety/core/formatting';
import type { Point } from '@safety/core/geography/position';
import { removeIsolates } from '@safety/core/text-direction';
import { isolateLeftToRight } from '../ui/bidi';
import { useTranslate } from '../ui/locale';
import { showToast } from '../ui/toast';
import { useDevice } from './hooks';
import { messages } from './messages';

interface ExternalAppActions {
  startCall: (phoneNumber: string) => void;
  composeSms: (phoneNumber: string, text: string) => void;
  openDirections: (destination: Point) => void;
}

/** If the app does not open, each action shows the number or coordinates instead. */
export function useExternalApps(): ExternalAppActions {
  const { externalApps, reportError } = useDevice();
  const t = useTranslate();

  async function reportFailure(opening: Promise<boolean>, detail: string): Promise<void> {
    const isOpened = await opening.catch(reportError);
    if (isOpened !== true)
      showToast(t(messages.cannotOpenApp, { detail: isolateLeftToRight(detail) }), 'danger');
  }

  return {
    startCall: (phoneNumber) => void reportFailure(externalApps.startCall(phoneNumber), phoneNumber),
    // A basic phone shows an isolate as a box, and a gateway may read it as part of a code.
    composeSms: (phoneNumber, text) =>
      void reportFailure(externalApps.composeSms(phoneNumber, removeIsolates(text)), phoneNumber),
    openDirections: ({ lat, lng }) =>
      void reportFailure(externalApps.openDirections({ lat, lng }), formatCoordinates({ lat, lng })),
  };
}
