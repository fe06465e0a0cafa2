import { Anchor } from '@mantine/core';
import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands } from '@safety/core/cases/commands';
import { canOpenCase } from '@safety/core/cases/opening';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { getEmergencyPath, getIncidentPath } from '../../shell/paths';
import { IconButton } from '../../ui/buttons';
import { Checklist, ChecklistRow } from '../../ui/checklist';
import { confirmAction } from '../../ui/confirm';
import { Panel } from '../../ui/panel';
import type { CaseProps } from './props';

const LINK_TYPES = {
  incident: { name: 'Incident', getPath: getIncidentPath },
  emergency: { name: 'Emergency', getPath: getEmergencyPath },
};

export function LinksPanel({ details: { id, links } }: CaseProps): ReactNode {
  const session = useSession();
  const emptyText = canOpenCase(useUser().role)
    ? 'None linked. Choose “Add to a case” on the page of one.'
    : 'None linked.';

  function confirmUnlinking(linkId: string, label: string): void {
    confirmAction({
      title: `Unlink ${label}`,
      message: 'The record itself does not change, and the people affected stay listed.',
      confirmLabel: 'Unlink',
      onConfirm: () =>
        session.executeCommand(caseCommands.removeLink, { params: { id, linkId }, body: undefined }),
    });
  }

  return (
    <Panel title="Incidents and emergencies" description={links.length === 0 && emptyText} isFlush>
      {links.length > 0 && (
        <Checklist>
          {links.map(({ id: linkId, type, label }) => (
            <ChecklistRow
              key={linkId}
              label={
                <Anchor component={Link} to={LINK_TYPES[type].getPath(linkId)} underline="hover" inherit>
                  {label}
                </Anchor>
              }
              description={LINK_TYPES[type].name}
            >
              <span className="screen-only">
                <IconButton
                  icon={X}
                  label={`Unlink ${label}`}
                  onClick={() => confirmUnlinking(linkId, label)}
                />
              </span>
            </ChecklistRow>
          ))}
        </Checklist>
      )}
    </Panel>
  );
}
