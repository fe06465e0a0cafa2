import type { OwnRequest } from '@safety/client/musters/selectors';
import { usePendingWrites } from '@safety/client/react/session-hooks';
import { markDrill } from '@safety/core/emergencies/wording';
import { needsOwnAnswer } from '@safety/core/musters/answers';
import { answerLabels } from '@safety/core/musters/messages';
import { hasOpenHelpCall } from '@safety/core/musters/records';
import { getLocalMessage } from '@safety/core/musters/requests';
import { noticeMessages } from '@safety/core/musters/send-messages';
import type { ReactNode } from 'react';
import { formatAlarmStatus } from '../emergencies/own-alarm-status';
import { UnsentAnnunciator } from '../outbox/unsent-annunciator';
import { useOpenRoute } from '../shell/navigation';
import { Notice } from '../shell/notices';
import { Annunciator } from '../ui/annunciator';
import { useLanguage, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { messages } from './messages';
import { MAX_MESSAGE_LINES, RequestDetails } from './request-summary';
import { useOpenRequests } from './use-own-requests';

const ANSWER_TONES = { ok: 'safe', help: 'danger', read: 'neutral' } as const;

export function OpenRequests(): ReactNode {
  const t = useTranslate();
  const ownRequests = useOpenRequests();
  return (
    <Section title={t(messages.openRequests)}>
      {ownRequests.length === 0 ? (
        <Text color="secondary">{t(messages.noOpenRequests)}</Text>
      ) : (
        <RowGroup>
          {ownRequests.map((ownRequest) => (
            <OwnRequestRow key={ownRequest.request.id} {...ownRequest} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function OwnRequestRow({ request, response }: OwnRequest): ReactNode {
  const openRoute = useOpenRoute();
  return (
    <Row
      title={getLocalMessage(request, useLanguage())}
      maxTitleLines={MAX_MESSAGE_LINES}
      onPress={() => openRoute({ screen: 'RequestResponse', params: { requestId: request.id } })}
    >
      <RequestDetails request={request}>
        <AnswerAnnunciator request={request} response={response} />
      </RequestDetails>
    </Row>
  );
}

export function AnswerAnnunciator({ request, response }: OwnRequest): ReactNode {
  const t = useTranslate();
  const isUnsent = usePendingWrites(response?.id).length > 0;
  const prompt = request.kind === 'notice' ? noticeMessages.unread : messages.answerNow;
  if (!response || needsOwnAnswer(response)) return <Annunciator label={t(prompt)} tone="caution" isSolid />;
  if (isUnsent) return <UnsentAnnunciator />;
  return <Annunciator label={t(answerLabels[response.answer])} tone={ANSWER_TONES[response.answer]} />;
}

/** Shows the user's open call for help, or else their newest unanswered request. */
export function OwnRequestNotice(): ReactNode {
  const t = useTranslate();
  const ownRequests = useOpenRequests();
  const helpCall = ownRequests.find(({ response }) => response && hasOpenHelpCall(response));
  const shown = helpCall ?? ownRequests.find(({ response }) => needsOwnAnswer(response));
  if (!shown) return null;
  const { request } = shown;
  const title = helpCall ? t(messages.helpRequested) : t(messages.waitingForAnswer, { kind: request.kind });
  return (
    <Notice
      tone={helpCall ? 'alarm' : 'caution'}
      title={markDrill(title, request.drill, t)}
      message={helpCall?.response && formatAlarmStatus(helpCall.response.progress, t)}
      route={{ screen: 'RequestResponse', params: { requestId: request.id } }}
    />
  );
}
