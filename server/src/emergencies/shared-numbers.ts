import { isSamePhoneNumber } from '@safety/core/accounts/phone-numbers';
import { isHiddenKind } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import type { MessageContext } from '../channels/message-composer';

/** The subjects who have a hidden cause and the recipient's number. An SMS about them would reach their captor. */
export async function listExposedSubjectIds(
  {
    channel,
    recipient: { phone: number },
    loadRecords,
  }: Pick<MessageContext, 'channel' | 'recipient' | 'loadRecords'>,
  openEmergencies: Pick<Emergency, 'subjectId' | 'kind'>[],
): Promise<string[]> {
  const subjectIds = openEmergencies
    .filter(({ kind }) => isHiddenKind(kind))
    .map(({ subjectId }) => subjectId);
  if (channel !== 'sms' || !number || subjectIds.length === 0) return [];
  const subjects = await loadRecords('user', subjectIds);
  return subjects.filter(({ phone }) => phone && isSamePhoneNumber(phone, number)).map(({ id }) => id);
}
