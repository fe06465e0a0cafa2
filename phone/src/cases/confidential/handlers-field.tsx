import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { SyncedEmptyState } from '../../shell/synced-empty-state';
import { CheckboxRow } from '../../ui/choice-rows';
import { Field } from '../../ui/field';
import { useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { confidentialMessages as messages } from './messages';
import type { HandlerChoice } from './use-handler-choice';

export function HandlersField({ choice }: { choice: HandlerChoice }): ReactNode {
  const t = useTranslate();
  const { handlers, addressees, isEdited, setIsChosen } = choice;
  if (handlers.length === 0)
    return (
      <SyncedEmptyState
        icon={ShieldOff}
        iconColor="caution"
        title={t(messages.noHandler)}
        message={t(messages.noHandlerHint)}
      />
    );

  return (
    <Field
      label={t(messages.recipients)}
      hint={t(messages.recipientsHint)}
      error={isEdited && addressees.handlerIds.length === 0 ? t(messages.nobodyChosen) : undefined}
    >
      <RowGroup role="group" aria-label={t(messages.recipients)}>
        {handlers.map(({ id, name }) => (
          <CheckboxRow
            key={id}
            title={name}
            isChecked={addressees.handlerIds.includes(id)}
            onChange={(isChecked) => setIsChosen(id, isChecked)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
