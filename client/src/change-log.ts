/** For more changes than this, rebuilding a query's result is about as fast as updating it. */
export const MAX_LOGGED_CHANGES = 4000;

/** The ids of the most recently changed records of one type. */
export class ChangeLog {
  /** The number of changes so far. */
  version = 0;
  #ids: string[] = [];

  append(ids: string[]): void {
    this.version += ids.length;
    this.#ids = this.#ids.concat(ids).slice(-MAX_LOGGED_CHANGES);
  }

  /** Null if the log no longer reaches back to `version`. */
  listIdsSince(version: number): string[] | null {
    const startIndex = this.#ids.length - (this.version - version);
    return startIndex < 0 ? null : this.#ids.slice(startIndex);
  }
}
