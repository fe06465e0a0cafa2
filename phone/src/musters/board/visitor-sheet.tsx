import { nameSchema } from '@safety/core/fields';
import { musterCommands } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest, Visitor } from '@safety/core/musters/records';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSend } from '../../shell/requests';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { PersonPointField } from '../assembly-point-fields';
import { messages } from '../messages';
import { DrillAnnunciator } from '../request-summary';

export function VisitorSheet({ request, onClose }: { request: TeamRequest; onClose: () => void }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const form = useFormik<Pick<Visitor, 'name' | 'assemblyPointId'>>({
    initialValues: { name: '', assemblyPointId: request.assemblyPointIds[0] ?? null },
    validate: ({ name }) =>
      nameSchema.safeParse(name).success ? {} : { name: t(messages.visitorNameRequired) },
    async onSubmit(body) {
      const params = { id: request.id, visitorId: createUuid() };
      if (await send(musterCommands.addVisitor, { params, body })) onClose();
    },
  });
  const label = t(boardMessages.addVisitor);

  return (
    <Sheet
      isOpen
      title={label}
      onClose={onClose}
      footer={<Button label={label} isBusy={form.isSubmitting} onPress={() => void form.submitForm()} />}
    >
      <DrillAnnunciator request={request} />
      <TextField
        label={t(messages.visitorName)}
        hint={t(messages.visitorHint)}
        error={form.submitCount > 0 ? form.errors.name : undefined}
        value={form.values.name}
        onChangeText={form.handleChange('name')}
        maxLength={nameSchema.maxLength ?? undefined}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PersonPointField
        request={request}
        selectedId={form.values.assemblyPointId}
        onChange={(id) => void form.setFieldValue('assemblyPointId', id)}
      />
    </Sheet>
  );
}
