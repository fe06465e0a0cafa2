import { Text } from '@mantine/core';
import { getBoardGroup } from '@safety/core/musters/board';
import { boardMessages } from '@safety/core/musters/messages';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Checklist, ChecklistRow } from '../../ui/checklist';
import { t } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { ShortList } from '../../ui/short-list';
import type { BoardProps } from './board-props';
import { AnswerText, EntryAnnunciator } from './people-panel';

export function PointsPanel({ board: { pointCounts } }: Pick<BoardProps, 'board'>): ReactNode {
  if (pointCounts.length === 0) return null;
  return (
    <Panel title={t(boardMessages.assemblyPoints)} isFlush>
      <Checklist>
        {pointCounts.map(({ point, memberCount, visitorCount }) => (
          <ChecklistRow
            key={point.id}
            label={point.name}
            description={visitorCount > 0 && t(boardMessages.plusVisitors, { count: visitorCount })}
          >
            <Text size="xl" fw={700}>
              {memberCount}
            </Text>
          </ChecklistRow>
        ))}
      </Checklist>
    </Panel>
  );
}

export function LateAnswersPanel({ request, board: { lateEntries } }: BoardProps): ReactNode {
  if (lateEntries.length === 0) return null;
  return (
    <Panel title={t(boardMessages.late)} isFlush>
      <ShortList
        items={sortBy(lateEntries, [({ answer, alarm }) => Number(getBoardGroup(answer, alarm) === 'safe')])}
        renderItem={({ member, response, answer, alarm }) => (
          <ChecklistRow
            key={member.userId}
            label={member.name}
            description={<AnswerText request={request} response={response} answer={answer} />}
          >
            <EntryAnnunciator answer={answer} alarm={alarm} />
          </ChecklistRow>
        )}
      />
    </Panel>
  );
}
