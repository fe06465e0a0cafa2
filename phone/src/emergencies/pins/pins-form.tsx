import { PIN_LENGTH } from '@safety/core/emergencies/pins/commands';
import type { Message } from '@safety/core/i18n';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { messages } from './messages';
import { PinField } from './pin-field';
import type { ReportedPin } from './use-pin-proof';
import { useSavePins } from './use-save-pins';

const FIELD_NAMES = ['safePin', 'repeatSafePin', 'duressPin', 'repeatDuressPin'] as const;
type FieldName = (typeof FIELD_NAMES)[number];
type FieldMessages = Partial<Record<FieldName, Message>>;

const HINTS: FieldMessages = { safePin: messages.safePinHint, duressPin: messages.duressPinHint };
/** A change may be watched by whoever demanded it, so its form neither names nor explains duress. */
const NEUTRAL_LABELS: Record<FieldName, Message> = {
  safePin: messages.mainPin,
  repeatSafePin: messages.repeatMainPin,
  duressPin: messages.secondPin,
  repeatDuressPin: messages.repeatSecondPin,
};

function validatePins({
  safePin,
  repeatSafePin,
  duressPin,
  repeatDuressPin,
}: Record<FieldName, string>): FieldMessages {
  const errors: FieldMessages = {};
  if (safePin.length < PIN_LENGTH) errors.safePin = messages.tooShort;
  if (duressPin.length < PIN_LENGTH) errors.duressPin = messages.tooShort;
  else if (duressPin === safePin) errors.duressPin = messages.samePins;
  if (repeatSafePin !== safePin) errors.repeatSafePin = messages.mismatch;
  if (repeatDuressPin !== duressPin) errors.repeatDuressPin = messages.mismatch;
  return errors;
}

export function PinsForm({ currentPin }: { currentPin: ReportedPin | undefined }): ReactNode {
  const t = useTranslate();
  const { mutate: savePins, isPending } = useSavePins();
  const [values, setValues] = useState({
    safePin: '',
    repeatSafePin: '',
    duressPin: '',
    repeatDuressPin: '',
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validatePins(values);
  const formatMessage = (message: Message | undefined): string | undefined =>
    message && t(message, { length: PIN_LENGTH });

  function submitPins(): void {
    setIsSubmitted(true);
    const { safePin, duressPin } = values;
    if (Object.keys(errors).length === 0) savePins({ ...currentPin, newPins: { safePin, duressPin } });
  }

  return (
    <Screen footer={<Button label={t(commonMessages.save)} isBusy={isPending} onPress={submitPins} />}>
      <Text>{t(messages.summary)}</Text>
      {FIELD_NAMES.map((name) => (
        <PinField
          key={name}
          label={t(currentPin ? NEUTRAL_LABELS[name] : messages[name])}
          hint={currentPin ? undefined : formatMessage(HINTS[name])}
          error={isSubmitted ? formatMessage(errors[name]) : undefined}
          value={values[name]}
          onChange={(pin) => setValues({ ...values, [name]: pin })}
        />
      ))}
    </Screen>
  );
}
