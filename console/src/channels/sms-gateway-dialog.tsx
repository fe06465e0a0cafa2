import { Button, Group, Input, NativeSelect, Text, Textarea, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { channelEndpoints } from '@safety/core/channels/endpoints';
import { getGatewayPresets } from '@safety/core/channels/presets';
import { smsGatewaySchema, type SmsGateway } from '@safety/core/channels/records';
import { Plus, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../ui/buttons';
import { FormDialog } from '../ui/form';
import { Notice } from '../ui/notice';
import { useSchemaForm } from '../ui/use-schema-form';

const BODY_TEMPLATES = { json: '{"to": "{to}", "text": "{text}"}', form: 'to={to}&text={text}' };
const BODY_FORMAT_OPTIONS = [
  { value: 'json', label: 'JSON' },
  { value: 'form', label: 'Form (URL-encoded)' },
];
const INITIAL_VALUES: SmsGateway = {
  method: 'POST',
  url: '',
  headers: [],
  bodyFormat: 'json',
  body: BODY_TEMPLATES.json,
};

/** Request text: no spell check, which some browsers run on a remote service, and no autofill history. */
const CODE_INPUT_PROPS = { classNames: { input: 'monospace' }, autoComplete: 'off', spellCheck: false };

export function SmsGatewayDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useSession();
  const form = useSchemaForm({
    schema: smsGatewaySchema,
    initialValues: INITIAL_VALUES,
    submit: (body) => api.callEndpoint(channelEndpoints.saveSmsGateway, { body }),
    successMessage: 'Gateway saved. Send a test to check it.',
    onSuccess: onClose,
  });
  const { fields } = form;
  const { getInputProps, values } = fields;
  fields.watch('bodyFormat', ({ previousValue, value }) => {
    if (fields.getValues().body === BODY_TEMPLATES[previousValue])
      fields.setFieldValue('body', BODY_TEMPLATES[value]);
  });
  const presets = getGatewayPresets(api.serverUrl);
  const [presetName, setPresetName] = useState('');
  const preset = presets[presetName];

  function applyPreset(name: string): void {
    setPresetName(name);
    fields.setValues(presets[name]?.gateway ?? INITIAL_VALUES);
  }

  return (
    <FormDialog title="SMS gateway" form={form} submitLabel="Save" onClose={onClose}>
      <Text>
        Enter the request that sends one text, with {'{to}'} for the number and {'{text}'} for the message. It
        can hold credentials, so it is never shown again.
      </Text>
      <NativeSelect
        label="Provider"
        data={[{ value: '', label: 'Another' }, ...Object.keys(presets)]}
        value={presetName}
        onChange={(event) => applyPreset(event.currentTarget.value)}
      />
      {preset && (
        <Notice tone="accent">Replace the words in capitals with your own values. {preset.advice}</Notice>
      )}
      <Group align="flex-start" gap="xs">
        <NativeSelect label="Method" data={['POST', 'GET']} w={112} {...getInputProps('method')} />
        <TextInput
          label="Address"
          type="url"
          placeholder="https://sms.example.org/send"
          flex="1 1 220px"
          data-autofocus
          {...CODE_INPUT_PROPS}
          {...getInputProps('url')}
        />
      </Group>
      {values.headers.map((_header, index) => (
        <Group key={index} align="flex-end" gap="xs" wrap="nowrap">
          <TextInput
            label={`Header ${index + 1} name`}
            flex={2}
            {...CODE_INPUT_PROPS}
            {...getInputProps(`headers.${index}.name`)}
          />
          <TextInput
            label={`Header ${index + 1} value`}
            flex={3}
            {...CODE_INPUT_PROPS}
            {...getInputProps(`headers.${index}.value`)}
          />
          <IconButton
            icon={Trash2}
            label={`Remove header ${index + 1}`}
            onClick={() => fields.removeListItem('headers', index)}
          />
        </Group>
      ))}
      {fields.errors.headers && (
        <Input.Error role="alert" size="md">
          Headers: {fields.errors.headers}
        </Input.Error>
      )}
      <Button
        variant="default"
        me="auto"
        leftSection={<Plus size={18} aria-hidden />}
        onClick={() => fields.insertListItem('headers', { name: '', value: '' })}
      >
        Add header
      </Button>
      {values.method === 'POST' && (
        <>
          <NativeSelect label="Content type" data={BODY_FORMAT_OPTIONS} {...getInputProps('bodyFormat')} />
          <Textarea label="Body" minRows={3} autosize {...CODE_INPUT_PROPS} {...getInputProps('body')} />
        </>
      )}
    </FormDialog>
  );
}
