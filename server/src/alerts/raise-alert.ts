import { randomUUID } from 'node:crypto';
import type { AlertDetails, AlertKind } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import type { Transaction } from '../engine/writes/transaction';

export interface NewAlert<Kind extends AlertKind> extends Pick<Alert, 'recipientId' | 'refId'> {
  kind: Kind;
  details: AlertDetails<Kind>;
  emergencyId?: string;
  /** When the thing happened. The default is now. */
  occurredAt?: string;
}

/** `deliverAlerts` observes alerts, so raising one also sends it. */
export function raiseAlert<Kind extends AlertKind>(tx: Transaction, alert: NewAlert<Kind>): Alert {
  return tx.insert('alert', {
    id: randomUUID(),
    orgId: tx.orgId,
    emergencyId: null,
    occurredAt: tx.timestamp,
    ...alert,
    createdAt: tx.timestamp,
    notifiedAt: tx.timestamp,
    ackAt: null,
  });
}
