/** Writing to this many sockets blocks the event loop for about 10 ms. */
export const SOCKETS_PER_TURN = 250;
/** Serializing and compressing this many characters takes about as long. */
export const LENGTH_PER_TURN = 256 * 1024;

interface PageSender {
  /** Whether it has a page, and its socket has room for it. */
  readonly canSend: boolean;
  /** Returns the length of what it sent. */
  sendNextPage(): number;
}

/**
 * Spreads a large fan-out or a long backlog over short turns of the event loop. An SOS needs dozens of
 * turns to reach its first push, so it is delayed by their length that many times.
 */
export class SendScheduler {
  readonly #waiting = new Set<PageSender>();
  #turnLength = 0;
  #isTurnScheduled = false;

  /** A group that fits in the current turn is served at once, ahead of those that are waiting. */
  send(senders: PageSender[]): void {
    for (const sender of senders) this.#waiting.add(sender);
    if (senders.length <= SOCKETS_PER_TURN) this.#runTurn(senders);
    else if (!this.#isTurnScheduled) this.#runTurn(this.#waiting);
  }

  #runTurn(senders: Iterable<PageSender>): void {
    let count = 0;
    for (const sender of senders) {
      if (count === SOCKETS_PER_TURN || this.#turnLength >= LENGTH_PER_TURN) break;
      this.#waiting.delete(sender);
      this.#turnLength += sender.sendNextPage();
      if (sender.canSend) this.#waiting.add(sender);
      count += 1;
    }
    if (this.#waiting.size > 0 || this.#turnLength > 0) this.#scheduleTurn();
  }

  #scheduleTurn(): void {
    if (this.#isTurnScheduled) return;
    this.#isTurnScheduled = true;
    setImmediate(() => {
      this.#isTurnScheduled = false;
      this.#turnLength = 0;
      this.#runTurn(this.#waiting);
    });
  }
}
