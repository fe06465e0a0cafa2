import { useOtherHandlers } from '@safety/client/cases/hooks';
import type { Addressees } from '@safety/core/cases/commands';
import type { ReportHandler } from '@safety/core/cases/records';
import { partition, union, without } from 'es-toolkit';
import { useState } from 'react';

export interface HandlerChoice {
  handlers: ReportHandler[];
  addressees: Addressees;
  /** Whether the reporter has ticked or unticked anyone. */
  isEdited: boolean;
  setIsChosen: (handlerId: string, isChosen: boolean) => void;
}

/** A handler who is named while the form is open starts unticked, since the reporter may not notice them. */
export function useHandlerChoice(initialSelection: 'all' | 'none'): HandlerChoice {
  const handlers = useOtherHandlers();
  const allIds = handlers.map(({ id }) => id);
  const [initialIds] = useState(initialSelection === 'all' ? allIds : []);
  const [chosenIds, setChosenIds] = useState(initialIds);
  const [handlerIds, excludedUserIds] = partition(allIds, (id) => chosenIds.includes(id));
  return {
    handlers,
    addressees: { handlerIds, excludedUserIds },
    isEdited: chosenIds !== initialIds,
    setIsChosen: (id, isChosen) => setChosenIds(isChosen ? union(chosenIds, [id]) : without(chosenIds, id)),
  };
}
