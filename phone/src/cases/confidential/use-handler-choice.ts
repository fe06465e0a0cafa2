import { useOtherHandlers } from '@safety/client/cases/hooks';
import type { Addressees } from '@safety/core/cases/commands';
import type { ReportHandler } from '@safety/core/cases/records';
import { difference, partition, union, without } from 'es-toolkit';
import { useState } from 'react';

export interface HandlerChoice {
  handlers: ReportHandler[];
  addressees: Addressees;
  setIsChosen: (handlerId: string, isChosen: boolean) => void;
}

/** A handler who is named while the form is open starts unticked, since the reporter may not notice them. */
export function useHandlerChoice(earlierExcludedIds: string[] = []): HandlerChoice {
  const handlers = useOtherHandlers();
  const allIds = handlers.map(({ id }) => id);
  const [chosenIds, setChosenIds] = useState(() => difference(allIds, earlierExcludedIds));
  const [handlerIds, excludedIds] = partition(allIds, (id) => chosenIds.includes(id));
  return {
    handlers,
    addressees: { handlerIds, excludedIds },
    setIsChosen: (id, isChosen) => setChosenIds(isChosen ? union(chosenIds, [id]) : without(chosenIds, id)),
  };
}
