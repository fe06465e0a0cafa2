import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { hazardEndpoints, type FeedReport, type HazardFeed } from '@safety/core/hazards/endpoints';
import { useMutation } from '@tanstack/react-query';
import { Hourglass, Pencil, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatCountryValue } from '../incidents/incident-labels';
import { Annunciator } from '../ui/annunciator';
import { IconButton } from '../ui/buttons';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { confirmAction } from '../ui/confirm';
import { notifyError } from '../ui/feedback';
import { formatDateTime, formatter, summarizeNames } from '../ui/format';
import { Panel } from '../ui/panel';

function FeedAnnunciator({ lastPollAt, error }: HazardFeed): ReactNode {
  if (!lastPollAt) return <Annunciator tone="neutral" icon={Hourglass} label="Checking" />;
  return error ? (
    <Annunciator tone="caution" label="Failing" isSolid />
  ) : (
    <Annunciator tone="safe" label="Working" />
  );
}

function describeSettings({ minSeverity, countryCodes, autoVerify }: HazardFeed): string {
  return [
    `From severity ${minSeverity}`,
    summarizeNames(countryCodes.map(formatCountryValue)) || 'Whole world',
    autoVerify ? 'Verified at once' : 'Sent to review',
  ].join(' · ');
}

function ReportRows({ entryCount, matchedCount, rejectedCount, rejectionReasons }: FeedReport): ReactNode {
  return (
    <>
      <ChecklistRow label="Entries that match">
        {formatter.formatNumber(matchedCount)} of {formatter.formatNumber(entryCount)}
      </ChecklistRow>
      {rejectedCount > 0 && (
        <ChecklistRow
          label="Entries that could not be used"
          description={rejectionReasons.map((reason) => (
            <div key={reason}>{reason}</div>
          ))}
        >
          <Annunciator tone="caution" label={`${formatter.formatNumber(rejectedCount)} not on the map`} />
        </ChecklistRow>
      )}
    </>
  );
}

export function FeedPanel({ feed, onEdit }: { feed: HazardFeed; onEdit: () => void }): ReactNode {
  const { api } = useSession();
  const { id, name, displayUrl, lastPollAt, lastSuccessAt, error, report, isPolling } = feed;
  const poll = useMutation({
    mutationFn: () => api.callEndpoint(hazardEndpoints.pollFeed, { params: { id } }),
    onError: notifyError,
  });

  function confirmDeletion(): void {
    confirmAction({
      title: `Unsubscribe from ${name}?`,
      message: 'Its incidents stay, but no new hazard, update or cancellation will arrive.',
      confirmLabel: 'Unsubscribe',
      onConfirm: () => api.callEndpoint(hazardEndpoints.deleteFeed, { params: { id } }),
    });
  }

  return (
    <Panel
      title={name}
      status={<FeedAnnunciator {...feed} />}
      description={
        <>
          {describeSettings(feed)}
          <br />
          {displayUrl}
        </>
      }
      actions={
        <>
          <IconButton icon={Pencil} label={`Edit ${name}`} onClick={onEdit} />
          <IconButton icon={Trash2} label={`Unsubscribe from ${name}`} onClick={confirmDeletion} />
          <Button variant="default" loading={isPolling || poll.isPending} onClick={() => poll.mutate()}>
            Check now
          </Button>
        </>
      }
      isFlush
    >
      <Checklist>
        {error && lastPollAt && (
          <ChecklistRow label="Last failure" description={error}>
            {formatDateTime(lastPollAt)}
          </ChecklistRow>
        )}
        <ChecklistRow label="Last success">
          {lastSuccessAt ? formatDateTime(lastSuccessAt) : 'Never'}
        </ChecklistRow>
        {report && <ReportRows {...report} />}
      </Checklist>
    </Panel>
  );
}
