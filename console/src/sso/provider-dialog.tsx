import { PasswordInput, TextInput } from '@mantine/core';
import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { getEmailDomain } from '@safety/core/sso/email-domains';
import { ssoEndpoints, ssoInputSchema, type SsoStatus } from '@safety/core/sso/endpoints';
import type { ReactNode } from 'react';
import { CopyField } from '../ui/copy-field';
import { FormDialog } from '../ui/form';
import { useSchemaForm } from '../ui/use-schema-form';

interface ProviderDialogProps extends Pick<SsoStatus, 'redirectUri' | 'settings'> {
  onClose: () => void;
}

export function ProviderDialog({ redirectUri, settings, onClose }: ProviderDialogProps): ReactNode {
  const { api } = useSession();
  const { email } = useUser();
  const form = useSchemaForm({
    schema: ssoInputSchema,
    initialValues: {
      issuer: settings?.issuer ?? '',
      clientId: settings?.clientId ?? '',
      clientSecret: '',
      emailDomains: settings?.emailDomains.join(', ') ?? getEmailDomain(email ?? ''),
    },
    toInput: (values) => ({
      ...values,
      clientSecret: values.clientSecret || undefined,
      emailDomains: values.emailDomains.split(/[\s,;]+/).filter(Boolean),
    }),
    submit: (body) => api.callEndpoint(ssoEndpoints.saveSettings, { body }),
    successMessage: 'Company sign-in saved',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  return (
    <FormDialog title="Company sign-in" width={620} form={form} submitLabel="Save" onClose={onClose}>
      <CopyField label="Register a web application with this redirect address" value={redirectUri} />
      <TextInput
        label="Issuer"
        type="url"
        placeholder="https://login.microsoftonline.com/TENANT_ID/v2.0"
        autoComplete="off"
        {...getInputProps('issuer')}
      />
      <TextInput label="Client ID" autoComplete="off" {...getInputProps('clientId')} />
      <PasswordInput
        label="Client secret"
        description={settings && 'Leave it empty to keep the current one.'}
        autoComplete="new-password"
        {...getInputProps('clientSecret')}
      />
      <TextInput
        label="Email domains"
        description="Separated by commas. People with other addresses keep their passwords."
        autoComplete="off"
        {...getInputProps('emailDomains')}
      />
    </FormDialog>
  );
}
