import type { User } from '@safety/core/accounts/records';
import { sql, type RawBuilder } from 'kysely';
import type { Engine } from '../engine/engine';

/** The shortest national number that may stand for its international form. */
const MIN_SIGNIFICANT_DIGITS = 7;
/** Bounds the emergencies that one text raises when colleagues share a phone. */
const MAX_SENDERS = 5;

export interface InboundText {
  orgId: string;
  from: string;
  text: string;
}

/** Resolves to false if the text is not this command. `senders` are the members who have its sender's number. */
export type TextCommand = (inbound: InboundText, senders: User[]) => Promise<boolean>;

declare module '../engine/feature' {
  interface Feature {
    /** Tried in the order of the features, until one takes the text. */
    textCommands?: TextCommand[];
  }
}

const getSignificantDigits = (number: string): string =>
  number.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');

/** Gateways and admins write a number with or without its country code, trunk prefix and spaces. */
export function isSamePhoneNumber(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [first, second]
    .map(getSignificantDigits)
    .sort((a, b) => a.length - b.length);
  return shorter.length >= MIN_SIGNIFICANT_DIGITS
    ? longer.endsWith(shorter)
    : shorter !== '' && shorter === longer;
}

export async function findActiveUsers(
  { database }: Engine,
  orgId: string,
  condition: RawBuilder<boolean>,
): Promise<User[]> {
  return database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('users')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('active', '=', true)
      .where(condition)
      .orderBy('id')
      .execute(),
  );
}

async function findSenders(engine: Engine, { orgId, from }: InboundText): Promise<User[]> {
  const suffixPattern = `%${getSignificantDigits(from).slice(-MIN_SIGNIFICANT_DIGITS)}`;
  const candidates = await findActiveUsers(
    engine,
    orgId,
    sql`regexp_replace(phone, '[^0-9]', '', 'g') LIKE ${suffixPattern}`,
  );
  return candidates.filter(({ phone }) => phone && isSamePhoneNumber(phone, from)).slice(0, MAX_SENDERS);
}

export async function handleInboundText(engine: Engine, inbound: InboundText): Promise<void> {
  const senders = await findSenders(engine, inbound);
  for (const runCommand of engine.features.flatMap(({ textCommands = [] }) => textCommands)) {
    if (await runCommand(inbound, senders)) return;
  }
}
