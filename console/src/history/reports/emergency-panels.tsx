import { Text } from '@mantine/core';
import type { Alert } from '@safety/core/alerts/records';
import { formatAlert } from '@safety/core/alerts/wording';
import { GROUP_NAMES } from '@safety/core/emergencies/messages';
import type {
  Emergency,
  EmergencyDetails,
  ReachedRecipient,
  Recipient,
} from '@safety/core/emergencies/records';
import type { TimelineEntry } from '@safety/core/emergencies/timeline';
import { formatTimelineEntry } from '@safety/core/emergencies/wording';
import { formatCoordinates, formatCountdown } from '@safety/core/formatting';
import type { Position } from '@safety/core/geography/position';
import type { ReactNode } from 'react';
import { SecondaryLine, TypedText } from '../../lists/cells';
import { formatExactDateTime, formatLateArrival, NO_VALUE } from '../../lists/format';
import { formatCount, formatter, t } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { RowTable, type Column } from '../../ui/table/row-table';
import { TimedLine } from './timed-line';

export function RecipientsPanel({
  emergency: { recipients, timeline, openedAt },
  alerts,
}: {
  emergency: EmergencyDetails;
  alerts: Alert[];
}): ReactNode {
  function formatAcknowledgement({ userId }: Recipient): string {
    const entry = timeline.find(
      ({ event, people }) => event === 'acknowledged' && people[0]?.userId === userId,
    );
    return entry ? formatExactDateTime(entry.at, openedAt) : NO_VALUE;
  }

  const columns: Column<ReachedRecipient>[] = [
    {
      header: 'Person',
      renderCell: ({ name, group, assignment, stepIndex }) => (
        <>
          <Text fw={700}>{name}</Text>
          <SecondaryLine>
            {stepIndex === null ? 'Stepped in before being alerted' : t(GROUP_NAMES[assignment ?? group])}
          </SecondaryLine>
        </>
      ),
    },
    {
      header: 'Alerts sent',
      renderCell: ({ userId }) =>
        alerts
          .filter(({ recipientId }) => recipientId === userId)
          .map((alert) => (
            <TimedLine key={alert.id} at={alert.createdAt} reference={openedAt}>
              {formatAlert(alert, t).title}
              {alert.notifiedAt > alert.createdAt && (
                <SecondaryLine>
                  Repeated until {formatExactDateTime(alert.notifiedAt, openedAt)}
                </SecondaryLine>
              )}
            </TimedLine>
          )),
    },
    {
      header: 'Reached device',
      renderCell: ({ reachedAt }) => (reachedAt ? formatExactDateTime(reachedAt, openedAt) : 'Not confirmed'),
    },
    { header: 'Acknowledged', renderCell: formatAcknowledgement },
  ];
  return (
    <Panel title="Who was told" description={recipients.length === 0 && 'Nobody could be alerted.'} isFlush>
      {recipients.length > 0 && (
        <RowTable
          label="Who was told"
          columns={columns}
          rows={recipients}
          getRowKey={({ userId }) => userId}
        />
      )}
    </Panel>
  );
}

export function TimelinePanel({
  emergency: { timeline, openedAt, omittedEntryCount },
}: {
  emergency: EmergencyDetails;
}): ReactNode {
  const columns: Column<TimelineEntry>[] = [
    { header: 'Time', width: 130, renderCell: ({ at }) => formatExactDateTime(at, openedAt) },
    {
      header: 'Elapsed',
      width: 110,
      renderCell: ({ at }) => `+${formatCountdown(Date.parse(at) - Date.parse(openedAt))}`,
    },
    {
      header: 'Event',
      renderCell: (entry) => (
        <>
          {formatTimelineEntry(entry, t)}
          {entry.note && <TypedText>{`“${entry.note}”`}</TypedText>}
          <SecondaryLine>{formatLateArrival(entry.at, entry.receivedAt)}</SecondaryLine>
        </>
      ),
    },
  ];
  const omissionNote = `${formatCount(omittedEntryCount, 'delivery attempt is', 'delivery attempts are')} left out.`;
  return (
    <Panel title="Timeline" description={omittedEntryCount > 0 && omissionNote} isFlush>
      <RowTable
        label="Timeline"
        columns={columns}
        rows={timeline}
        getRowKey={(entry) => String(timeline.indexOf(entry))}
      />
    </Panel>
  );
}

export function PositionsPanel({
  emergency: { position, trail, openedAt, wasPositionShared },
}: {
  emergency: Emergency;
}): ReactNode {
  if (!position) {
    const description = wasPositionShared
      ? 'After closing, only the person’s managers see positions, until the retention period ends.'
      : 'No position was available.';
    return <Panel title="Positions" description={description} />;
  }
  const positions = [...trail, position];
  const columns: Column<Position>[] = [
    { header: 'Time', renderCell: ({ at }) => formatExactDateTime(at, openedAt) },
    { header: 'Coordinates', renderCell: formatCoordinates },
    {
      header: 'Accuracy',
      renderCell: ({ accuracyM }) => (accuracyM ? formatter.formatDistance(accuracyM) : NO_VALUE),
    },
  ];
  return (
    <Panel title="Positions" isFlush>
      <RowTable
        label="Positions"
        columns={columns}
        rows={positions}
        getRowKey={(row) => String(positions.indexOf(row))}
      />
    </Panel>
  );
}
