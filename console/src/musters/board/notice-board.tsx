import { Button } from '@mantine/core';
import { useReadership } from '@safety/client/musters/hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { musterCommands } from '@safety/core/musters/commands';
import { answerLabels, boardMessages } from '@safety/core/musters/messages';
import { formatReadCount, type Reader } from '@safety/core/musters/readership';
import type { TeamRequest } from '@safety/core/musters/records';
import { noticeMessages } from '@safety/core/musters/send-messages';
import { Check, Users } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { CallIconButton } from '../../emergencies/call-link';
import { Annunciator } from '../../ui/annunciator';
import { confirmAction } from '../../ui/confirm';
import { formatDateTime, formatter, t } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { Readout, ReadoutRow } from '../../ui/readout';
import { EmptyState } from '../../ui/states';
import { DataTable } from '../../ui/table/data-table';
import type { Column } from '../../ui/table/row-table';
import { BoardFrame } from './board-frame';
import { RemindButton } from './remind-button';

const COLUMNS: Column<Reader>[] = [
  { header: 'Name', renderCell: ({ member }) => <b>{member.name}</b> },
  {
    header: 'Status',
    renderCell: ({ readAt }) =>
      readAt ? (
        <Annunciator tone="neutral" icon={Check} label={t(answerLabels.read)} />
      ) : (
        <Annunciator tone="caution" label={t(noticeMessages.unread)} />
      ),
  },
  { header: 'Read at', renderCell: ({ readAt }) => readAt && formatDateTime(readAt) },
  {
    header: 'Actions',
    isActions: true,
    renderCell: ({ member }) => <CallIconButton userId={member.userId} />,
  },
];

const getSearchText = ({ member }: Reader): string => member.name;

function WithdrawButton({ notice }: { notice: TeamRequest }): ReactNode {
  const session = useSession();
  const label = t(boardMessages.close, { kind: notice.kind });
  const confirmWithdrawal = (): void =>
    confirmAction({
      title: `${label}?`,
      message: t(noticeMessages.withdrawConsequence),
      confirmLabel: label,
      tone: 'danger',
      onConfirm: () =>
        session.executeCommand(musterCommands.updateRequest, {
          params: { id: notice.id },
          body: { action: 'close' },
        }),
    });
  return (
    <Button variant="default" onClick={confirmWithdrawal}>
      {label}
    </Button>
  );
}

export function NoticeBoard({ notice }: { notice: TeamRequest }): ReactNode {
  const readership = useReadership(notice);
  const hasSynced = useHasSynced('people');
  const readers = useMemo(() => [...readership.unread, ...readership.read], [readership]);
  const unreadCount = readership.unread.length;
  const controls = (
    <>
      {unreadCount > 0 && <RemindButton request={notice} />}
      <WithdrawButton notice={notice} />
    </>
  );
  return (
    <BoardFrame request={notice} controls={controls}>
      <ReadoutRow>
        <Readout caption={t(answerLabels.read)} value={formatReadCount(readership)} />
        <Readout
          caption={t(noticeMessages.unread)}
          value={formatter.formatNumber(unreadCount)}
          tone={unreadCount > 0 ? 'caution' : undefined}
        />
      </ReadoutRow>
      <Panel isFlush>
        <DataTable
          label="People"
          columns={COLUMNS}
          rows={readers}
          getRowKey={({ member }) => member.userId}
          getSearchText={getSearchText}
          isLoading={!hasSynced}
          emptyState={<EmptyState icon={Users} title={t(noticeMessages.nobodyYet)} />}
        />
      </Panel>
    </BoardFrame>
  );
}
