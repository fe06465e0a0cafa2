import { Button } from '@mantine/core';
import { useServerTime } from '@safety/client/react/use-server-time';
import { Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { IconButton } from '../../ui/buttons';
import { Checklist } from '../../ui/checklist';
import { Panel } from '../../ui/panel';
import { useEditor } from '../../ui/use-editor';
import { ActionRow } from '../action-row';
import { ActionDialog } from './action-dialog';
import type { CaseProps } from './props';

export function ActionsPanel({ details }: CaseProps): ReactNode {
  const { actions } = details;
  const now = useServerTime();
  const editor = useEditor();
  const addButton = (
    <Button variant="default" onClick={editor.openNew}>
      Add an action
    </Button>
  );
  return (
    <>
      <Panel title="Actions" description={actions.length === 0 && 'None yet.'} actions={addButton} isFlush>
        {actions.length > 0 && (
          <Checklist>
            {actions.map(({ owner, ...action }) => (
              <ActionRow
                key={action.id}
                action={{ caseId: details.id, ...action }}
                ownerName={owner?.name}
                now={now}
              >
                {!owner && <Annunciator tone="caution" label="No owner" />}
                <span className="screen-only">
                  <IconButton
                    icon={Pencil}
                    label={`Change: ${action.title}`}
                    onClick={() => editor.openExisting(action.id)}
                  />
                </span>
              </ActionRow>
            ))}
          </Checklist>
        )}
      </Panel>
      {editor.props && <ActionDialog details={details} {...editor.props} />}
    </>
  );
}
