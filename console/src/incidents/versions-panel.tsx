import { Box, Button } from '@mantine/core';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { incidentCommands } from '@safety/core/incidents/commands';
import { versionMessages } from '@safety/core/incidents/messages';
import type { Incident } from '@safety/core/incidents/records';
import { formatVersion, type VersionWording } from '@safety/core/incidents/version-wording';
import { canRedactVersion } from '@safety/core/incidents/versions';
import { Fragment, type ReactNode } from 'react';
import { TypedText } from '../lists/cells';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { confirmAction } from '../ui/confirm';
import { formatDateTime, t } from '../ui/format';
import { Panel } from '../ui/panel';

function VersionFacts({ facts }: Pick<VersionWording, 'facts'>): ReactNode {
  return (
    <Box
      component="dl"
      display="grid"
      my="xxs"
      style={{ gridTemplateColumns: '140px 1fr', alignItems: 'baseline' }}
    >
      {facts.map(({ label, value }) => (
        <Fragment key={label}>
          <dt>{label}</dt>
          <Box component="dd" m={0} c="var(--mantine-color-text)">
            <TypedText>{value}</TypedText>
          </Box>
        </Fragment>
      ))}
    </Box>
  );
}

export function VersionsPanel({ incident }: { incident: Incident }): ReactNode {
  const session = useSession();
  const categories = useRecords('category');
  const { id: userId, role } = useUser();

  function confirmRedaction(index: number): void {
    const params = { id: incident.id, index: String(index) };
    confirmAction({
      title: 'Redact this version?',
      message: t(versionMessages.redactionWarning),
      confirmLabel: 'Redact',
      successMessage: 'Version redacted.',
      onConfirm: () => session.executeCommand(incidentCommands.redactVersion, { params, body: undefined }),
    });
  }

  return (
    <Panel title="Versions" description="Only the reporter and managers see these." isFlush>
      <Checklist>
        {incident.versions.map((version, index) => {
          const { title, facts, note } = formatVersion(version, {
            language: 'en',
            categories,
            formatDateTime,
          });
          return (
            <ChecklistRow key={index} label={title} description={note ?? <VersionFacts facts={facts} />}>
              {facts.length > 0 && canRedactVersion(incident, index, { userId, role }) && (
                <Button
                  variant="subtle"
                  color="danger"
                  className="screen-only"
                  onClick={() => confirmRedaction(index)}
                >
                  Redact
                </Button>
              )}
            </ChecklistRow>
          );
        })}
      </Checklist>
    </Panel>
  );
}
