import type { Alert } from '@safety/core/alerts/records';
import type { AlarmDetails } from '@safety/core/emergencies/alert-kinds';
import type { Cause } from '@safety/core/emergencies/causes';
import { getLadderAlertKind } from '@safety/core/emergencies/ladder';
import { isUnderDuress, type Emergency, type Recipient } from '@safety/core/emergencies/records';
import { sql } from 'kysely';
import { raiseAlert } from '../alerts/raise-alert';
import type { Condition } from '../database/visibility';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';

export function getAlarmDetails(emergency: Emergency, cause?: Cause): AlarmDetails {
  const subject = (cause ?? emergency).task;
  return {
    personName: emergency.subjectName,
    drill: emergency.drill,
    ...(subject !== null && { subject }),
    ...(cause && { causeId: cause.id }),
    ...(cause?.isFromLostPhone && { isFromLostPhone: true }),
    ...(isUnderDuress(emergency) && { isUnderDuress: true }),
  };
}

export function raiseAlarm(tx: Transaction, emergency: Emergency, cause: Cause, recipient: Recipient): void {
  raiseAlert(tx, {
    recipientId: recipient.userId,
    kind: getLadderAlertKind(cause.kind, recipient),
    refId: cause.refId,
    emergencyId: emergency.id,
    occurredAt: cause.openedAt,
    details: getAlarmDetails(emergency, cause),
  });
}

export function raiseHandoverAnswer(
  tx: Transaction,
  emergency: Emergency,
  holderId: string,
  isAccepted: boolean,
): void {
  const { id: refId, subjectName: personName, drill } = emergency;
  raiseAlert(tx, {
    recipientId: holderId,
    kind: 'handover_answered',
    refId,
    details: { personName, drill, isAccepted },
  });
}

export function findEmergencyAlerts(tx: ReadTransaction, emergency: Emergency): Promise<Alert[]> {
  return tx.find('alert', (query) => query.where(matchEmergencyAlerts(emergency)));
}

/** `ref_id` adds nothing but the use of its index. */
export function matchEmergencyAlerts({ id, refId, causes }: Emergency): Condition {
  return sql`ref_id = ANY(${[refId, ...causes.map((cause) => cause.refId)]}) AND emergency_id = ${id}`;
}
