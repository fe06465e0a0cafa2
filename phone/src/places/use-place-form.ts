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
  createPlace: (id: string, values: Values) => Promise<boolean>;
  /** Like `createPlace`. It sends only what differs from `original`, the place when the editor opened. */
  updatePlace: (original: RecordOf<Type>, values: Values, initialValues: Values) => Promise<boolean>;
}

export interface PlaceForm<Values> {
  values: Values;
  /** Empty until the first attempt to save. */
  errors: FieldErrors<Values>;
  isNew: boolean;
  /** Someone else deleted the place while the editor was open. Saving then creates a new one. */
  wasDeleted: boolean;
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
  const [original] = useState(place);
  const [initialValues] = useState(() => options.getInitialValues(original));
  const [isDeleting, setIsDeleting] = useState(false);
  const wasDeleted = original !== undefined && place === undefined && !isDeleting;

  function validateValues(values: Values): FieldErrors<Values> {
    const errors = options.validate(values);
    return nameSchema.safeParse(values.name).success ? errors : { name: t(messages.nameMissing), ...errors };
  }

  function savePlace(values: Values): Promise<boolean> {
    if (wasDeleted) return options.createPlace(createUuid(), values);
    return original ? options.updatePlace(original, values, initialValues) : options.createPlace(id, values);
  }

  const formik = useFormik({
    initialValues,
    validate: validateValues,
    async onSubmit(values) {
      if (await savePlace(values)) closeEditor();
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
    setIsDeleting(isConfirmed);
    if (isConfirmed && (await send(deleteCommand, { params: { id }, body: undefined }))) closeEditor();
  }

  return {
    values: formik.values,
    errors: formik.submitCount > 0 ? validateValues(formik.values) : {},
    isNew: place === undefined,
    wasDeleted,
    isSaving: formik.isSubmitting,
    updateValues: (changes) => void formik.setValues((values) => ({ ...values, ...changes }), false),
    submitForm: formik.submitForm,
    deletePlace,
  };
}
