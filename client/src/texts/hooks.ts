import type { Emergency } from '@safety/core/emergencies/records';
import {
  canTextSubject,
  findAddresseeId,
  isDialable,
  listEmergencyTexts,
  listPressingThreads,
  listThreadTexts,
} from '@safety/core/texts/conversations';
import type { TextMessage, TextThread } from '@safety/core/texts/records';
import { useMemo } from 'react';
import { useDuressWarning } from '../emergencies/hooks';
import { useOrg, useRecords, useUser } from '../react/record-hooks';

/** A thread whose alert the user has acknowledged is read for them, even if under duress that counted for nobody else. */
export function useTextThreads(): readonly TextThread[] {
  const threads = useRecords('textThread');
  const alerts = useRecords('alert');
  const { id: userId, displayName: name } = useUser();
  return useMemo(
    () =>
      threads.map((thread) => {
        const readAt = !thread.readAt && alerts.find(({ refId }) => refId === thread.id)?.ackAt;
        return readAt ? { ...thread, readAt, readBy: { userId, name } } : thread;
      }),
    [threads, alerts, userId, name],
  );
}

export function usePressingThreads(): TextThread[] {
  const threads = useTextThreads();
  return useMemo(() => listPressingThreads(threads), [threads]);
}

/** An organization that only receives texts has no gateway, but has threads. */
export function useHasTexts(): boolean {
  const threads = useRecords('textThread');
  return useOrg().hasSmsGateway || threads.length > 0;
}

/** `addresseeId` is null for a number that no member has. */
function useAddressee(addresseeId: string | null): { canText: boolean; isUnderDuress: boolean } {
  const isUnderDuress = useDuressWarning(addresseeId ?? '') !== undefined;
  return { canText: useOrg().hasSmsGateway && !isUnderDuress, isUnderDuress };
}

interface Conversation {
  texts: TextMessage[];
  canText: boolean;
}

export function useEmergencyConversation(emergency: Emergency): Conversation {
  const texts = listEmergencyTexts(useRecords('text'), emergency);
  const { canText } = useAddressee(findAddresseeId(emergency, texts));
  return { texts, canText: canText && canTextSubject(emergency, texts) };
}

export function useThreadConversation(
  thread: TextThread,
): Conversation & { canCall: boolean; isUnderDuress: boolean } {
  const texts = listThreadTexts(useRecords('text'), thread);
  const { canText, isUnderDuress } = useAddressee(thread.userId);
  const canCall = isDialable(thread.number) && !thread.isNumberLost && !isUnderDuress;
  return { texts, canCall, canText: canText && canCall, isUnderDuress };
}
