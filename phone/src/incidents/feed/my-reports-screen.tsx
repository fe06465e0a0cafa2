import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { SyncedEmptyState } from '../../shell/synced-empty-state';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { IncidentRow } from '../incident-row';
import { StatusAnnunciator } from '../status-annunciator';
import { feedMessages } from './messages';
import { useOwnReports } from './use-own-reports';

export function MyReportsScreen(): ReactNode {
  const t = useTranslate();
  const reports = useOwnReports();
  return (
    <Screen layout="fill">
      <FlashList
        data={reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <IncidentRow incident={item}>
            <StatusAnnunciator status={item.status} />
          </IncidentRow>
        )}
        ListEmptyComponent={<SyncedEmptyState icon={FileText} title={t(feedMessages.noOwnReports)} />}
      />
    </Screen>
  );
}
