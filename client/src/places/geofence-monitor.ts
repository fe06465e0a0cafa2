import type { Fix } from '@safety/core/geography/position';
import { placeCommands } from '@safety/core/places/commands';
import {
  applyFix,
  findContainment,
  INITIAL_GEOFENCE_STATE,
  type Crossing,
  type GeofenceState,
} from '@safety/core/places/geofence-rule';
import { toTimestamp } from '@safety/core/time';
import { compact, difference, sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { LocalValue } from '../local-values';
import type { Session } from '../session';
import { listActiveGeofences } from './selectors';

interface UnqueuedEvent extends Crossing {
  id: string;
  /** The time of its fix, which the system may deliver much later. Release 1 did not store it. */
  at?: string;
}

interface MonitorState extends GeofenceState {
  /**
   * Stored in the same write as the containment that they changed, and removed once the outbox holds them.
   * After a crash in between they are queued again, and the server ignores the repeated id.
   */
  unqueuedEvents: UnqueuedEvent[];
}

export const GEOFENCE_MONITOR_STATE: LocalValue<MonitorState> = {
  key: 'geofenceMonitor',
  defaultValue: { ...INITIAL_GEOFENCE_STATE, unqueuedEvents: [] },
};

/** Judges fixes against the geofences that watch the user, and queues an event for each crossing. */
export class GeofenceMonitor {
  constructor(private readonly session: Session) {}

  get #state(): MonitorState {
    return this.session.localValues.get(GEOFENCE_MONITOR_STATE);
  }

  /** Queues the events that an earlier run stored and may not have queued. */
  async recoverEvents(): Promise<void> {
    await this.#queueEvents(this.#state.unqueuedEvents);
  }

  /** Forgets geofences that changed or stopped watching, so that their next fix sets the state without an event. */
  async pruneContainments(): Promise<void> {
    const state = this.#state;
    const containments = compact(
      listActiveGeofences(this.session).map((geofence) => findContainment(state, geofence)),
    );
    if (containments.length < state.containments.length) await this.#saveState({ containments });
  }

  /** `fixes` must be on the server's clock. Resolves once any events are in the outbox. */
  async handleFixes(fixes: Fix[]): Promise<void> {
    const geofences = listActiveGeofences(this.session);
    if (geofences.length === 0 || fixes.length === 0) return;

    // After the clock is set back, a stored fix lies in the future and would supersede every new one.
    const now = this.session.getServerTime();
    const recentFixes = this.#state.recentFixes.filter(({ time }) => time <= now);
    let state: GeofenceState = { containments: this.#state.containments, recentFixes };
    const events: UnqueuedEvent[] = [];
    for (const fix of sortBy(fixes, ['time'])) {
      const result = applyFix(state, geofences, fix);
      state = result.state;
      const at = toTimestamp(Math.min(fix.time, now));
      events.push(...result.crossings.map((crossing) => ({ ...crossing, id: createUuid(), at })));
    }
    await this.#saveState({ ...state, unqueuedEvents: [...this.#state.unqueuedEvents, ...events] });
    await this.#queueEvents(events);
  }

  async #queueEvents(events: UnqueuedEvent[]): Promise<void> {
    if (events.length === 0) return;
    await Promise.all(
      events.map(({ id, at, ...crossing }) =>
        this.session.outbox.enqueue(placeCommands.reportGeofenceEvent, {
          params: { id },
          body: { ...crossing, ignoreIfUnwatched: true },
          issuedAt: at,
        }),
      ),
    );
    await this.#saveState({ unqueuedEvents: difference(this.#state.unqueuedEvents, events) });
  }

  /** A failing store does not stop monitoring, because the state is also held in memory. */
  async #saveState(changes: Partial<MonitorState>): Promise<void> {
    const { localValues, ports } = this.session;
    await localValues.set(GEOFENCE_MONITOR_STATE, { ...this.#state, ...changes }).catch(ports.reportError);
  }
}
