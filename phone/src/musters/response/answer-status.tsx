import type { TeamRequest, TeamResponse } from '@safety/core/musters/records';
import { formatAnswer, formatHelpProgress } from '@safety/core/musters/wording';
import type { ReactNode } from 'react';
import { usePendingWrites } from '../../app/hooks';
import { Banner } from '../../ui/banner';
import { useFormatter, useTranslate } from '../../ui/locale';
import { messages } from '../messages';

export function AnswerStatus({
  request,
  response,
}: {
  request: TeamRequest;
  response: TeamResponse;
}): ReactNode {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const isUnsent = usePendingWrites(response.id).length > 0;
  if (isUnsent) return <Banner tone="caution" title={t(messages.notSent)} message={t(messages.unsentOk)} />;
  if (response.progress?.isOpen)
    return <Banner tone="danger" title={formatHelpProgress(response.progress, t)} />;
  if (response.answer === 'help')
    return <Banner tone="neutral" title={t(messages.helpClosed)} message={t(messages.helpClosedHint)} />;
  const message = `${formatAnswer(request, response, t)} · ${formatTime(response.at)}`;
  return (
    <Banner
      tone="safe"
      title={t(response.late ? messages.receivedLate : messages.countedSafe)}
      message={message}
    />
  );
}
