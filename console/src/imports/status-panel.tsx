import { Button, Progress, Stack, Text } from '@mantine/core';
import type { ImportKind } from '@safety/core/imports/report';
import type { ImportProgress, ImportResult } from '@safety/core/imports/upload';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { describeError } from '../ui/feedback';
import { formatCount } from '../ui/format';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { OfferCheckboxes } from './offer-checkboxes';
import { ReportSummary } from './report-panels';
import type { ImportRequest } from './upload-file';

const NEXT_STEPS: Partial<Record<ImportKind, string>> = {
  people:
    'New people cannot sign in until you invite them on the People page. New teams need a manager and responders.',
  places: 'A new geofence watches nobody until a manager chooses whom on the Places page.',
};

function ProgressBar({ progress }: { progress: ImportProgress | null }): ReactNode {
  return (
    <Stack gap="xs">
      <Progress aria-label="Progress" value={Math.round((progress?.fraction ?? 0) * 100)} />
      <Text size="sm" c="dimmed">
        {progress ? `${formatCount(progress.rowCount, 'row')} read…` : 'Uploading…'}
      </Text>
    </Stack>
  );
}

interface StatusPanelProps {
  request: ImportRequest;
  progress: ImportProgress | null;
  result: ImportResult | undefined;
  error: Error | null;
  onSend: (request: ImportRequest) => void;
}

/** The progress, failure or counts of the latest preview or import. */
export function StatusPanel({ request, progress, result, error, onSend }: StatusPanelProps): ReactNode {
  const { kind, dryRun } = request;
  const title = dryRun ? 'Preview' : 'Result';
  const failure = error ? describeError(error) : result?.refusal;
  const offerCheckboxes = dryRun && (
    <OfferCheckboxes
      offers={result?.report.offers ?? []}
      options={request.options}
      onChange={(options) => onSend({ ...request, options })}
    />
  );
  if (failure) {
    const retryButton = (error !== null || !dryRun) && (
      <Button variant="default" onClick={() => onSend(request)}>
        Try again
      </Button>
    );
    return (
      <Panel title={title} actions={retryButton}>
        <Stack>
          <Notice tone="danger">
            {failure} {error && !dryRun && 'Any rows that were saved will not be repeated.'}
          </Notice>
          {offerCheckboxes}
        </Stack>
      </Panel>
    );
  }
  if (!result) {
    return (
      <Panel title={dryRun ? title : 'Importing'}>
        <ProgressBar progress={progress} />
      </Panel>
    );
  }

  const { report } = result;
  const hasChanges = report.created + report.updated > 0;
  const nextStep = !dryRun && report.created > 0 && NEXT_STEPS[kind];
  return (
    <Panel
      title={title}
      description={report.format && `Read as: ${report.format}`}
      status={
        dryRun ? (
          <Annunciator tone="neutral" label={hasChanges ? 'Not saved yet' : 'Nothing to save'} />
        ) : (
          <Annunciator tone="safe" label="Saved" />
        )
      }
      actions={
        dryRun &&
        hasChanges && <Button onClick={() => onSend({ ...request, dryRun: false })}>Import {kind}</Button>
      }
    >
      <Stack>
        {nextStep && <Notice tone="accent">{nextStep}</Notice>}
        <ReportSummary report={report} isPreview={dryRun} />
        {offerCheckboxes}
      </Stack>
    </Panel>
  );
}
