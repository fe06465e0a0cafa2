import { useIsOffline, usePendingWrites } from '@safety/client/react/session-hooks';
import { markDrill } from '@safety/core/emergencies/wording';
import { formatCoordinates } from '@safety/core/formatting';
import { hasOpenHelpCall, type TeamRequest, type TeamResponse } from '@safety/core/musters/records';
import { formatAnswer } from '@safety/core/musters/wording';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FallbackContacts } from '../../emergencies/fallback-contacts';
import { OwnAlarmStatus } from '../../emergencies/own-alarm-status';
import { useOwnPosition } from '../../maps/use-own-position';
import { Banner } from '../../ui/banner';
import { useFormatter, useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Stack } from '../../ui/stack';
import { messages } from '../messages';

interface AnswerStatusProps {
  request: TeamRequest;
  response: TeamResponse;
}

export function AnswerStatus({ request, response }: AnswerStatusProps): ReactNode {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const isUnsent = usePendingWrites(response.id).length > 0;
  if (response.answer === 'help') {
    if (hasOpenHelpCall(response)) return <HelpCallStatus request={request} response={response} />;
    return <Banner tone="neutral" title={t(messages.helpClosed)} message={t(messages.helpClosedHint)} />;
  }
  if (isUnsent)
    return <Banner tone="caution" title={t(commonMessages.notSent)} message={t(messages.unsentOk)} />;
  const title = t(response.late ? messages.receivedLate : messages.countedSafe);
  return (
    <Banner
      tone="safe"
      title={title}
      message={`${formatAnswer(request, response, t)} · ${formatTime(response.at)}`}
    />
  );
}

function HelpCallStatus({ request, response: { progress, userName } }: AnswerStatusProps): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const fix = useOwnPosition();
  const smsTitle = markDrill(t(messages.helpSms, { name: userName }), request.drill, t);
  const smsText = compact([smsTitle, fix && formatCoordinates(fix)]).join('\n');
  return (
    <>
      <Stack gap="sm">
        <Banner tone="alarm" title={markDrill(t(messages.helpRequested), request.drill, t)} />
        <OwnAlarmStatus progress={progress} />
      </Stack>
      {(!progress?.acknowledgedByName || isOffline) && <FallbackContacts smsText={smsText} />}
    </>
  );
}
