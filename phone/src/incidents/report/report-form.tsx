import { listInvalidFields, type ReportValues } from '@safety/client/incidents/report-values';
import { useSession } from '@safety/client/react/session-hooks';
import { partyLabels } from '@safety/core/incidents/messages';
import { INVOLVED_PARTIES } from '@safety/core/incidents/records';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { Field } from '../../ui/field';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { messages } from '../messages';
import { CategoryField } from './category-field';
import { ImpactField } from './impact-field';
import { LocationField } from './location-field';
import { reportMessages } from './messages';
import { SeverityField } from './severity-field';
import { TimeField } from './time-field';
import type { ReportFormState } from './use-report-form';

interface ReportFormProps {
  form: ReportFormState;
  submitLabel: string;
  onSaved: () => void;
  /** Shown above the fields. `children` follow them. */
  notice?: ReactNode;
}

/** The fields that reporting and correcting share. */
export function ReportForm({
  form,
  submitLabel,
  onSaved,
  notice,
  children,
}: PropsWithChildren<ReportFormProps>): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const scrollRef = useRef<ScrollView>(null);
  const locationOffsetRef = useRef(0);
  const { values } = form;
  const errors = form.submitCount > 0 ? form.errors : {};

  function createSetter<Name extends keyof ReportValues>(name: Name): (value: ReportValues[Name]) => void {
    return (value) => void form.setFieldValue(name, value);
  }

  function setValues(changes: Partial<ReportValues>): void {
    void form.setValues((current) => ({ ...current, ...changes }));
  }

  async function submitForm(): Promise<void> {
    const [firstInvalidField] = listInvalidFields(values, session.getServerTime());
    const isBelowLocation = firstInvalidField === 'point' || firstInvalidField === 'occurredAt';
    if (firstInvalidField)
      scrollRef.current?.scrollTo({ y: isBelowLocation ? locationOffsetRef.current : 0 });
    if (await form.submitForm()) onSaved();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      footer={<Button label={submitLabel} isBusy={form.isSubmitting} onPress={() => void submitForm()} />}
    >
      {notice}
      <CategoryField
        value={values.categoryId}
        error={errors.categoryId}
        onChange={createSetter('categoryId')}
      />
      <SeverityField value={values.severity} error={errors.severity} onChange={createSetter('severity')} />
      {/* Neither text field sets maxLength, which would cut dictated or pasted text off unnoticed. */}
      <TextField
        label={t(messages.title)}
        value={values.title}
        error={errors.title}
        onChangeText={createSetter('title')}
      />
      <TextField
        label={t(messages.notes)}
        hint={t(reportMessages.notesHint)}
        value={values.notes}
        error={errors.notes}
        onChangeText={createSetter('notes')}
        multiline
        scrollEnabled={false}
      />
      <Field label={t(messages.parties)}>
        <ChipGroup
          label={t(messages.parties)}
          options={INVOLVED_PARTIES.map((value) => ({ value, label: t(partyLabels[value]) }))}
          selection={values.parties}
          onChange={createSetter('parties')}
        />
      </Field>
      <ImpactField values={values} onChange={setValues} />
      <View onLayout={({ nativeEvent }) => (locationOffsetRef.current = nativeEvent.layout.y - SPACING.lg)}>
        <LocationField values={values} error={errors.point} onChange={setValues} />
      </View>
      <TimeField value={values.occurredAt} error={errors.occurredAt} onChange={createSetter('occurredAt')} />
      {children}
    </Screen>
  );
}
