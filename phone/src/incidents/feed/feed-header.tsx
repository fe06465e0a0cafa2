import { useCanReview } from '@safety/client/incidents/hooks';
import { INCIDENT_FILTERS } from '@safety/client/incidents/selectors';
import { useLocalValue, useSessionState } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { hasSearchText } from '@safety/core/incidents/filters';
import { MINUTE_MS } from '@safety/core/time';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../../shell/navigation';
import { Banner } from '../../ui/banner';
import { useFormatter, useTranslate } from '../../ui/locale';
import { SectionHeader } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { useReviewQueue } from '../review/use-review-queue';
import { feedMessages } from './messages';
import { MyReportsSection } from './my-reports-section';

export function FeedHeader({ incidentCount }: { incidentCount: number }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { formatNumber } = useFormatter();
  const canReview = useCanReview();
  const [filters] = useLocalValue(INCIDENT_FILTERS);
  return (
    <Stack gap="lg" style={styles.header}>
      {canReview && !hasSearchText(filters) && <ReviewQueueBanner />}
      <MyReportsSection />
      <Stack gap="xs">
        <SectionHeader
          title={t(feedMessages.verifiedIncidents)}
          trailing={
            <Text variant="caption" color="secondary">
              {formatNumber(incidentCount)}
            </Text>
          }
        />
        <LastSyncTime />
      </Stack>
    </Stack>
  );
}

function ReviewQueueBanner(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const count = useReviewQueue().length;
  if (count === 0) return null;
  return (
    <Banner
      tone="accent"
      icon={ClipboardCheck}
      title={t(feedMessages.reportsToReview, { count })}
      onPress={() => openRoute({ screen: 'ReviewQueue' })}
    />
  );
}

function LastSyncTime(): ReactNode {
  const t = useTranslate();
  const { formatRecentTime } = useFormatter();
  const now = useServerTime(MINUTE_MS);
  const lastSyncTime = useSessionState((state) => state.lastSyncTime);
  return (
    <Text variant="small" color="secondary">
      {lastSyncTime === null
        ? t(feedMessages.neverSynced)
        : t(feedMessages.lastSynced, { time: formatRecentTime(lastSyncTime, now) })}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
