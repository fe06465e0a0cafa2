import { emergencyCommands } from '@safety/core/emergencies/commands';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { Emergency } from '@safety/core/emergencies/records';
import { Problem } from '@safety/core/problem';
import { isFinalRefusal } from '../outbox/send-writes';
import type { Session } from '../session';

/** Small, so that a new SOS overtakes a backlog of missed timers. */
const CONFIRMATIONS_PER_ROUND = 5;

/**
 * Tells the server which open emergencies this device holds, until the returned function is called.
 * It bypasses the outbox, where a backlog would delay the user's own acknowledgements and check-ins.
 */
export function startConfirmingArrivals(session: Session): () => void {
  const confirmedCauseCounts = new Map<string, number>();
  let isSending = false;
  let isStopped = false;

  function listUnconfirmed(): Emergency[] {
    return listOpenEmergencies(
      session.view
        .list('emergency')
        .filter(({ id, causes }) => confirmedCauseCounts.get(id) !== causes.length),
    );
  }

  /** Resolves to false if it needs a retry. */
  async function confirmArrival({ id, causes }: Emergency): Promise<boolean> {
    const isAnswered = await session
      .executeCommand(emergencyCommands.confirmArrival, { params: { id }, body: {} })
      .then(
        () => true,
        (error: unknown) => error instanceof Problem && isFinalRefusal(error),
      );
    if (isAnswered) confirmedCauseCounts.set(id, causes.length);
    return isAnswered;
  }

  async function sendRound(): Promise<void> {
    if (isSending || isStopped || session.state.getState().isExpired) return;
    const emergencies = listUnconfirmed().slice(0, CONFIRMATIONS_PER_ROUND);
    if (emergencies.length === 0) return;
    isSending = true;
    const results = await Promise.all(emergencies.map(confirmArrival));
    isSending = false;
    if (results.every(Boolean)) void sendRound();
  }

  // The session's state changes with every sync page and heartbeat, which also retries a failed round.
  const unsubscribe = session.state.subscribe(() => void sendRound());
  void sendRound();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
