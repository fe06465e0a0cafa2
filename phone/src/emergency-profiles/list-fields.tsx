import {
  EMPTY_CONTACT,
  isBlankContact,
  MAX_CONTACT_COUNT,
  MAX_OTHER_NUMBER_COUNT,
  MAX_RELATION_LENGTH,
  type ProfileContent,
} from '@safety/core/emergency-profiles/profile';
import { nameSchema, phoneNumberSchema } from '@safety/core/fields';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Panel } from '../ui/panel';
import { Section } from '../ui/section';
import { TextField } from '../ui/text-field';
import { messages } from './messages';

type Contact = ProfileContent['contacts'][number];

interface ListFieldsProps<Item> {
  items: Item[];
  showsErrors: boolean;
  onChange: (items: Item[]) => void;
}

function replaceItem<Item>(items: Item[], index: number, replacements: Item[]): Item[] {
  return [...items.slice(0, index), ...replacements, ...items.slice(index + 1)];
}

interface NumberFieldProps {
  label: string;
  value: string;
  isChecked: boolean;
  trailing?: ReactNode;
  onChangeText: (text: string) => void;
}

function NumberField({ isChecked, ...fieldProps }: NumberFieldProps): ReactNode {
  const t = useTranslate();
  const isInvalid = isChecked && !phoneNumberSchema.safeParse(fieldProps.value).success;
  return (
    <TextField
      {...fieldProps}
      isLeftToRight
      inputMode="tel"
      hint={t(messages.numberHint)}
      error={isInvalid ? t(messages.invalidNumber) : undefined}
    />
  );
}

function RemoveButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const t = useTranslate();
  return <IconButton icon={Trash} label={t(messages.remove, { name })} onPress={onPress} />;
}

export function OtherNumberFields({ items, showsErrors, onChange }: ListFieldsProps<string>): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t(messages.otherNumbers)}>
      {items.map((phone, index) => {
        const label = t(messages.otherNumber, { number: index + 1 });
        return (
          <NumberField
            key={index}
            label={label}
            value={phone}
            isChecked={showsErrors && phone.trim() !== ''}
            trailing={<RemoveButton name={label} onPress={() => onChange(replaceItem(items, index, []))} />}
            onChangeText={(text) => onChange(replaceItem(items, index, [text]))}
          />
        );
      })}
      {items.length < MAX_OTHER_NUMBER_COUNT && (
        <Button
          label={t(messages.addNumber)}
          icon={Plus}
          variant="outline"
          onPress={() => onChange([...items, ''])}
        />
      )}
    </Section>
  );
}

export function ContactFields({ items, showsErrors, onChange }: ListFieldsProps<Contact>): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t(messages.contacts)}>
      {items.map((contact, index) => {
        const label = t(messages.contact, { number: index + 1 });
        const isChecked = showsErrors && !isBlankContact(contact);
        const editContact = (edits: Partial<Contact>): void =>
          onChange(replaceItem(items, index, [{ ...contact, ...edits }]));
        return (
          <Panel key={index} role="group" aria-label={label}>
            <TextField
              label={t(messages.name)}
              error={isChecked && contact.name.trim() === '' ? t(messages.nameRequired) : undefined}
              maxLength={nameSchema.maxLength ?? undefined}
              value={contact.name}
              trailing={<RemoveButton name={label} onPress={() => onChange(replaceItem(items, index, []))} />}
              onChangeText={(name) => editContact({ name })}
            />
            <TextField
              label={t(messages.relation)}
              maxLength={MAX_RELATION_LENGTH}
              value={contact.relation}
              onChangeText={(relation) => editContact({ relation })}
            />
            <NumberField
              label={t(messages.phone)}
              value={contact.phone}
              isChecked={isChecked}
              onChangeText={(phone) => editContact({ phone })}
            />
          </Panel>
        );
      })}
      {items.length < MAX_CONTACT_COUNT && (
        <Button
          label={t(messages.addContact)}
          icon={Plus}
          variant="outline"
          onPress={() => onChange([...items, EMPTY_CONTACT])}
        />
      )}
    </Section>
  );
}
