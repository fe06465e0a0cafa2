import { Button, List, Select, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useOrg, useRecord, useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { EMERGENCY_KINDS, type EmergencyKind } from '@safety/core/emergencies/causes';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import { joinParts } from '@safety/core/formatting';
import { selectSteps } from '@safety/core/procedures/checklist';
import { procedureCommands } from '@safety/core/procedures/commands';
import { getProcedureId } from '@safety/core/procedures/records';
import { useState, type ReactNode } from 'react';
import { confirmAction } from '../ui/confirm';
import { t } from '../ui/format';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { getPickerProps } from '../ui/picker-props';
import { LoadingState } from '../ui/states';
import { ProcedureDialog } from './procedure-dialog';

/** `teamId` is null for the organization's own. */
function ProcedurePanel({ teamId, kind }: { teamId: string | null; kind: EmergencyKind }): ReactNode {
  const session = useSession();
  const { id: orgId } = useOrg();
  const params = { ownerId: teamId ?? orgId, kind };
  const own = useRecord('procedure', getProcedureId(params.ownerId, kind));
  const orgProcedure = useRecord('procedure', getProcedureId(orgId, kind));
  const steps = selectSteps(useRecords('procedure'), kind, teamId ? [teamId] : []);
  const [isEditing, dialog] = useDisclosure();
  const title = t(KIND_NAMES[kind]);
  const inheritedName = teamId && orgProcedure ? 'The organization’s checklist' : 'The standard checklist';

  function confirmReset(): void {
    confirmAction({
      title: 'Reset this checklist?',
      message: `Its steps and numbers are deleted. ${inheritedName} applies instead.`,
      confirmLabel: 'Reset',
      onConfirm: () => session.executeCommand(procedureCommands.deleteProcedure, { params, body: undefined }),
    });
  }

  const actions = (
    <>
      {own && (
        <Button variant="subtle" aria-label={`Reset: ${title}`} onClick={confirmReset}>
          Reset
        </Button>
      )}
      <Button variant="default" aria-label={`Edit: ${title}`} onClick={dialog.open}>
        Edit
      </Button>
    </>
  );
  return (
    <Panel title={title} description={!own && inheritedName} actions={actions}>
      <List type="ordered" spacing="xxs" listStyleType="decimal">
        {steps.map(({ text, phone }, index) => (
          <List.Item key={index}>
            <Text component="span">{joinParts([text, phone])}</Text>
          </List.Item>
        ))}
      </List>
      {isEditing && <ProcedureDialog title={title} params={params} steps={steps} onClose={dialog.close} />}
    </Panel>
  );
}

export function ProceduresPage(): ReactNode {
  const teams = useRecords('team');
  const hasSynced = useHasSynced('people');
  const [teamId, setTeamId] = useState<string | null>(null);
  return (
    <Page
      title="Procedures"
      description="The checklist that appears on each kind of emergency. Give a team its own, with local numbers."
      width="narrow"
    >
      <Select
        label="Team"
        {...getPickerProps(teams, ({ name }) => name)}
        placeholder="The whole organization"
        clearable
        value={teamId}
        onChange={setTeamId}
      />
      {hasSynced ? (
        EMERGENCY_KINDS.map((kind) => <ProcedurePanel key={kind} teamId={teamId} kind={kind} />)
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
