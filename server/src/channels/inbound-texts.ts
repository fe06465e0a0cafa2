import type { User } from '@safety/core/accounts/records';
import { deriveSosId, parseSosText, type ParsedSosText } from '@safety/core/channels/sos-text';
import { getResponseId } from '@safety/core/musters/records';
import type { Viewer } from '@safety/core/viewer';
import { isNotNil } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import { NIL } from 'uuid';
import type { Engine } from '../engine/engine';
import { answerRequest } from '../musters/answers';
import { raiseSos } from '../sos/raise-sos';
import { getChannelSettings } from './channel-settings';
import { getReplyCode, REPLY_CODE_LENGTH } from './muster-texts';

const CALL_FOR_HELP_PATTERN = /\b(sos|help)\b/i;
const MUSTER_REPLY_PATTERN = new RegExp(`\\bok\\W*(\\d{${REPLY_CODE_LENGTH}})\\b`, 'i');
/** The shortest national number that may stand for its international form. */
const MIN_SIGNIFICANT_DIGITS = 7;
/** Bounds the emergencies that one text raises when colleagues share a phone. */
const MAX_SENDERS = 5;

export interface InboundText {
  orgId: string;
  from: string;
  text: string;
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

async function findUsers(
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
  const candidates = await findUsers(
    engine,
    orgId,
    sql`regexp_replace(phone, '[^0-9]', '', 'g') LIKE ${suffixPattern}`,
  );
  return candidates.filter(({ phone }) => phone && isSamePhoneNumber(phone, from)).slice(0, MAX_SENDERS);
}

/** Without `sosId`, the text joins the user's open SOS if there is one, so a repeated text raises one alarm. */
function raiseTextedSos(
  engine: Engine,
  user: User,
  position: ParsedSosText['position'],
  sosId?: string,
): Promise<void> {
  return engine.writer.runTask(user.orgId, 'sos', {
    audit: { userId: user.id, command: 'sms.raiseSos', recordType: 'user', recordId: user.id },
    async run(tx) {
      const [openSos] = await tx.find('sos', (query) =>
        query
          .where('userId', '=', user.id)
          .where('resolvedAt', 'is', null)
          .where('drill', '=', false)
          .limit(1),
      );
      const id = sosId ?? openSos?.id ?? randomUUID();
      // A text can be delayed for hours, so its position never replaces one that the SOS already has.
      if (isNotNil((await tx.get('sos', id))?.lat)) return;
      await raiseSos(tx, { id, userId: user.id, input: position ?? {}, issuedAt: tx.timestamp });
    },
  });
}

function answerMuster(engine: Engine, user: User, replyCode: string): Promise<void> {
  return engine.writer.runTask(user.orgId, 'safety', {
    audit: { userId: user.id, command: 'sms.answerMuster', recordType: 'user', recordId: user.id },
    async run(tx) {
      const settings = await getChannelSettings(tx);
      const openRequests = await tx.find('request', (query) => query.where('closedAt', 'is', null));
      const request =
        settings && openRequests.find(({ id }) => getReplyCode(settings, id, user.id) === replyCode);
      if (!request) return;
      const recordId = getResponseId(request.id, user.id);
      // A text never replaces an answer, because that could close a call for help.
      if (await tx.get('response', recordId)) return;
      const viewer: Viewer = { ...user, userId: user.id, sessionId: NIL, managedTeamIds: [] };
      const params = { id: request.id, userId: user.id };
      await answerRequest.run(tx, {
        viewer,
        params,
        body: { answer: 'ok' },
        prepared: undefined,
        recordId,
        issuedAt: tx.timestamp,
      });
    },
  });
}

export async function handleInboundText(engine: Engine, inbound: InboundText): Promise<void> {
  const { orgId, text } = inbound;
  const senders = await findSenders(engine, inbound);
  const { code, position } = parseSosText(text);

  if (code) {
    // The code names its author, so it also works from a second SIM card or a borrowed phone.
    const authors = await findUsers(engine, orgId, sql`id::text LIKE ${`%${code.userIdSuffix}`}`);
    const author = authors.find(({ id }) => senders.some((sender) => sender.id === id)) ?? authors[0];
    if (author) return raiseTextedSos(engine, author, position, deriveSosId(code.randomPrefix, author.id));
  }

  const replyCode = MUSTER_REPLY_PATTERN.exec(text)?.[1];
  if (CALL_FOR_HELP_PATTERN.test(text)) {
    if (senders.length === 0)
      engine.log.warn({ orgId }, 'Ignored a texted call for help from a number that no member has');
    for (const sender of senders) await raiseTextedSos(engine, sender, position);
  } else if (replyCode) {
    for (const sender of senders) await answerMuster(engine, sender, replyCode);
  }
}
