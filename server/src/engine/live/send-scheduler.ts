/** Writing to this many sockets blocks the event loop for about 10 ms. */
export const SOCKETS_PER_TURN = 500;

interface PendingSender {
  sendPending(): void;
}

/** Spreads the socket writes of a large fan-out over turns of the event loop, so that an SOS can overtake them. */
export class SendScheduler {
  readonly #waiting = new Set<PendingSender>();
  #isTurnScheduled = false;

  /** A group that fits in one turn is served at once, ahead of those that are waiting. */
  send(senders: PendingSender[]): void {
    if (senders.length <= SOCKETS_PER_TURN) {
      for (const sender of senders) this.#serve(sender);
      return;
    }
    for (const sender of senders) this.#waiting.add(sender);
    if (!this.#isTurnScheduled) this.#runTurn();
  }

  #runTurn(): void {
    let count = 0;
    for (const sender of this.#waiting) {
      this.#serve(sender);
      count += 1;
      if (count === SOCKETS_PER_TURN) break;
    }
    this.#isTurnScheduled = this.#waiting.size > 0;
    if (this.#isTurnScheduled) setImmediate(() => this.#runTurn());
  }

  #serve(sender: PendingSender): void {
    this.#waiting.delete(sender);
    sender.sendPending();
  }
}
