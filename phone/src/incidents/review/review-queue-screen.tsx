import type { Incident } from '@safety/core/incidents/records';
import { FlashList } from '@shopify/flash-list';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { SyncedEmptyState } from '../../shell/synced-empty-state';
import { Annunciator } from '../../ui/annunciator';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { IncidentRow } from '../incident-row';
import { reviewMessages } from './messages';
import { useLikelyDuplicates } from './use-likely-duplicates';
import { useReviewQueue } from './use-review-queue';

export function ReviewQueueScreen(): ReactNode {
  const t = useTranslate();
  const reports = useReviewQueue();
  return (
    <Screen layout="fill">
      <FlashList
        data={reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReviewRow report={item} />}
        // Holding the position would leave a new, more severe report above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <SyncedEmptyState
            icon={ClipboardCheck}
            title={t(reviewMessages.emptyQueue)}
            message={t(reviewMessages.emptyQueueHint)}
          />
        }
      />
    </Screen>
  );
}

function ReviewRow({ report }: { report: Incident }): ReactNode {
  const t = useTranslate();
  const hasDuplicates = useLikelyDuplicates(report).length > 0;
  return (
    <IncidentRow incident={report}>
      {hasDuplicates && <Annunciator tone="caution" icon={Copy} label={t(reviewMessages.likelyDuplicate)} />}
    </IncidentRow>
  );
}
