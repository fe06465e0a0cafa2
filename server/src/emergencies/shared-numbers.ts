import { isSamePhoneNumber } from '@safety/core/accounts/phone-numbers';
import { isHiddenKind } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { listInvolvedUserIds, type EmergencySubject } from '@safety/core/emergencies/subjects';
import { uniq } from 'es-toolkit';
import type { MessageContext } from '../channels/message-composer';

/** The subjects of hidden causes who, or whose fellow travellers, have the recipient's number. An SMS would reach their captor. */
export async function listExposedSubjectIds(
  {
    channel,
    recipient: { phone: number },
    loadRecords,
  }: Pick<MessageContext, 'channel' | 'recipient' | 'loadRecords'>,
  openEmergencies: (EmergencySubject & Pick<Emergency, 'kind'>)[],
): Promise<string[]> {
  const hiddenEmergencies = openEmergencies.filter(({ kind }) => isHiddenKind(kind));
  if (channel !== 'sms' || !number || hiddenEmergencies.length === 0) return [];
  const users = await loadRecords('user', uniq(hiddenEmergencies.flatMap(listInvolvedUserIds)));
  const ownerIds = users.filter(({ phone }) => phone && isSamePhoneNumber(phone, number)).map(({ id }) => id);
  return hiddenEmergencies
    .filter((emergency) => listInvolvedUserIds(emergency).some((id) => ownerIds.includes(id)))
    .map(({ subjectId }) => subjectId);
}
