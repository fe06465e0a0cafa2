import { useRecord, useUser } from '@safety/client/react/record-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { musterCommands } from '@safety/core/musters/commands';
import { getResponseId, type TeamRequest } from '@safety/core/musters/records';
import { isInForce } from '@safety/core/musters/requests';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { RefusedWrites } from '../../outbox/refused-writes';
import { useSend } from '../../shell/requests';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { describeMusterWrite } from '../describe-write';
import { messages } from '../messages';
import { AnswerAnnunciator } from '../open-requests';
import { RequestSummary } from '../request-summary';
import { useAcknowledgeRequest } from '../use-acknowledge-request';

/** A notice as its recipient reads it. */
export function NoticeContent({ notice }: { notice: TeamRequest }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const acknowledgeRequest = useAcknowledgeRequest(notice.id);
  const params = { id: notice.id, userId: useUser().id };
  const responseId = getResponseId(params.id, params.userId);
  const response = useRecord('response', responseId);
  const hasEnded = !isInForce(notice, useServerTime());

  async function markRead(): Promise<void> {
    if (await send(musterCommands.answerRequest, { params, body: { answer: 'read' } }))
      await acknowledgeRequest();
  }

  return (
    <Screen
      footer={
        !response &&
        !hasEnded && (
          <Button label={t(messages.markRead)} icon={Check} size="large" onPress={() => void markRead()} />
        )
      }
    >
      <RefusedWrites recordType="response" recordId={responseId} describeWrite={describeMusterWrite} />
      {hasEnded && <Banner tone="neutral" title={t(messages.noticeEnded)} />}
      <RequestSummary request={notice} variant="heading">
        {response && <AnswerAnnunciator request={notice} response={response} />}
      </RequestSummary>
    </Screen>
  );
}
