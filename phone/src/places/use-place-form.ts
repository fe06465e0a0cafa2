import { useRecord } from '@safety/client/react/record-hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import { nameSchema } from '@safety/core/fields';
import type { PlaceType } from '@safety/core/places/commands';
import type { RecordOf } from '@safety/core/records';
import { useFormik } from 'formik';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDiscardGuard, useStackNavigation } from '../shell/navigation';
import { useSend } from '../shell/requests';
import { requestConfirmation } from '../ui/confirmation';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { showToast } from '../ui/toast';
import { deletionMessages, messages } from './messages';
import { PLACE_TYPE_DETAILS } from './place-types';

type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

interface PlaceFormOptions<Type extends PlaceType, Values> {
  type: Type;
  /** Undefined for a new place. */
  id: string | undefined;
  getInitialValues: (place: RecordOf<Type> | undefined) => Values;
  /** Validates every field except `name`. */
  validate: (values: Values) => FieldErrors<Values>;
  /** Resolves to whether the write was queued. */
  save: (id: string, values: Values) => Promise<boolean>;
}

export interface PlaceForm<Values> {
  values: Values;
  /** Empty until the first attempt to save. */
  errors: FieldErrors<Values>;
  isNew: boolean;
  isSaving: boolean;
  updateValues: (changes: Partial<Values>) => void;
  submitForm: () => Promise<void>;
  deletePlace: () => Promise<void>;
}

/** The state of a place editor. Saving or deleting closes the screen. */
export function usePlaceForm<Type extends PlaceType, Values extends { name: string }>(
  options: PlaceFormOptions<Type, Values>,
): PlaceForm<Values> {
  const t = useTranslate();
  const send = useSend();
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const [id] = useState(() => options.id ?? createUuid());
  const place = useRecord(options.type, id);

  function validateValues(values: Values): FieldErrors<Values> {
    const errors = options.validate(values);
    return nameSchema.safeParse(values.name).success ? errors : { name: t(messages.nameMissing), ...errors };
  }

  const formik = useFormik({
    initialValues: options.getInitialValues(place),
    validate: validateValues,
    async onSubmit(values) {
      if (await options.save(id, values)) closeEditor();
    },
  });
  const markSaved = useDiscardGuard(formik.dirty);

  function closeEditor(): void {
    if (isOffline) showToast(t(messages.savedOffline), 'caution');
    markSaved();
    navigation.goBack();
  }

  async function deletePlace(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(messages.deleteTitle, { name: formik.initialValues.name }),
      message: t(deletionMessages[options.type]),
      confirmLabel: t(commonMessages.delete),
      tone: 'danger',
    });
    const { deleteCommand } = PLACE_TYPE_DETAILS[options.type];
    if (isConfirmed && (await send(deleteCommand, { params: { id }, body: undefined }))) closeEditor();
  }

  return {
    values: formik.values,
    errors: formik.submitCount > 0 ? validateValues(formik.values) : {},
    isNew: place === undefined,
    isSaving: formik.isSubmitting,
    updateValues: (changes) => void formik.setValues((values) => ({ ...values, ...changes }), false),
    submitForm: formik.submitForm,
    deletePlace,
  };
}
