import { Button, Text } from '@mantine/core';
import { useRecord, useUser } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { rotaCommands } from '@safety/core/rotas/commands';
import { ROTAS_PATH } from '@safety/core/rotas/console-paths';
import type { Schedule } from '@safety/core/rotas/records';
import { HOUR_MS, toTimestamp } from '@safety/core/time';
import { CalendarX } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { AddButton } from '../ui/buttons';
import { confirmAction } from '../ui/confirm';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState, LoadingState } from '../ui/states';
import { useEditor } from '../ui/use-editor';
import { CalendarPanel } from './calendar-panel';
import { OnDutyStatus } from './on-duty-status';
import { OverrideDialog, type Period } from './override-dialog';
import { OverridesPanel } from './overrides-panel';
import { RotaDialog } from './rota-dialog';
import { formatPattern } from './wording';

const PARENT_PAGE = { label: 'Rotas', path: ROTAS_PATH };
const DEFAULT_OVERRIDE_MS = 12 * HOUR_MS;

function AdminActions({ schedule: { id, name } }: { schedule: Schedule }): ReactNode {
  const session = useSession();
  const navigate = useNavigate();
  const editor = useEditor();
  const confirmDeletion = (): void =>
    confirmAction({
      title: `Delete ${name}?`,
      message: 'Its shifts and overrides go with it. Whoever is on duty is told.',
      confirmLabel: 'Delete rota',
      successMessage: 'Rota deleted.',
      async onConfirm() {
        await session.executeCommand(rotaCommands.deleteSchedule, { params: { id }, body: undefined });
        await navigate(ROTAS_PATH);
      },
    });
  return (
    <>
      <Button variant="default" onClick={confirmDeletion}>
        Delete
      </Button>
      <Button variant="default" onClick={() => editor.openExisting(id)}>
        Edit
      </Button>
      {editor.props && <RotaDialog {...editor.props} />}
    </>
  );
}

export function RotaPage(): ReactNode {
  const { scheduleId = '' } = useParams();
  const schedule = useRecord('schedule', scheduleId);
  const user = useUser();
  const hasSynced = useHasSynced('people');
  const now = useServerTime();
  const [overridePeriod, setOverridePeriod] = useState<Period | null>(null);

  if (!schedule) {
    return (
      <Page title="Rota" parent={PARENT_PAGE}>
        <Panel>
          {hasSynced ? (
            <EmptyState icon={CalendarX} title="This rota was deleted, or you are not on it" />
          ) : (
            <LoadingState />
          )}
        </Panel>
      </Page>
    );
  }

  const isAdmin = user.role === 'admin';
  const canOverride = isAdmin || schedule.userIds.includes(user.id);
  const defaultPeriod = { startsAt: toTimestamp(now), endsAt: toTimestamp(now + DEFAULT_OVERRIDE_MS) };
  const actions = (
    <>
      {isAdmin && <AdminActions schedule={schedule} />}
      {canOverride && (
        <AddButton onClick={() => setOverridePeriod(defaultPeriod)}>
          {isAdmin ? 'Add override' : 'Take duty'}
        </AddButton>
      )}
    </>
  );
  return (
    <Page title={schedule.name} description={formatPattern(schedule)} parent={PARENT_PAGE} actions={actions}>
      <Panel title="On duty now">
        <Text component="div">
          <OnDutyStatus schedule={schedule} />
        </Text>
      </Panel>
      <CalendarPanel
        key={schedule.id}
        schedule={schedule}
        now={now}
        onFillGap={canOverride ? setOverridePeriod : undefined}
      />
      <OverridesPanel schedule={schedule} now={now} />
      {overridePeriod && (
        <OverrideDialog
          scheduleId={schedule.id}
          initialPeriod={overridePeriod}
          onClose={() => setOverridePeriod(null)}
        />
      )}
    </Page>
  );
}
