import { z } from 'zod';

export const HEADERS = {
  idempotencyKey: 'idempotency-key',
  queuedForMs: 'queued-for-ms',
  /** The sequence number from which sync reflects the write. */
  receiptSeq: 'receipt-seq',
  /** The server echoes this value in `replyNonce`; a captive portal or proxy error page does not. */
  requestNonce: 'request-nonce',
  replyNonce: 'reply-nonce',
  serverTime: 'server-time',
} as const;

export const queuedForHeaderSchema = z.object({
  [HEADERS.queuedForMs]: z.string().optional().describe('How many milliseconds ago the user did this'),
});
