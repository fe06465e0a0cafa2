import { useLocalValue, useSessionState } from '@safety/client/react/session-hooks';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { messages } from './messages';
import { TEST_RESULT } from './local-values';

export function PhoneTestSection(): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const openRoute = useOpenRoute();
  const [{ testPassedAt, hasFailedTest }] = useLocalValue(TEST_RESULT);
  if (!useSessionState((state) => state.hasPushSender)) return null;

  function describeResult(): string {
    if (hasFailedTest) return t(messages.failed);
    return testPassedAt
      ? t(messages.lastPassed, { time: formatDateTime(testPassedAt) })
      : t(messages.neverTested);
  }

  return (
    <RowGroup>
      <Row
        icon={BellRing}
        iconColor="accent"
        title={t(messages.title)}
        subtitle={describeResult()}
        onPress={() => openRoute({ screen: 'PhoneTest' })}
      />
    </RowGroup>
  );
}
