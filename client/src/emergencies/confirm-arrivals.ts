import { confirmArrivalsEndpoint, MAX_ARRIVALS_PER_REQUEST } from '@safety/core/emergencies/arrivals';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { Emergency } from '@safety/core/emergencies/records';
import { reportDefect } from '../api';
import type { LocalValue } from '../local-values';
import type { Session } from '../session';

/** Stored, so that a relaunch does not confirm thousands of emergencies again. */
const CONFIRMED_CAUSE_IDS: LocalValue<string[]> = { key: 'confirmedCauseIds', defaultValue: [] };

/** Each new cause needs a confirmation of its own. */
const getLatestCauseId = ({ id, causes }: Emergency): string => causes.at(-1)?.id ?? id;

/**
 * Tells the server which open emergencies this device holds, until the returned function is called.
 * It bypasses the outbox, where a backlog would delay the user's own acknowledgements and check-ins.
 */
export function startConfirmingArrivals({ api, view, state, localValues, ports }: Session): () => void {
  let isSending = false;
  let isStopped = false;

  /** The most pressing go first, so that a new SOS overtakes a backlog of missed timers. Resolves to false if none is left. */
  async function confirmNextEmergencies(): Promise<boolean> {
    const confirmedIds = new Set(localValues.get(CONFIRMED_CAUSE_IDS));
    const openEmergencies = view.list('emergency').filter(({ closedAt }) => !closedAt);
    const emergencies = listOpenEmergencies(
      openEmergencies.filter((emergency) => !confirmedIds.has(getLatestCauseId(emergency))),
    ).slice(0, MAX_ARRIVALS_PER_REQUEST);
    if (emergencies.length === 0) return false;

    await api.callEndpoint(confirmArrivalsEndpoint, {
      body: { emergencyIds: emergencies.map(({ id }) => id) },
    });
    if (isStopped) return false;
    for (const emergency of emergencies) confirmedIds.add(getLatestCauseId(emergency));
    const stillOpenIds = openEmergencies.map(getLatestCauseId).filter((id) => confirmedIds.has(id));
    localValues.set(CONFIRMED_CAUSE_IDS, stillOpenIds).catch(ports.reportError);
    return true;
  }

  async function confirmAll(): Promise<void> {
    if (isSending || isStopped || state.getState().isExpired) return;
    isSending = true;
    const hasConfirmed = await confirmNextEmergencies().catch((error: unknown) => reportDefect(error, ports));
    isSending = false;
    if (hasConfirmed) void confirmAll();
  }

  // The session's state changes with every sync page and heartbeat, which also retries a failed request.
  const unsubscribe = state.subscribe(() => void confirmAll());
  void confirmAll();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
