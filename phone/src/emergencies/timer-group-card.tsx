import { acknowledgeEmergencies } from '@safety/client/emergencies/acknowledge-emergencies';
import { useSession } from '@safety/client/react/session-hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import { timerGroupMessages as messages } from '@safety/core/emergencies/timer-group-messages';
import {
  formatTimerGroupHolders,
  formatTimerGroupTitle,
  type TimerGroup,
} from '@safety/core/emergencies/timer-groups';
import { useMutation } from '@tanstack/react-query';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { describeError } from '../shell/requests';
import { Button } from '../ui/button';
import { requestConfirmation } from '../ui/confirmation';
import { useFormatter, useTranslate } from '../ui/locale';
import { Panel } from '../ui/panel';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';
import { KindAnnunciator } from './kind-annunciator';

interface TimerGroupCardProps {
  group: TimerGroup;
  now: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function TimerGroupCard({ group, now, isExpanded, onToggle }: TimerGroupCardProps): ReactNode {
  const t = useTranslate();
  const { formatAge } = useFormatter();
  const [oldest] = group.emergencies;
  if (!oldest) return null;
  const title = formatTimerGroupTitle(group, t);
  const toggleLabel = t(isExpanded ? messages.hidePeople : messages.showPeople);
  return (
    <Panel tone="danger">
      <Stack gap="xs">
        <KindAnnunciator emergency={oldest} />
        <Text variant="heading">{title}</Text>
        {group.suggestsNetworkFailure && <Text>{t(messages.networkHint)}</Text>}
        <Text variant="small" color="secondary">
          {formatAge(oldest.openedAt, now)}
        </Text>
        {!group.needsAcknowledgement && (
          <Text variant="smallStrong">{formatTimerGroupHolders(group, t)}</Text>
        )}
      </Stack>
      <Stack gap="sm">
        {/* The key resets the busy state when the list reuses this card for another group. */}
        {group.needsAcknowledgement && <AcknowledgeGroupButton key={group.id} group={group} />}
        <Button
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${title}`}
          variant="outline"
          onPress={onToggle}
        />
      </Stack>
    </Panel>
  );
}

function AcknowledgeGroupButton({ group }: { group: TimerGroup }): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const acknowledgement = useMutation({
    mutationFn: (emergencies: Emergency[]) => acknowledgeEmergencies(session, emergencies),
    networkMode: 'always',
    onError: (error) => showToast(describeError(error, t), 'danger'),
  });
  const title = formatTimerGroupTitle(group, t);
  const label = t(messages.acknowledgeAll, { count: group.emergencies.length });

  async function confirmAcknowledgement(): Promise<void> {
    const message = t(messages.acknowledgeConsequence);
    if (await requestConfirmation({ title, message, confirmLabel: label, tone: 'danger' }))
      acknowledgement.mutate(group.emergencies);
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      icon={Hand}
      tone="danger"
      isBusy={acknowledgement.isPending}
      onPress={() => void confirmAcknowledgement()}
    />
  );
}
