import { Text } from '@mantine/core';
import { useOrg, useUser } from '@safety/client/react/record-hooks';
import type { ComponentProps, ReactNode } from 'react';
import { formatExactDateTime } from '../../lists/format';
import { Page } from '../../ui/page';
import { PrintButton } from '../print-button';

interface ReportPageProps extends ComponentProps<typeof Page> {
  recordId: string;
  /** When the server read the report. */
  readAt: string;
}

/** A page that stands alone on paper: it names its organization, time zone, record and reader. */
export function ReportPage({
  recordId,
  readAt,
  actions,
  children,
  ...pageProps
}: ReportPageProps): ReactNode {
  const org = useOrg();
  const user = useUser();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return (
    <Page
      {...pageProps}
      description={`${org.name} · Times are in ${timeZone}`}
      actions={
        <>
          {actions}
          <PrintButton />
        </>
      }
    >
      {children}
      <Text size="sm" c="dimmed">
        Record {recordId}, as {user.displayName} saw it on {formatExactDateTime(readAt)}.
      </Text>
    </Page>
  );
}
