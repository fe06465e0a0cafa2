import { useIsOwnAnswerOutranked } from '@safety/client/musters/hooks';
import { useIsOffline, usePendingWrites } from '@safety/client/react/session-hooks';
import { markDrill } from '@safety/core/emergencies/wording';
import { hasOpenHelpCall, type TeamRequest, type TeamResponse } from '@safety/core/musters/records';
import { formatAnswer } from '@safety/core/musters/wording';
import { prefilledMessages } from '@safety/core/texts/prefilled-messages';
import {
  formatDatedPosition,
  formatWritesText,
  type PrefillContext,
} from '@safety/core/texts/prefilled-texts';
import { toTimestamp } from '@safety/core/time';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FallbackContacts, useEmergencyNumber } from '../../emergencies/fallback-contacts';
import { OwnAlarmStatus } from '../../emergencies/own-alarm-status';
import { useOwnPosition } from '../../maps/use-own-position';
import { useDevice } from '../../shell/hooks';
import { messages as textMessages } from '../../texts/messages';
import { usePrefillContext } from '../../texts/use-prefill-context';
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
  const isOutranked = useIsOwnAnswerOutranked(request, response);
  if (response.answer === 'help') {
    if (hasOpenHelpCall(response)) return <HelpCallStatus request={request} response={response} />;
    return <Banner tone="neutral" title={t(messages.helpClosed)} message={t(messages.helpClosedHint)} />;
  }
  if (isUnsent) return <UnsentAnswerStatus response={response} />;
  if (isOutranked)
    return (
      <Banner tone="caution" title={t(messages.notCountedSafe)} message={t(messages.notCountedSafeHint)} />
    );
  const title = t(response.late ? messages.receivedLate : messages.countedSafe);
  return (
    <Banner
      tone="safe"
      title={title}
      message={`${formatAnswer(request, response, t)} · ${formatTime(response.at)}`}
    />
  );
}

/** Only the latest answer counts, so the text carries no earlier one. */
function useAnswerText(
  { id, requestId }: TeamResponse,
  formatSentence: (context: PrefillContext) => string,
  locatedAt?: string,
): string {
  const context = usePrefillContext();
  return formatWritesText(
    formatSentence(context),
    {
      targetId: requestId,
      writes: usePendingWrites(id)
        .slice(-1)
        .map((write) => ({ ...write, locatedAt })),
    },
    context,
  );
}

function UnsentAnswerStatus({ response }: { response: TeamResponse }): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const hasEmergencyNumber = useEmergencyNumber() !== null;
  const smsText = useAnswerText(response, (context) =>
    context.t(prefilledMessages.safe, { name: context.name }),
  );
  return (
    <>
      <Banner tone="caution" title={t(commonMessages.notSent)} message={t(messages.unsentOk)} />
      {isOffline && hasEmergencyNumber && (
        <FallbackContacts smsText={smsText} hint={t(textMessages.prefilledHint)} />
      )}
    </>
  );
}

function HelpCallStatus({ request, response }: AnswerStatusProps): ReactNode {
  const { progress } = response;
  const { clock } = useDevice();
  const t = useTranslate();
  const isOffline = useIsOffline();
  const fix = useOwnPosition();
  const smsText = useAnswerText(
    response,
    ({ t: translate, name, formatAge }) =>
      compact([
        markDrill(translate(messages.helpSms, { name }), request.drill, translate),
        fix && formatDatedPosition({ ...fix, at: fix.time }, { formatAge, now: clock.getTime() }),
      ]).join('\n'),
    fix ? toTimestamp(fix.time) : undefined,
  );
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
