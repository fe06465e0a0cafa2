import { useCallback } from 'react';
import { useDevice } from '../app/hooks';
import { messages } from '../app/messages';
import { useTranslate } from '../ui/locale';
import { showToast } from '../ui/toast';

/** Returns a handler for a failed write to the phone's own storage. */
export function useReportSaveFailure(): (error: unknown) => void {
  const t = useTranslate();
  const { reportError } = useDevice();
  return useCallback(
    (error) => {
      reportError(error);
      showToast(t(messages.saveFailed), 'danger');
    },
    [reportError, t],
  );
}
