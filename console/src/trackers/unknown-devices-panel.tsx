import { Button } from '@mantine/core';
import { MAX_UNKNOWN_DEVICES, type UnknownDevice } from '@safety/core/trackers/endpoints';
import { useState, type ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { formatDateTime } from '../ui/format';
import { Panel } from '../ui/panel';
import { useEditor } from '../ui/use-editor';
import { PROTOCOL_LABELS } from './protocols';
import { TrackerDialog } from './tracker-dialog';

export function UnknownDevicesPanel({ devices }: { devices: UnknownDevice[] }): ReactNode {
  const editor = useEditor();
  const [chosenIdentifier, setChosenIdentifier] = useState('');

  function startRegistration(identifier: string): void {
    setChosenIdentifier(identifier);
    editor.openNew();
  }

  return (
    <>
      {devices.length > 0 && (
        <Panel
          title="Unknown devices"
          description={`They report here, but their positions are dropped until you register them. At most ${MAX_UNKNOWN_DEVICES} are listed.`}
          isFlush
        >
          <Checklist>
            {devices.map(({ identifier, protocol, lastHeardAt, lastSosAt }) => (
              <ChecklistRow
                key={identifier}
                label={identifier}
                description={`${PROTOCOL_LABELS[protocol]} · Last heard ${formatDateTime(lastHeardAt)}`}
              >
                {lastSosAt && <Annunciator tone="danger" label={`SOS ${formatDateTime(lastSosAt)}`} />}
                <Button
                  variant="outline"
                  aria-label={`Register ${identifier}`}
                  onClick={() => startRegistration(identifier)}
                >
                  Register
                </Button>
              </ChecklistRow>
            ))}
          </Checklist>
        </Panel>
      )}
      {editor.props && <TrackerDialog {...editor.props} identifier={chosenIdentifier} />}
    </>
  );
}
