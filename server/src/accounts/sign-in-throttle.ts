import { Problem } from '@safety/core/problem';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { Semaphore, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Engine } from '../engine/engine';
import type { LoopDefinition } from '../engine/loop';

export const FAILURE_WINDOW_MS = 15 * MINUTE_MS;
export const MAX_FAILURES = {
  perAccountAndAddress: 10,
  perAccount: 30,
  /** Applies once `perAccount` is reached. It is above zero, so strangers elsewhere cannot lock anyone out. */
  perAddressOfAttackedAccount: 2,
  /** Does not apply to accounts that have signed in from the address, so an office keeps working. */
  perAddress: 100,
};
const KNOWN_ADDRESS_LIFETIME_MS = 90 * DAY_MS;

/** Bounds Argon2's memory and leaves thread pool capacity for the token check of an SOS. */
const MAX_CONCURRENT_CHECKS = 2;
const MAX_WAITING_CHECKS = 1000;

export interface SignInAttempt {
  email: string;
  address: string;
}

/** Hashed, because people sometimes type their password into the email field. */
export const hashEmail = (email: string): string => createHash('sha256').update(email).digest('base64');

/** Limits failed password checks. The counters are in the database, so all processes share them. */
export class SignInThrottle {
  readonly purgeLoop: LoopDefinition = {
    name: 'sign-in attempt purge',
    intervalMs: HOUR_MS,
    runPass: () => this.#purge(),
  };
  readonly #semaphore = new Semaphore(MAX_CONCURRENT_CHECKS);
  #waitingCount = 0;

  constructor(private readonly engine: Engine) {}

  /** Runs `checkPassword` unless the attempt is throttled, and counts its result. */
  async run(attempt: SignInAttempt, checkPassword: () => Promise<boolean>): Promise<boolean> {
    if (this.#waitingCount >= MAX_WAITING_CHECKS)
      throw new Problem('unavailable', 'Sign-in is busy. Try again shortly.');
    this.#waitingCount += 1;
    // The limit is checked inside the semaphore, so parallel guesses cannot all pass it before one is counted.
    await this.#semaphore.acquire();
    try {
      if (await this.#isThrottled(attempt)) {
        throw new Problem(
          'rate_limited',
          `Too many failed attempts. Try again in ${FAILURE_WINDOW_MS / MINUTE_MS} minutes.`,
        );
      }
      const isCorrect = await checkPassword();
      await this.#recordResult(attempt, isCorrect);
      return isCorrect;
    } finally {
      this.#waitingCount -= 1;
      this.#semaphore.release();
    }
  }

  async #isThrottled({ email, address }: SignInAttempt): Promise<boolean> {
    const emailHash = hashEmail(email);
    const windowStart = this.#getWindowStart();
    const rows = await this.engine.database.runInSystemScope(({ db }) =>
      db
        .selectFrom('signInAttempts')
        .selectAll()
        .where((where) => where.or({ emailHash, address }))
        .where((where) => where('failedAt', '>', windowStart).or(where.and({ emailHash, address })))
        .execute(),
    );
    const recentRows = rows.filter(({ failedAt }) => failedAt !== null && failedAt > windowStart);
    const accountFailures = sumBy(recentRows, (row) => (row.emailHash === emailHash ? row.failureCount : 0));
    const addressFailures = sumBy(recentRows, (row) => (row.address === address ? row.failureCount : 0));
    const ownRow = rows.find((row) => row.emailHash === emailHash && row.address === address);
    const ownFailures = ownRow && recentRows.includes(ownRow) ? ownRow.failureCount : 0;

    if (ownFailures >= MAX_FAILURES.perAccountAndAddress) return true;
    if (ownRow?.succeededAt) return false;
    if (addressFailures >= MAX_FAILURES.perAddress) return true;
    return (
      accountFailures >= MAX_FAILURES.perAccount && ownFailures >= MAX_FAILURES.perAddressOfAttackedAccount
    );
  }

  async #recordResult({ email, address }: SignInAttempt, isCorrect: boolean): Promise<void> {
    const timestamp = toTimestamp(this.engine.clock.getTime());
    const result = isCorrect
      ? { failureCount: 0, succeededAt: timestamp }
      : { failureCount: 1, failedAt: timestamp };
    const failureCount = sql<number>`CASE WHEN sign_in_attempts.failed_at > ${this.#getWindowStart()}
      THEN sign_in_attempts.failure_count + 1 ELSE 1 END`;
    await this.engine.database.runInSystemScope(({ db }) =>
      db
        .insertInto('signInAttempts')
        .values({ emailHash: hashEmail(email), address, ...result })
        .onConflict((conflict) =>
          conflict
            .columns(['emailHash', 'address'])
            .doUpdateSet(isCorrect ? result : { ...result, failureCount }),
        )
        .execute(),
    );
  }

  async #purge(): Promise<void> {
    const knownSince = toTimestamp(this.engine.clock.getTime() - KNOWN_ADDRESS_LIFETIME_MS);
    const isObsolete = sql<boolean>`(failed_at > ${this.#getWindowStart()} OR succeeded_at > ${knownSince}) IS NOT TRUE`;
    await this.engine.database.runInSystemScope(({ db }) =>
      db.deleteFrom('signInAttempts').where(isObsolete).execute(),
    );
  }

  #getWindowStart(): string {
    return toTimestamp(this.engine.clock.getTime() - FAILURE_WINDOW_MS);
  }
}

const throttlesByEngine = new WeakMap<Engine, SignInThrottle>();

/** Every password check in a process shares one throttle, so that `MAX_CONCURRENT_CHECKS` holds for all together. */
export function getSignInThrottle(engine: Engine): SignInThrottle {
  const throttle = throttlesByEngine.get(engine) ?? new SignInThrottle(engine);
  throttlesByEngine.set(engine, throttle);
  return throttle;
}
