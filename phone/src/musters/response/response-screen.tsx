import type { AnswerInput } from '@safety/core/musters/answers';
import { answerLabels, requestKindLabels } from '@safety/core/musters/messages';
import { getResponseId, hasOpenHelpCall, type TeamRequest } from '@safety/core/musters/records';
import { alertCommands } from '@safety/core/alerts/commands';
import { musterCommands } from '@safety/core/musters/commands';
import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useDevice, useRecord, useSession, useUser } from '../../app/hooks';
import { useSend } from '../../app/requests';
import type { ScreenProps } from '../../app/routes';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { messages } from '../messages';
import { RefusalBanner } from '../refusal-banner';
import { MissingRequestScreen, RequestSummary } from '../request-summary';
import { AnswerStatus } from './answer-status';
import { AssemblyPointList } from './assembly-point-list';

export function ResponseScreen({ route, navigation }: ScreenProps<'RequestResponse'>): ReactNode {
  const t = useTranslate();
  const request = useRecord('request', route.params.requestId);
  const kind = request?.kind;
  useLayoutEffect(() => {
    if (kind) navigation.setOptions({ title: t(requestKindLabels[kind]) });
  }, [navigation, t, kind]);
  return request ? <ResponseContent request={request} /> : <MissingRequestScreen />;
}

function ResponseContent({ request }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const device = useDevice();
  const { view } = useSession();
  const scrollRef = useRef<ScrollView>(null);
  const params = { id: request.id, userId: useUser().id };
  const response = useRecord('response', getResponseId(params.id, params.userId));
  const isHelpCallOpen = response !== undefined && hasOpenHelpCall(response);

  async function answerRequest(body: AnswerInput): Promise<void> {
    if (!(await send(musterCommands.answerRequest, { params, body }))) return;
    device.vibrate('tick');
    scrollRef.current?.scrollTo({ y: 0 });
    const alert = view.list('alert').find(({ kind, refId }) => kind === 'request' && refId === request.id);
    if (alert && !alert.ackAt)
      await send(alertCommands.acknowledgeAlert, {
        params: { id: alert.id },
        body: { action: 'acknowledge' },
      });
  }

  const footer = (
    <Inline>
      <Button
        label={t(answerLabels.ok)}
        icon={Check}
        tone="safe"
        size="large"
        variant={response ? 'outline' : 'solid'}
        style={styles.answer}
        onPress={() => void answerRequest({ answer: 'ok', assemblyPointId: response?.assemblyPointId })}
      />
      <Button
        label={t(answerLabels.help)}
        icon={LifeBuoy}
        tone="danger"
        size="large"
        variant="outline"
        isDisabled={isHelpCallOpen}
        style={styles.answer}
        onPress={() => void answerRequest({ answer: 'help' })}
      />
    </Inline>
  );
  return (
    <>
      <RefusalBanner requestId={request.id} />
      <Screen scrollRef={scrollRef} footer={footer}>
        {response && <AnswerStatus request={request} response={response} />}
        <RequestSummary request={request} />
        {request.closedAt && <Text color="secondary">{t(messages.closedHint)}</Text>}
        {request.assemblyPoints.length > 0 && (
          <AssemblyPointList
            request={request}
            currentPointId={response?.assemblyPointId}
            onCheckIn={(assemblyPointId) => void answerRequest({ answer: 'ok', assemblyPointId })}
          />
        )}
        {request.drill && (
          <Text variant="small" color="secondary">
            {t(messages.drillHelpHint)}
          </Text>
        )}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
