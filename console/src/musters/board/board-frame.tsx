import { useManagerScope } from '@safety/client/team/hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { joinParts } from '@safety/core/formatting';
import { boardMessages, requestMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import { canControlRequest, managesRoster } from '@safety/core/musters/requests';
import { noticeMessages } from '@safety/core/musters/send-messages';
import type { ReactNode } from 'react';
import { MUSTERS_PATH } from '../../shell/paths';
import { formatDateTime, formatter, t } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Page } from '../../ui/page';
import { RequestAnnunciator, useRequestTitle } from '../request-labels';

export const BOARD_PARENT = { label: 'Musters', path: MUSTERS_PATH };

interface BoardFrameProps {
  request: TeamRequest;
  links?: ReactNode;
  /** Shown while the user can remind and close. */
  controls: ReactNode;
  children: ReactNode;
}

/** The page around a roll call's board or a notice's readers. */
export function BoardFrame({ request, links, controls, children }: BoardFrameProps): ReactNode {
  const { kind, message, createdByName, createdAt, remindedAt, expiresAt, closedAt } = request;
  const manager = useManagerScope();
  const hasSynced = useHasSynced('people');
  // Closing on part of the first sync would name the wrong people as missing.
  const canControl = hasSynced && !closedAt && canControlRequest(manager, request);
  const isPartial = request.teamIds.some((teamId) => !managesRoster(manager, request, [teamId]));
  const endAt = closedAt ?? expiresAt;
  return (
    <Page
      title={useRequestTitle(request)}
      status={<RequestAnnunciator request={request} />}
      description={joinParts([
        `“${message}”`,
        t(boardMessages.sentBy, { name: createdByName, time: formatDateTime(createdAt) }),
        remindedAt && t(boardMessages.remindedAt, { time: formatter.formatTime(remindedAt) }),
        endAt &&
          t(kind === 'notice' ? noticeMessages.until : boardMessages.frozenAt, {
            time: formatDateTime(endAt),
          }),
      ])}
      parent={BOARD_PARENT}
      actions={
        <>
          {links}
          {canControl && controls}
        </>
      }
      width="full"
    >
      {isPartial && <Notice tone="accent">{t(requestMessages.partialBoard)}</Notice>}
      {!hasSynced && <Notice tone="caution">Still loading, so these counts may be too low.</Notice>}
      {children}
    </Page>
  );
}
