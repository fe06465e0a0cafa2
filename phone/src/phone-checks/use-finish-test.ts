import { useLocalValue, useSession } from '@safety/client/react/session-hooks';
import { phoneCheckEndpoints, type PhoneTestResult } from '@safety/core/phone-checks/endpoints';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { showToast } from '../ui/toast';
import { TEST_RESULT } from './local-values';
import { messages } from './messages';

/** Records a pass, or a failure if `heardTestId` is null, and returns to Settings. */
export function useFinishTest(): UseMutationResult<PhoneTestResult, Error, { heardTestId: string | null }> {
  const t = useTranslate();
  const { api } = useSession();
  const openRoute = useOpenRoute();
  const [, setTestResult] = useLocalValue(TEST_RESULT);
  return useMutation({
    networkMode: 'always',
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
