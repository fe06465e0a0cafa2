import type { OutboxEntry, RefusedEntry, SetAsideEntry } from '@safety/client/outbox/outbox-entry';
import { useOutboxEntries, useSession } from '@safety/client/react/session-hooks';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useFeatureContext, useIsForeground, useRuntime } from '../shell/hooks';
import { useTranslate } from '../ui/locale';
import { showToast } from '../ui/toast';
import { messages } from './messages';

function isForbidden(entry: OutboxEntry): boolean {
  return entry.state === 'refused' && entry.problem.status === 403;
}

export function useDescribeWrite(): (entry: OutboxEntry) => string {
  const { features } = useRuntime();
  const context = useFeatureContext();
  return useCallback(
    (entry) => {
      const [label] = features.flatMap(({ describeWrite }) => describeWrite?.(entry, context) ?? []);
      return label ?? context.t(messages.unnamedWrite);
    },
    [features, context],
  );
}

/** Refusals that stay until the user dismisses them. */
export function useRefusedEntries(): RefusedEntry[] {
  return useOutboxEntries()
    .filter((entry) => entry.state === 'refused')
    .filter((entry) => !isForbidden(entry));
}

/** Shows a toast for writes refused with 403 and drops them, but only once the user can see the toast. */
export function useDropForbiddenWrites(): void {
  const { outbox, ports } = useSession();
  const t = useTranslate();
  const describeWrite = useDescribeWrite();
  const isForeground = useIsForeground();
  const entry = useOutboxEntries()
    .filter((candidate) => candidate.state === 'refused')
    .find(isForbidden);
  useEffect(() => {
    if (!entry || !isForeground) return;
    showToast(t(entry.problem.userMessage ?? messages.forbidden, { label: describeWrite(entry) }), 'danger');
    outbox.removeEntries(isForbidden).catch(ports.reportError);
  }, [entry, isForeground, outbox, ports, t, describeWrite]);
}

export function useSetAsideEntries(): SetAsideEntry[] {
  return useStore(useSession().outbox.state, ({ setAsideEntries }) => setAsideEntries);
}
