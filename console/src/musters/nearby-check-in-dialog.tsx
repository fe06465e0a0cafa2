import { Checkbox, Textarea } from '@mantine/core';
import { useNearbyCheckIn, useProximityGroups } from '@safety/client/nearby/hooks';
import { usePresence } from '@safety/client/presence/hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { Incident } from '@safety/core/incidents/records';
import { musterCommands } from '@safety/core/musters/commands';
import { MAX_MESSAGE_LENGTH } from '@safety/core/musters/words';
import { nearbyMessages, proximityLabels } from '@safety/core/nearby/messages';
import { PROXIMITIES } from '@safety/core/nearby/proximity';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { getBoardPath } from '../shell/paths';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { FormDialog } from '../ui/form';
import { formatter, summarizeNames, t } from '../ui/format';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { LoadingState } from '../ui/states';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';
import { Headcount, RequestLink } from './request-labels';

export function NearbyCheckInDialog({
  id: newRequestId,
  incident,
  onClose,
}: EditorProps & { incident: Incident }): ReactNode {
  const session = useSession();
  const navigate = useNavigate();
  const groups = useProximityGroups(incident, useServerTime());
  const { lastFetchTime, hasFetchFailed } = usePresence();
  const { running, listUnaskedIds } = useNearbyCheckIn(incident.id);
  const requestId = running?.id ?? newRequestId;
  const listRecipientIds = (includesUnknown: boolean): string[] =>
    listUnaskedIds([...groups.near, ...(includesUnknown ? groups.unknown : [])]);
  const form = useSchemaForm({
    schema: musterCommands.sendIncidentCheckIn.body,
    initialValues: {
      message: t(nearbyMessages.checkInMessage, { title: incident.title }),
      includesUnknown: false,
    },
    toInput: ({ message, includesUnknown }) => ({ message, userIds: listRecipientIds(includesUnknown) }),
    submit: (body) =>
      session.executeCommand(musterCommands.sendIncidentCheckIn, {
        params: { id: incident.id, requestId },
        body,
      }),
    onSuccess: () => void navigate(getBoardPath(requestId)),
  });
  const { getInputProps, values, errors } = form.fields;
  const submitLabel = t(running ? nearbyMessages.addToCheckIn : nearbyMessages.sendCheckIn, {
    count: listRecipientIds(values.includesUnknown).length,
  });

  return (
    <FormDialog
      title={`People near ${incident.title}`}
      form={form}
      submitLabel={submitLabel}
      onClose={onClose}
    >
      {running && (
        <Panel title={t(nearbyMessages.checkInRunning)} isFlush>
          <Checklist>
            <ChecklistRow label={<RequestLink request={running} />} description={running.message}>
              <Headcount request={running} />
            </ChecklistRow>
          </Checklist>
        </Panel>
      )}
      {lastFetchTime === null &&
        (hasFetchFailed ? <Notice tone="caution">Positions could not be loaded.</Notice> : <LoadingState />)}
      {lastFetchTime !== null && (
        <Panel isFlush>
          <Checklist>
            {PROXIMITIES.map((proximity) => (
              <ChecklistRow
                key={proximity}
                label={t(proximityLabels[proximity])}
                description={summarizeNames(groups[proximity].map(({ user }) => user.displayName))}
              >
                <b>{formatter.formatNumber(groups[proximity].length)}</b>
              </ChecklistRow>
            ))}
          </Checklist>
        </Panel>
      )}
      <Checkbox
        label={t(nearbyMessages.includeUnknown, { count: listUnaskedIds(groups.unknown).length })}
        {...getInputProps('includesUnknown', { type: 'checkbox' })}
        error={errors.userIds}
      />
      {!running && (
        <Textarea label="Message" rows={2} maxLength={MAX_MESSAGE_LENGTH} {...getInputProps('message')} />
      )}
    </FormDialog>
  );
}
