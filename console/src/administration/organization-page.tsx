import { Button, Checkbox, NumberInput, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useOrg, useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { accountCommands } from '@safety/core/accounts/commands';
import { getCountryName } from '@safety/core/geography/countries';
import { pickBy } from 'es-toolkit';
import { Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { RequiredRolesPanel } from '../accounts/second-factor/required-roles-panel';
import { SERVER_URL } from '../shell/browser-client';
import { Annunciator } from '../ui/annunciator';
import { IconButton } from '../ui/buttons';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { FormDialog } from '../ui/form';
import { compareText, formatCount } from '../ui/format';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { useEditor } from '../ui/use-editor';
import { convertBlankToNull, useSchemaForm } from '../ui/use-schema-form';
import { PhoneCountrySelect } from './phone-country-select';
import { TeamDialog } from './teams/team-dialog';

const APP_LOCK_DESCRIPTION =
  'The phone’s own fingerprint, face or passcode. SOS, check-ins and “Need help” work without it.';

function OrganizationDialog({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const {
    name,
    emergencyNumber,
    phoneCountry,
    positionRetentionDays,
    historyRetentionDays,
    requiresAppLock,
  } = useOrg();
  const form = useSchemaForm({
    schema: accountCommands.updateOrg.body,
    initialValues: {
      name,
      emergencyNumber: emergencyNumber ?? '',
      phoneCountry: phoneCountry ?? '',
      positionRetentionDays,
      historyRetentionDays: historyRetentionDays ?? '',
      requiresAppLock,
    },
    toInput: (values) => ({
      ...values,
      emergencyNumber: convertBlankToNull(values.emergencyNumber),
      phoneCountry: convertBlankToNull(values.phoneCountry),
      historyRetentionDays: values.historyRetentionDays === '' ? null : values.historyRetentionDays,
    }),
    submit(input): Promise<unknown> {
      // Only the edited fields, so that another admin's change to the rest survives.
      const body = pickBy(input, (_value, fieldName) => form.fields.isDirty(fieldName));
      return session.executeCommand(accountCommands.updateOrg, { params: {}, body });
    },
    successMessage: 'Settings saved.',
    onSuccess: onClose,
  });
  const { getInputProps, values } = form.fields;
  return (
    <FormDialog title="Edit settings" form={form} submitLabel="Save" onClose={onClose}>
      <TextInput label="Name" autoComplete="organization" data-autofocus {...getInputProps('name')} />
      <TextInput
        label="Emergency number"
        description="With + and country code. Someone must answer it at all hours."
        type="tel"
        autoComplete="off"
        {...getInputProps('emergencyNumber')}
      />
      <PhoneCountrySelect emptyLabel="None" {...getInputProps('phoneCountry')} />
      <NumberInput label="Days to keep positions" hideControls {...getInputProps('positionRetentionDays')} />
      {values.positionRetentionDays < positionRetentionDays && (
        <Notice tone="caution">
          Positions, trails and texts that are older than this will be deleted for good.
        </Notice>
      )}
      <NumberInput
        label="Days to keep alerts and geofence events"
        description="Leave it empty to keep them."
        hideControls
        {...getInputProps('historyRetentionDays')}
      />
      {typeof values.historyRetentionDays === 'number' &&
        values.historyRetentionDays < (historyRetentionDays ?? Infinity) && (
          <Notice tone="caution">
            Alerts and geofence events that are older than this will be deleted for good.
          </Notice>
        )}
      <Checkbox
        label="Require an app lock on phones"
        description={APP_LOCK_DESCRIPTION}
        {...getInputProps('requiresAppLock', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}

export function OrganizationPage(): ReactNode {
  const org = useOrg();
  const hasSynced = useHasSynced('essentials');
  const [isEditing, dialog] = useDisclosure();
  const teamEditor = useEditor();
  const teamsWithNumber = useRecords('team')
    .filter((team) => team.emergencyNumber)
    .sort((first, second) => compareText(first.name, second.name));

  // Before the first sync, `org` is the copy stored at sign-in, and saving it would undo later changes.
  const editButton = (
    <Button onClick={dialog.open} disabled={!hasSynced}>
      Edit settings
    </Button>
  );

  return (
    <Page title="Organization" width="narrow" actions={editButton}>
      <Panel title="Details" isFlush>
        <Checklist>
          <ChecklistRow label="Name">{org.name}</ChecklistRow>
          <ChecklistRow label="Server address" description="The phone app signs in here.">
            {SERVER_URL}
          </ChecklistRow>
          <ChecklistRow label="Default country" description="For phone numbers that have no country code.">
            {org.phoneCountry ? getCountryName(org.phoneCountry, 'en') : 'None'}
          </ChecklistRow>
          <ChecklistRow label="App lock" description={APP_LOCK_DESCRIPTION}>
            {org.requiresAppLock ? 'Required' : 'Off'}
          </ChecklistRow>
        </Checklist>
      </Panel>
      <Panel
        title="Emergency numbers"
        description="During an SOS the app offers to call or text these, which works without data. A team can have its own."
        isFlush
      >
        <Checklist>
          <ChecklistRow label="Whole organization">
            {org.emergencyNumber ?? <Annunciator tone="caution" label="Not set" isSolid />}
          </ChecklistRow>
          {teamsWithNumber.map(({ id, name, emergencyNumber }) => (
            <ChecklistRow key={id} label={name}>
              <IconButton icon={Pencil} label={`Edit ${name}`} onClick={() => teamEditor.openExisting(id)} />
              {emergencyNumber}
            </ChecklistRow>
          ))}
        </Checklist>
      </Panel>
      <RequiredRolesPanel />
      <Panel title="Retention" isFlush>
        <Checklist>
          <ChecklistRow
            label="Positions, trails and texts"
            description="Deleted automatically once they are this old."
          >
            {formatCount(org.positionRetentionDays, 'day')}
          </ChecklistRow>
          <ChecklistRow label="Alerts and geofence events">
            {org.historyRetentionDays === null ? 'No limit' : formatCount(org.historyRetentionDays, 'day')}
          </ChecklistRow>
        </Checklist>
      </Panel>
      {isEditing && <OrganizationDialog onClose={dialog.close} />}
      {teamEditor.props && <TeamDialog {...teamEditor.props} />}
    </Page>
  );
}
