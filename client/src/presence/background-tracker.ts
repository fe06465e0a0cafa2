import { getDistanceM } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { isEqual } from 'es-toolkit';
import type { LocalValue } from '../local-values';
import type { Session } from '../session';
import { isCountingDown } from '../sos/countdown';
import { planTracking, type TrackingPlan } from './tracking-plan';

/** Wake regions are sorted again only after a move this long, because each change re-registers them. */
const REPLAN_DISTANCE_M = 1000;

/** True while background tracking is needed and the system has refused to start it. */
export const IS_TRACKING_REFUSED: LocalValue<boolean> = { key: 'isTrackingRefused', defaultValue: false };

/** Null stops tracking. Rejects if the system refuses. */
export type SetTracking = (plan: TrackingPlan | null) => Promise<void>;

/** Keeps the system's background tracking in line with what the session needs. */
export class BackgroundTracker {
  /** Undefined until the first request, since tracking can outlive the process that started it. */
  #requestedPlan: TrackingPlan | null | undefined;
  #origin: Point | null = null;
  #lastRequest = Promise.resolve();
  #isStopped = false;
  readonly #unsubscribe: () => void;

  constructor(
    private readonly session: Session,
    private readonly setTracking: SetTracking,
    private readonly onRefusalChange: () => void,
  ) {
    let wasCountingDown = isCountingDown(session);
    this.#unsubscribe = session.localValues.subscribe(() => {
      if (wasCountingDown === isCountingDown(session)) return;
      wasCountingDown = !wasCountingDown;
      this.update();
    });
  }

  update(): void {
    const plan = this.#isStopped ? null : planTracking(this.session, this.#origin);
    if (isEqual(plan, this.#requestedPlan)) return;
    this.#requestedPlan = plan;
    this.#lastRequest = this.#lastRequest
      .then(() => this.#applyPlan(plan))
      .catch(this.session.ports.reportError);
  }

  /** Repeats the request: the system may have refused it, or stopped tracking since. */
  reapply(): void {
    this.#requestedPlan = undefined;
    this.update();
  }

  handleMove(point: Point): void {
    if (this.#origin && getDistanceM(this.#origin, point) < REPLAN_DISTANCE_M) return;
    this.#origin = point;
    this.update();
  }

  stop(): void {
    this.#isStopped = true;
    this.#unsubscribe();
    this.update();
  }

  async #applyPlan(plan: TrackingPlan | null): Promise<void> {
    const { localValues } = this.session;
    let isRefused = false;
    try {
      await this.setTracking(plan);
    } catch (error) {
      if (!plan) throw error;
      isRefused = true;
    }
    if (this.#isStopped || isRefused === localValues.get(IS_TRACKING_REFUSED)) return;
    await localValues.set(IS_TRACKING_REFUSED, isRefused).finally(this.onRefusalChange);
  }
}
