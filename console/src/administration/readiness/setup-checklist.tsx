import { Button, Text } from '@mantine/core';
import type { SetupProgress } from '@safety/core/administration/endpoints';
import { ListChecks } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Annunciator } from '../../ui/annunciator';
import { Checklist, ChecklistRow } from '../../ui/checklist';
import { Panel } from '../../ui/panel';
import { DrillControls } from './drill-controls';

interface Step {
  key: keyof SetupProgress;
  label: string;
  description: string;
  action: ReactNode;
}

function StepLink({ path, children }: { path: string; children: string }): ReactNode {
  return (
    <Button component={Link} to={path} variant="outline">
      {children}
    </Button>
  );
}

const STEPS: Step[] = [
  {
    key: 'hasEmergencyNumber',
    label: 'Set the emergency number',
    description: 'A phone without data calls or texts it.',
    action: <StepLink path="/organization">Open Organization</StepLink>,
  },
  {
    key: 'hasResponder',
    label: 'Add a responder',
    description: 'Responders are woken by every SOS.',
    action: <StepLink path="/people">Open People</StepLink>,
  },
  {
    key: 'hasManagedTeam',
    label: 'Add a team with a manager',
    description: 'Its manager hears first when a member misses a safety timer.',
    action: <StepLink path="/teams">Open Teams</StepLink>,
  },
  {
    key: 'hasTeamMember',
    label: 'Put your field staff in teams',
    description: 'Each new person gets a link to set their password.',
    action: <StepLink path="/people">Open People</StepLink>,
  },
  {
    key: 'hasSignedInResponder',
    label: 'Have a responder sign in',
    description: 'Give them their password link, and have them sign in on their phone.',
    action: <StepLink path="/people?role=responder">Show responders</StepLink>,
  },
  {
    key: 'hasAcknowledgedDrill',
    label: 'Prove it with a drill',
    description: 'Done once someone acknowledges a drill SOS.',
    action: <DrillControls />,
  },
];

/** Draws nothing once every step is done. */
export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactNode {
  const doneCount = STEPS.filter(({ key }) => progress[key]).length;
  if (doneCount === STEPS.length) return null;
  return (
    <Panel
      title="Set-up checklist"
      description="Finish these before anyone relies on the app."
      status={<Annunciator tone="accent" icon={ListChecks} label={`${doneCount} of ${STEPS.length}`} />}
      isFlush
    >
      <Checklist>
        {STEPS.map(({ key, label, description, action }, index) => (
          <ChecklistRow
            key={key}
            label={label}
            description={description}
            marker={
              <Text size="lg" c="dimmed">
                {index + 1}
              </Text>
            }
          >
            {progress[key] ? <Annunciator tone="safe" label="Done" /> : action}
          </ChecklistRow>
        ))}
      </Checklist>
    </Panel>
  );
}
