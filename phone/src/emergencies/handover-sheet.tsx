import { useEndpoint } from '@safety/client/react/use-endpoint';
import { emergencyEndpoints } from '@safety/core/emergencies/endpoints';
import { createNameMatcher, toSearchKey } from '@safety/core/names';
import { useState, useTransition, type ReactNode } from 'react';
import { QueryState } from '../shell/query-state';
import { Button } from '../ui/button';
import { RadioRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { SearchField } from '../ui/text-field';
import { useEmergencyUpdates } from './hooks';
import { messages } from './messages';

/** With more candidates than this, a search narrows them. */
const MAX_LISTED_COUNT = 12;

export function HandoverSheet({
  emergencyId: id,
  onClose,
}: {
  emergencyId: string;
  onClose: () => void;
}): ReactNode {
  const t = useTranslate();
  const { sendUpdate } = useEmergencyUpdates(id);
  const query = useEndpoint(emergencyEndpoints.listHandoverCandidates, { params: { id } });
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const [isSubmitting, startSubmission] = useTransition();

  const candidates = query.data?.items ?? [];
  const matchesName = createNameMatcher(search);
  const listed = candidates.filter(({ name }) => matchesName(toSearchKey(name))).slice(0, MAX_LISTED_COUNT);
  const chosen = listed.find(({ userId }) => userId === chosenId);

  async function offerHandover(): Promise<void> {
    if (chosen && (await sendUpdate({ action: 'hand_over', userId: chosen.userId }))) onClose();
  }

  return (
    <Sheet
      isOpen
      title={t(messages.handOver)}
      onClose={onClose}
      footer={
        <Button
          label={t(messages.askToTakeOver)}
          isDisabled={!chosen}
          isBusy={isSubmitting}
          onPress={() => startSubmission(offerHandover)}
        />
      }
    >
      <Text color="secondary">{t(messages.handOverHint)}</Text>
      {candidates.length > MAX_LISTED_COUNT && (
        <SearchField label={t(messages.searchByName)} value={search} onChangeText={setSearch} />
      )}
      <QueryState query={query} />
      {query.data && listed.length === 0 && <Text>{t(messages.nobodyFound)}</Text>}
      {listed.length > 0 && (
        <RowGroup role="radiogroup" aria-label={t(messages.handOver)}>
          {listed.map(({ userId, name }) => (
            <RadioRow
              key={userId}
              title={name}
              isChecked={userId === chosenId}
              onSelect={() => setChosenId(userId)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
