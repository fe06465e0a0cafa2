import type { User } from '@safety/core/accounts/records';
import { formatNames } from '@safety/core/emergencies/wording';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Row, RowGroup } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { MemberPicker } from './member-picker';
import { messages } from './messages';

const MAX_LISTED_NAMES = 4;

interface WatchedMembersFieldProps {
  /** The people whom the user may add or remove. */
  members: User[];
  otherTeamsWatchedCount: number;
  value: string[];
  onChange: (userIds: string[]) => void;
}

export function WatchedMembersField({
  members,
  otherTeamsWatchedCount,
  value,
  onChange,
}: WatchedMembersFieldProps): ReactNode {
  const t = useTranslate();
  const [isPicking, setIsPicking] = useState(false);
  const listedIds = value.slice(0, MAX_LISTED_NAMES);
  const names = members.filter(({ id }) => listedIds.includes(id)).map(({ displayName }) => displayName);
  const closePicker = (): void => setIsPicking(false);
  return (
    <Field label={t(messages.watchedMembers)} hint={t(messages.watchedMembersHint)}>
      <RowGroup>
        <Row
          icon={Users}
          iconColor="accent"
          title={t(messages.chooseMembers)}
          subtitle={value.length > 0 ? formatNames(names, t, value.length) : t(messages.nobodyChosen)}
          onPress={() => setIsPicking(true)}
        />
        {otherTeamsWatchedCount > 0 && (
          <Row
            icon={Lock}
            title={t(messages.otherTeamsWatched, { count: otherTeamsWatchedCount })}
            subtitle={t(messages.otherTeamsWatchedHint)}
          />
        )}
      </RowGroup>
      <Sheet
        layout="fill"
        isOpen={isPicking}
        title={t(messages.watchedMembers)}
        onClose={closePicker}
        footer={<Button label={t(commonMessages.done)} onPress={closePicker} />}
      >
        <MemberPicker members={members} value={value} onChange={onChange} />
      </Sheet>
    </Field>
  );
}
