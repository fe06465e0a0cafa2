import { useRecord, useUser } from '@safety/client/react/record-hooks';
import { findOwnAnswer, type AnswerInput } from '@safety/core/musters/answers';
import { musterCommands } from '@safety/core/musters/commands';
import { answerLabels, requestKindLabels } from '@safety/core/musters/messages';
import { getResponseId, hasOpenHelpCall, type TeamRequest } from '@safety/core/musters/records';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { usePinPrompt } from '../../emergencies/pins/use-pin-prompt';
import { RefusedWrites } from '../../outbox/refused-writes';
import { useDevice } from '../../shell/hooks';
import { useSend } from '../../shell/requests';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { requestConfirmation } from '../../ui/confirmation';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { describeMusterWrite } from '../describe-write';
import { messages } from '../messages';
import { NoticeContent } from '../notices/notice-content';
import { MissingRequestScreen, RequestSummary } from '../request-summary';
import { useAcknowledgeRequest } from '../use-acknowledge-request';
import { AnswerStatus } from './answer-status';
import { AssemblyPointList } from './assembly-point-list';

export function ResponseScreen({ route, navigation }: ScreenProps<'RequestResponse'>): ReactNode {
  const t = useTranslate();
  const request = useRecord('request', route.params.requestId);
  const kind = request?.kind;
  useLayoutEffect(() => {
    if (kind) navigation.setOptions({ title: t(requestKindLabels[kind]) });
  }, [navigation, t, kind]);
  if (!request) return <MissingRequestScreen requestId={route.params.requestId} />;
  return request.kind === 'notice' ? (
    <NoticeContent notice={request} />
  ) : (
    <ResponseContent request={request} />
  );
}

function ResponseContent({ request }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const device = useDevice();
  const acknowledgeRequest = useAcknowledgeRequest(request.id);
  const { requestPin, pinPrompt } = usePinPrompt();
  const scrollRef = useRef<ScrollView>(null);
  const params = { id: request.id, userId: useUser().id };
  const responseId = getResponseId(params.id, params.userId);
  const response = useRecord('response', responseId);
  const isHelpCallOpen = response !== undefined && hasOpenHelpCall(response);
  const followsOwnAnswer = findOwnAnswer(response) !== undefined;

  async function enqueueAnswer(body: AnswerInput): Promise<boolean> {
    if (body.answer === 'help' || !isHelpCallOpen)
      return send(musterCommands.answerRequest, { params, body });
    const proof = await requestPin(request.id);
    return proof ? send(musterCommands.answerWithPin, { params, body: { ...body, ...proof } }) : false;
  }

  async function answerRequest(body: AnswerInput): Promise<void> {
    if (!(await enqueueAnswer(body))) return;
    device.vibrate('tick');
    scrollRef.current?.scrollTo({ y: 0 });
    await acknowledgeRequest();
  }

  /** Someone who needs help may only mean to say where they are. */
  async function checkInAtPoint(assemblyPointId: string): Promise<void> {
    const isSafe =
      !isHelpCallOpen ||
      (await requestConfirmation({
        title: t(messages.endHelpCallTitle),
        message: t(messages.endHelpCallHint),
        confirmLabel: t(messages.endHelpCall),
        cancelLabel: t(messages.keepHelpCall),
        tone: 'safe',
      }));
    if (isSafe) await answerRequest({ answer: 'ok', assemblyPointId });
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t(answerLabels.ok)}
        tone="safe"
        size="large"
        variant={followsOwnAnswer ? 'outline' : 'solid'}
        onPress={() => void answerRequest({ answer: 'ok', assemblyPointId: response?.assemblyPointId })}
      />
      <Button
        label={t(answerLabels.help)}
        tone="danger"
        size="large"
        variant="outline"
        isDisabled={isHelpCallOpen}
        onPress={() => void answerRequest({ answer: 'help', followsOwnAnswer })}
      />
    </ButtonRow>
  );
  return (
    <Screen scrollRef={scrollRef} footer={footer}>
      <RefusedWrites recordType="response" recordId={responseId} describeWrite={describeMusterWrite} />
      {response && <AnswerStatus request={request} response={response} />}
      <RequestSummary request={request} />
      {request.closedAt && <Text color="secondary">{t(messages.closedHint)}</Text>}
      {request.assemblyPoints.length > 0 && (
        <AssemblyPointList
          request={request}
          currentPointId={response?.assemblyPointId}
          onCheckIn={(assemblyPointId) => void checkInAtPoint(assemblyPointId)}
        />
      )}
      {request.drill && (
        <Text variant="small" color="secondary">
          {t(messages.drillHelpHint)}
        </Text>
      )}
      {pinPrompt}
    </Screen>
  );
}
