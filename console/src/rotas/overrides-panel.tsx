import { useRecord, useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { rotaCommands } from '@safety/core/rotas/commands';
import type { Override, Schedule } from '@safety/core/rotas/records';
import { sortBy } from 'es-toolkit';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/buttons';
import { ChecklistRow } from '../ui/checklist';
import { confirmAction } from '../ui/confirm';
import { ListPanel } from '../ui/list-panel';
import { formatPeriod, formatStaffName } from './wording';

function OverrideRow({ scheduleId, override }: { scheduleId: string; override: Override }): ReactNode {
  const session = useSession();
  const person = useRecord('user', override.userId);
  const period = formatPeriod(override);
  const confirmRemoval = (): void =>
    confirmAction({
      title: 'Remove this override?',
      message: `${period} goes back to whoever’s turn it is.`,
      confirmLabel: 'Remove override',
      successMessage: 'Override removed.',
      onConfirm: () =>
        session.executeCommand(rotaCommands.deleteOverride, {
          params: { id: scheduleId, overrideId: override.id },
          body: undefined,
        }),
    });
  return (
    <ChecklistRow label={person && formatStaffName(person)} description={period}>
      <IconButton icon={Trash2} label={`Remove the override ${period}`} onClick={confirmRemoval} />
    </ChecklistRow>
  );
}

/** The overrides that have not ended and that the user can remove. */
export function OverridesPanel({ schedule, now }: { schedule: Schedule; now: number }): ReactNode {
  const { id: ownId, role } = useUser();
  const overrides = schedule.overrides.filter(
    ({ userId, endsAt }) => Date.parse(endsAt) > now && (role === 'admin' || userId === ownId),
  );
  return (
    <ListPanel
      title={role === 'admin' ? 'Overrides' : 'Your overrides'}
      items={sortBy(overrides, ['startsAt'])}
      renderItem={(override) => (
        <OverrideRow key={override.id} scheduleId={schedule.id} override={override} />
      )}
      emptyText="None. An override puts someone on duty for a time, without moving any other shift."
      syncStage="people"
    />
  );
}
