import type { Alert } from '@safety/core/alerts/records';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../engine/writes/transaction';

export type NewAlert = Pick<Alert, 'recipientId' | 'kind' | 'refId' | 'details'> & { emergencyId?: string };

/** Delivery channels observe alerts, so saving one also sends it. */
export function raiseAlert(tx: Transaction, alert: NewAlert): Alert {
  return tx.insert('alert', {
    id: randomUUID(),
    orgId: tx.orgId,
    emergencyId: null,
    ...alert,
    createdAt: tx.timestamp,
    notifiedAt: tx.timestamp,
    ackAt: null,
  });
}
