import { useUser } from '@safety/client/react/record-hooks';
import { listImportKinds } from '@safety/core/imports/report';
import type { ReactNode } from 'react';
import { Page } from '../ui/page';
import { useSearchParam } from '../ui/use-search-param';
import { FilePanel } from './file-panel';
import { HistoryPanel } from './history-panel';
import { MappingPanel } from './mapping-panel';
import { ChangesPanel, RejectedPanel, SamplesPanel } from './report-panels';
import { StatusPanel } from './status-panel';
import { useImport } from './use-import';

export function ImportPage(): ReactNode {
  const { role } = useUser();
  const kinds = listImportKinds(role);
  const [kindParam, setKindParam] = useSearchParam('kind');
  const kind = kinds.find((candidate) => candidate === kindParam) ?? 'incidents';
  const { upload, progress, reading } = useImport();
  const { variables: request, data: result } = upload;

  return (
    <Page
      title="Import"
      description="Bring in the files that you already have. Good rows are kept, and importing a file again changes nothing."
    >
      <FilePanel
        kinds={kinds}
        kind={kind}
        file={request?.file}
        isDisabled={upload.isPending && !upload.variables.dryRun}
        onKindChange={(nextKind) => {
          setKindParam(nextKind);
          upload.reset();
        }}
        onFileChange={(file) => upload.mutate({ kind, file, options: {}, dryRun: true })}
      />
      {request && (
        <StatusPanel
          request={request}
          progress={progress}
          result={result}
          error={upload.error}
          onSend={upload.mutate}
        />
      )}
      {request && result && <ChangesPanel report={result.report} isPreview={request.dryRun} />}
      {request?.dryRun && reading && (
        <MappingPanel
          mapping={reading.mapping}
          appliedOptions={reading.options}
          hasDates={kind === 'incidents'}
          options={request.options}
          onChange={(options) => upload.mutate({ ...request, options })}
        />
      )}
      {request?.dryRun && result && <SamplesPanel samples={result.report.samples} />}
      {result && <RejectedPanel rejected={result.report.rejected} />}
      {role === 'admin' && <HistoryPanel onUndone={upload.reset} />}
    </Page>
  );
}
