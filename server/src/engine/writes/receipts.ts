import type { ProblemCode } from '@safety/core/problem';
import {
  formatOpaqueArray,
  prepareStatement,
  type BoundStatement,
  type Connection,
} from '../../database/connection';

export interface Receipt {
  userId: string;
  idempotencyKey: string;
  command: string;
  action: string | null;
  recordType: string;
  recordId: string;
  /** The part of the record that was acted on, such as a device or a webhook. */
  partId?: string;
  outcome: 'accepted' | ProblemCode;
  issuedAt: string;
}

declare module '../../database/tables' {
  interface Tables {
    receipts: Receipt & { orgId: string; seq: number; receivedAt: string };
  }
}

type ReceiptKey = Pick<Receipt, 'userId' | 'idempotencyKey'>;

// IS NOT DISTINCT FROM cannot use an index, which keeps the planner off receipts_by_time.
const LOAD_RECEIPTS = prepareStatement<Receipt>(`
  SELECT receipt.*
  FROM unnest(${formatOpaqueArray('$2')}, ${formatOpaqueArray('$3')}) AS requested(user_id, idempotency_key),
    LATERAL (
      SELECT user_id AS "userId", idempotency_key AS "idempotencyKey", command, action,
        record_type AS "recordType", record_id AS "recordId", outcome, issued_at AS "issuedAt"
      FROM receipts
      WHERE user_id = requested.user_id AND idempotency_key = requested.idempotency_key
        AND org_id IS NOT DISTINCT FROM $1
      LIMIT 1
    ) AS receipt`);

const INSERT_RECEIPTS = prepareStatement(`
  INSERT INTO receipts
    (org_id, seq, received_at, user_id, idempotency_key, command, action, record_type, record_id, outcome, issued_at, part_id)
  SELECT $1, $2, $3, * FROM json_to_recordset($4) AS input(
    "userId" uuid, "idempotencyKey" uuid, command text, action text,
    "recordType" text, "recordId" uuid, outcome text, "issuedAt" timestamptz, "partId" uuid)`);

/** The receipts that one batch has looked up or issued. */
export class ReceiptBook {
  readonly #receipts = new Map<string, Receipt>();
  readonly #issued: Receipt[] = [];

  constructor(
    private readonly connection: Connection,
    private readonly orgId: string,
  ) {}

  get issuedCount(): number {
    return this.#issued.length;
  }

  async load(keys: ReceiptKey[]): Promise<void> {
    if (keys.length === 0) return;
    const values = [
      this.orgId,
      keys.map(({ userId }) => userId),
      keys.map(({ idempotencyKey }) => idempotencyKey),
    ];
    for (const receipt of await this.connection.execute(LOAD_RECEIPTS, values)) {
      this.#receipts.set(receipt.userId + receipt.idempotencyKey, receipt);
    }
  }

  find({ userId, idempotencyKey }: ReceiptKey): Receipt | undefined {
    return this.#receipts.get(userId + idempotencyKey);
  }

  issue(receipt: Receipt): void {
    this.#receipts.set(receipt.userId + receipt.idempotencyKey, receipt);
    this.#issued.push(receipt);
  }

  bindInsert(seq: number, receivedAt: string): BoundStatement[] {
    if (this.#issued.length === 0) return [];
    return [
      { statement: INSERT_RECEIPTS, values: [this.orgId, seq, receivedAt, JSON.stringify(this.#issued)] },
    ];
  }
}
