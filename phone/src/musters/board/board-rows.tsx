import { usePendingWrites } from '@safety/client/react/session-hooks';
import { formatWelfareFlag } from '@safety/core/emergencies/welfare-flags';
import { joinParts } from '@safety/core/formatting';
import { getBoardGroup, GROUP_TONES, type BoardEntry, type BoardMember } from '@safety/core/musters/board';
import { musterCommands } from '@safety/core/musters/commands';
import { boardGroupLabels, boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest, Visitor } from '@safety/core/musters/records';
import { formatAnswer, formatHelpProgress, getAssemblyPointName } from '@safety/core/musters/wording';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { UnsentAnnunciator } from '../../outbox/unsent-annunciator';
import { useSend } from '../../shell/requests';
import { Annunciator, TONE_ICONS } from '../../ui/annunciator';
import { IconButton } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirmation';
import { useFormatter, useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

interface EntryRowProps extends BoardEntry {
  request: TeamRequest;
  onSelect: (member: BoardMember) => void;
}

// "Mark safe" is in a sheet and not on the row, because rows move under the finger while answers arrive.
export const EntryRow = memo(function EntryRow({
  request,
  member,
  response,
  answer,
  alarm,
  onSelect,
}: EntryRowProps): ReactNode {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const isUnsent = usePendingWrites(response?.id).length > 0;
  const tone = GROUP_TONES[getBoardGroup(answer, alarm)];
  return (
    <Row
      title={member.name}
      subtitle={answer ? formatAnswer(request, answer, t) : t(boardGroupLabels.noResponse)}
      value={answer && formatTime(answer.at)}
      icon={TONE_ICONS[tone]}
      iconColor={tone}
      onPress={() => onSelect(member)}
    >
      {answer?.answer === 'help' && response?.progress && (
        <Text variant="smallStrong">{formatHelpProgress(response.progress, t)}</Text>
      )}
      {alarm && <Annunciator label={formatWelfareFlag(alarm, t)} tone="danger" isSolid />}
      {isUnsent && <UnsentAnnunciator />}
    </Row>
  );
});

interface VisitorRowProps {
  request: TeamRequest;
  visitor: Visitor;
  isRemovable: boolean;
}

export function VisitorRow({ request, visitor, isRemovable }: VisitorRowProps): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const removeLabel = t(boardMessages.removeVisitor, { name: visitor.name });

  async function removeVisitor(): Promise<void> {
    if (
      await requestConfirmation({
        title: removeLabel,
        confirmLabel: t(commonMessages.delete),
        tone: 'danger',
      })
    )
      await send(musterCommands.removeVisitor, {
        params: { id: request.id, visitorId: visitor.id },
        body: undefined,
      });
  }

  return (
    <Row
      title={visitor.name}
      subtitle={joinParts([t(boardMessages.visitor), getAssemblyPointName(request, visitor.assemblyPointId)])}
      icon={UserRound}
      trailing={
        isRemovable && (
          <IconButton icon={X} color="secondary" label={removeLabel} onPress={() => void removeVisitor()} />
        )
      }
    />
  );
}
