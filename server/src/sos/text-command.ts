import { randomUUID } from 'node:crypto';
import type { User } from '@safety/core/accounts/records';
import { deriveSosId, parseSosText, type ParsedSosText } from '@safety/core/channels/sos-text';
import { isNotNil } from 'es-toolkit';
import { sql } from 'kysely';
import { findActiveUsers, type TextCommand } from '../channels/inbound-texts';
import type { Engine } from '../engine/engine';
import { raiseSos } from './raise-sos';

const CALL_FOR_HELP_PATTERN = /\b(sos|help)\b/i;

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
      // A text can be delayed for hours, so its position never replaces a live one.
      const existing = await tx.get('sos', id);
      if (isNotNil(existing?.lat) && !existing.stale) return;
      await raiseSos(tx, { id, userId: user.id, input: position ?? {}, issuedAt: tx.timestamp });
    },
  });
}

export function createSosTextCommand(engine: Engine): TextCommand {
  return async ({ orgId, text }, senders) => {
    const { code, position } = parseSosText(text);
    // The code names its author, so it also works from a second SIM card or a borrowed phone.
    const authors = code
      ? await findActiveUsers(engine, orgId, sql`id::text LIKE ${`%${code.userIdSuffix}`}`)
      : [];
    const author = authors.find(({ id }) => senders.some((sender) => sender.id === id)) ?? authors[0];
    if (code && author) {
      await raiseTextedSos(engine, author, position, deriveSosId(code.randomPrefix, author.id));
      return true;
    }

    if (!CALL_FOR_HELP_PATTERN.test(text)) return false;
    if (senders.length === 0)
      engine.log.warn({ orgId }, 'Ignored a texted call for help from a number that no member has');
    for (const sender of senders) await raiseTextedSos(engine, sender, position);
    return true;
  };
}
