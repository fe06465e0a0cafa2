import { useLocalValue, useSession } from '@safety/client/react/session-hooks';
import type { PushKind } from '@safety/core/alert-kinds';
import { phoneCheckEndpoints, type PhoneTestResult } from '@safety/core/phone-checks/endpoints';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../shell/hooks';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { showToast } from '../ui/toast';
import { TEST_RESULT } from './local-values';
import { messages } from './messages';

/** Stops the ring, records a pass (or a failure if `heardTestId` is null) and returns to Settings. */
export function useFinishTest(): UseMutationResult<PhoneTestResult, Error, { heardTestId: string | null }> {
  const t = useTranslate();
  const { api } = useSession();
  const { notifications, reportError } = useDevice();
  const openRoute = useOpenRoute();
  const [, setTestResult] = useLocalValue(TEST_RESULT);
  return useMutation({
    networkMode: 'always',
    onMutate: () => notifications.cancel('phone_test' satisfies PushKind).catch(reportError),
    mutationFn: ({ heardTestId }) =>
      heardTestId === null
        ? api.callEndpoint(phoneCheckEndpoints.failTest)
        : api.callEndpoint(phoneCheckEndpoints.passTest, { params: { id: heardTestId } }),
    onSuccess(result) {
      setTestResult(result);
      if (!result.hasFailedTest) showToast(t(messages.passed), 'safe');
      openRoute({ tab: 'Settings' });
    },
  });
}
