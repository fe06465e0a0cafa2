import { useCases, useUnconfirmedWrites } from '@safety/client/cases/hooks';
import { selectWrites } from '@safety/client/cases/queued-writes';
import { useUser } from '@safety/client/react/record-hooks';
import { caseCommands } from '@safety/core/cases/commands';
import { caseMessages } from '@safety/core/cases/messages';
import {
  buildEmergencyCase,
  buildIncidentCase,
  canOpenCase,
  listInputLinks,
  needsFollowUp,
  type LinkedCaseInput,
} from '@safety/core/cases/opening';
import type { Emergency } from '@safety/core/emergencies/records';
import type { Incident } from '@safety/core/incidents/records';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useOpenRoute } from '../shell/navigation';
import { useSend } from '../shell/requests';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { CaseRows } from './case-rows';

/** The user's cases that link a record or, if there are none, a button that opens one. */
function LinkedCases({
  input,
  isOffered = false,
}: {
  input: LinkedCaseInput;
  isOffered?: boolean;
}): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const openRoute = useOpenRoute();
  const [newCaseId] = useState(() => createUuid());
  const query = useCases();
  const queuedWrite = selectWrites(useUnconfirmedWrites(query), caseCommands.openCase).find(
    ({ entry, body }) =>
      listInputLinks(body).some(({ id }) => id === input.link.id) && entry.state !== 'refused',
  );
  const linkedCases = query.data?.items.filter(({ linkIds }) => linkIds.includes(input.link.id)) ?? [];
  if (linkedCases.length > 0) return <CaseRows cases={linkedCases} />;

  async function openCase(): Promise<void> {
    const caseId = queuedWrite?.params.id ?? newCaseId;
    const isQueued =
      queuedWrite !== undefined ||
      (await send(caseCommands.openCase, { params: { id: caseId }, body: input.body }));
    if (isQueued) openRoute({ screen: 'Case', params: { caseId } });
  }

  const button = (
    <Button
      label={t(caseMessages.openCase)}
      icon={FolderLock}
      variant={isOffered ? 'solid' : 'outline'}
      onPress={() => void openCase()}
    />
  );
  if (!isOffered) return button;
  return (
    <Banner tone="accent" title={t(caseMessages.offerTitle)} message={t(caseMessages.offer)}>
      {button}
    </Banner>
  );
}

export function IncidentCases({ incident }: { incident: Incident }): ReactNode {
  return canOpenCase(useUser().role) && <LinkedCases input={buildIncidentCase(incident)} />;
}

export function EmergencyCases({ emergency }: { emergency: Emergency }): ReactNode {
  const t = useTranslate();
  return (
    canOpenCase(useUser().role) && (
      <LinkedCases input={buildEmergencyCase(emergency, t)} isOffered={needsFollowUp(emergency)} />
    )
  );
}
