import { selectOpenRequests, type OwnRequest } from '@safety/client/musters/selectors';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { usePendingWrites, useSession } from '@safety/client/react/session-hooks';
import { markDrill } from '@safety/core/emergencies/wording';
import { needsOwnAnswer } from '@safety/core/musters/answers';
import { answerLabels } from '@safety/core/musters/messages';
import {
  getResponseId,
  hasOpenHelpCall,
  type TeamRequest,
  type TeamResponse,
} from '@safety/core/musters/records';
import { compact } from 'es-toolkit';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { formatAlarmStatus } from '../emergencies/own-alarm-status';
import { UnsentAnnunciator } from '../outbox/unsent-annunciator';
import { useOpenRoute } from '../shell/navigation';
import { Notice } from '../shell/notices';
import { Annunciator } from '../ui/annunciator';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { messages } from './messages';
import { RequestDetails } from './request-summary';

/** Looked up by id, so that a flood of other people's answers causes no render. */
function useOwnResponses(requests: readonly TeamRequest[]): TeamResponse[] {
  const { view } = useSession();
  const userId = useUser().id;
  const responseIds = useMemo(() => requests.map(({ id }) => getResponseId(id, userId)), [requests, userId]);
  const selectResponses = useShallow((ids: string[]) => compact(ids.map((id) => view.get('response', id))));
  return useSyncExternalStore(view.subscribe, () => selectResponses(responseIds));
}

function useOpenRequests(): OwnRequest[] {
  const { id } = useUser();
  const requests = useRecords('request');
  const responses = useOwnResponses(requests);
  const alerts = useRecords('alert');
  return useMemo(
    () => selectOpenRequests(id, requests, responses, alerts),
    [id, requests, responses, alerts],
  );
}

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

function OwnRequestRow({ request, response }: OwnRequest): ReactNode {
  const openRoute = useOpenRoute();
  return (
    <Row
      title={request.message}
      onPress={() => openRoute({ screen: 'RequestResponse', params: { requestId: request.id } })}
    >
      <RequestDetails request={request}>
        <AnswerAnnunciator response={response} />
      </RequestDetails>
    </Row>
  );
}

function AnswerAnnunciator({ response }: Pick<OwnRequest, 'response'>): ReactNode {
  const t = useTranslate();
  const isUnsent = usePendingWrites(response?.id).length > 0;
  if (!response || needsOwnAnswer(response))
    return <Annunciator label={t(messages.answerNow)} tone="caution" isSolid />;
  if (isUnsent) return <UnsentAnnunciator />;
  return (
    <Annunciator
      label={t(answerLabels[response.answer])}
      tone={response.answer === 'ok' ? 'safe' : 'danger'}
    />
  );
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
