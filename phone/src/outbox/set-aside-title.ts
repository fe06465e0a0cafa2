import type { SetAsideEntry } from '@safety/client/outbox/outbox-entry';
import type { Message } from '@safety/core/i18n';
import type { RecordType } from '@safety/core/records';
import { messages } from './messages';

/** Most serious first. */
const TITLES: [RecordType, Message][] = [
  ['sos', messages.setAsideSos],
  ['response', messages.setAsideAnswer],
  ['safetyTimer', messages.setAsideTimer],
  ['incident', messages.setAsideReport],
];

/** Names the most serious of `entries`. */
export function findSetAsideTitle(entries: SetAsideEntry[]): Message | undefined {
  return TITLES.find(([type]) => entries.some(({ recordType }) => recordType === type))?.[1];
}
