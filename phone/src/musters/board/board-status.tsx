import { useIsOffline, usePendingWrites } from '@safety/client/react/session-hooks';
import { joinParts } from '@safety/core/formatting';
import { getBoardTone, type Board } from '@safety/core/musters/board';
import { musterCommands } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import { formatBoardStatus, formatHeadcount } from '@safety/core/musters/wording';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { useFormatter, useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Readout } from '../../ui/readout';
import { Inline, Stack } from '../../ui/stack';
import { messages } from '../messages';

/** A longer headcount does not fit a narrow phone at the large size. */
const MAX_LARGE_READOUT_COUNT = 999;

export function Headcount({ request, board }: { request: TeamRequest; board: Board }): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { groups, totalCount, visitors, pointCounts } = board;
  const tone = getBoardTone(board);
  if (!tone) return null;

  const formatVisitors = (count: number): string | undefined =>
    count > 0 ? t(boardMessages.plusVisitors, { count }) : undefined;
  const detail = joinParts([
    formatBoardStatus(board, t),
    groups.needsHelp.length > 0 && t(boardMessages.helpCount, { count: groups.needsHelp.length }),
    formatVisitors(visitors.length),
    request.closedAt && t(boardMessages.frozenAt, { time: formatDateTime(request.closedAt) }),
  ]);
  return (
    <Stack gap="sm">
      <Readout
        caption={t(boardMessages.accountedFor)}
        value={formatHeadcount(board)}
        size={totalCount > MAX_LARGE_READOUT_COUNT ? 'medium' : 'large'}
        detail={detail}
        tone={tone}
      />
      {pointCounts.length > 0 && (
        <Inline style={styles.points}>
          {pointCounts.map(({ point, memberCount, visitorCount }) => (
            <Readout
              key={point.id}
              size="small"
              caption={point.name}
              value={String(memberCount)}
              detail={formatVisitors(visitorCount)}
              style={styles.point}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

/** Says when the board differs from what the server, and so everyone else, knows. */
export function SyncBanner({ request }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const [firstWrite] = usePendingWrites(request.id);
  if (firstWrite) {
    const isUpdate = firstWrite.command === musterCommands.updateRequest.name;
    return (
      <Banner
        isFullWidth
        tone="caution"
        title={t(commonMessages.notSent)}
        message={t(isUpdate ? messages.updateNotSent : messages.requestNotSent)}
      />
    );
  }
  return isOffline && <Banner isFullWidth tone="caution" icon={WifiOff} title={t(messages.boardOffline)} />;
}

const styles = StyleSheet.create({
  points: { alignItems: 'stretch' },
  point: { flexGrow: 1, flexBasis: '40%' },
});
