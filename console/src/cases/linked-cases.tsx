import { Button, Group, Menu } from '@mantine/core';
import { useCases } from '@safety/client/cases/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands } from '@safety/core/cases/commands';
import { getCasePath } from '@safety/core/cases/console-paths';
import type { CaseLink } from '@safety/core/cases/events';
import { caseMessages } from '@safety/core/cases/messages';
import {
  buildEmergencyCase,
  buildIncidentCase,
  canOpenCase,
  needsFollowUp,
  type LinkedCaseInput,
} from '@safety/core/cases/opening';
import type { CaseSummary } from '@safety/core/cases/views';
import type { Emergency } from '@safety/core/emergencies/records';
import type { Incident } from '@safety/core/incidents/records';
import { useMutation } from '@tanstack/react-query';
import { ChevronDown, FolderLock } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import { v4 as createUuid } from 'uuid';
import { notifyError } from '../ui/feedback';
import { t } from '../ui/format';
import { Panel } from '../ui/panel';

const CASE_ICON = <FolderLock size={18} aria-hidden />;

interface CaseButtonsProps {
  input: LinkedCaseInput;
  /** Makes opening a case the main action. */
  isOffered?: boolean;
}

function useLinkedCases(recordId: string): CaseSummary[] {
  return useCases().data?.items.filter(({ linkIds }) => linkIds.includes(recordId)) ?? [];
}

function OpenCaseButton({ input, isOffered }: CaseButtonsProps): ReactNode {
  const session = useSession();
  const navigate = useNavigate();
  const [id] = useState(() => createUuid());
  const opening = useMutation({
    mutationFn: () => session.executeCommand(caseCommands.openCase, { params: { id }, body: input.body }),
    onSuccess: () => navigate(getCasePath(id)),
    onError: notifyError,
  });
  return (
    <Button
      variant={isOffered ? 'filled' : 'default'}
      leftSection={CASE_ICON}
      loading={opening.isPending}
      onClick={() => opening.mutate()}
    >
      {t(caseMessages.openCase)}
    </Button>
  );
}

function AddToCaseMenu({ link }: { link: CaseLink }): ReactNode {
  const session = useSession();
  const openCases = useCases().data?.items.filter(({ isClosed }) => !isClosed) ?? [];
  const linking = useMutation({
    mutationFn: (id: string) =>
      session.executeCommand(caseCommands.addLink, {
        params: { id, linkId: link.id },
        body: { type: link.type },
      }),
    onError: notifyError,
  });
  if (openCases.length === 0) return null;
  return (
    <Menu position="bottom-start" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          variant="default"
          rightSection={<ChevronDown size={16} aria-hidden />}
          loading={linking.isPending}
        >
          Add to a case
        </Button>
      </Menu.Target>
      <Menu.Dropdown maw={420} mah={360} style={{ overflowY: 'auto' }}>
        {openCases.map(({ id, title }) => (
          <Menu.Item key={id} onClick={() => linking.mutate(id)}>
            {title}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

/** Leads to the user's cases that link the record or, if there are none, offers to put it in one. */
function CaseButtons(props: CaseButtonsProps): ReactNode {
  const { link } = props.input;
  const linkedCases = useLinkedCases(link.id);
  if (linkedCases.length === 0) {
    return (
      <>
        <OpenCaseButton {...props} />
        <AddToCaseMenu link={link} />
      </>
    );
  }
  return linkedCases.map(({ id, title }) => (
    <Button
      key={id}
      component={Link}
      to={getCasePath(id)}
      variant="default"
      leftSection={CASE_ICON}
      maw={360}
    >
      Case: {title}
    </Button>
  ));
}

export function IncidentCaseButtons({ incident }: { incident: Incident }): ReactNode {
  return canOpenCase(useUser().role) && <CaseButtons input={buildIncidentCase(incident)} />;
}

export function EmergencyCasePanel({ emergency }: { emergency: Emergency }): ReactNode {
  const hasCase = useLinkedCases(emergency.id).length > 0;
  const isOffered = !hasCase && needsFollowUp(emergency);
  if (!canOpenCase(useUser().role)) return null;
  return (
    <Panel
      title={isOffered ? t(caseMessages.offerTitle) : 'Case'}
      description={!hasCase && t(caseMessages.offer)}
    >
      <Group gap="xs">
        <CaseButtons input={buildEmergencyCase(emergency, t)} isOffered={isOffered} />
      </Group>
    </Panel>
  );
}
