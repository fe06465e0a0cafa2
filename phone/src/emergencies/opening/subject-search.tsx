import { useSubjectSearch } from '@safety/client/emergencies/hooks';
import type { Person } from '@safety/core/emergencies/causes';
import { useState, type ReactNode } from 'react';
import { QueryState } from '../../shell/query-state';
import { useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SearchField } from '../../ui/text-field';
import { messages } from '../messages';

export function SubjectSearch({ onChoose }: { onChoose: (subject: Person) => void }): ReactNode {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const { query, subjects } = useSubjectSearch(search);
  return (
    <Screen>
      <Text color="secondary">{t(messages.openHint)}</Text>
      <SearchField label={t(messages.searchByName)} value={search} onChangeText={setSearch} />
      <QueryState query={query} />
      {query.isSuccess && search.trim() !== '' && subjects.length === 0 && (
        <Text>{t(messages.nobodyFound)}</Text>
      )}
      {subjects.length > 0 && (
        <RowGroup>
          {subjects.map(({ userId, name, teamNames }) => (
            <Row
              key={userId}
              title={name}
              subtitle={teamNames || undefined}
              onPress={() => onChoose({ userId, name })}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
