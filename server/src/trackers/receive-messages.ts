import { randomUUID } from 'node:crypto';
import { replaceUnstorableCharacters } from '@safety/core/fields';
import { createFormatter } from '@safety/core/formatting';
import type { Language } from '@safety/core/i18n';
import { createText, type TextMessage } from '@safety/core/texts/records';
import type { Tracker } from '@safety/core/trackers/records';
import { compact } from 'es-toolkit';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import { findTrackerJourney } from '../journeys/trackers';
import { isCallForHelp } from '../texts/calls-for-help';
import { shortenText } from '../texts/excerpts';
import { addToEmergency } from '../texts/file-text';
import { MAX_INBOUND_TEXT_LENGTH } from '../texts/limits';
import { maskOwnPins, recordOwnPins } from '../texts/pins';
import { receiveDeviceText } from '../texts/receive-text';
import { addToThread } from '../texts/threads';
import { applyAlarm, findTrackerEmergency, markApplied } from './alarms';
import type { DatedReport } from './dated-report';

/** Stands where a text has its number. The brackets keep a name made of digits from being dialled. */
const formatSender = (name: string): string => `[${name}]`;

/** A text is dated at its arrival, so a delayed one says how old it was by then. */
function formatWords({ text = '', delayedSince }: DatedReport, language: Language, now: number): string {
  const words = shortenText(replaceUnstorableCharacters(text), MAX_INBOUND_TEXT_LENGTH);
  return delayedSince ? `${words} (${createFormatter(language).formatAge(delayedSince, now)})` : words;
}

function createDeviceText(
  tx: Transaction,
  fields: { id: string; sender: string; text: string },
): TextMessage {
  const { id, sender, text } = fields;
  const correspondent = { number: formatSender(sender), userId: null, userName: null };
  return createText({ id, orgId: tx.orgId, kind: 'message', text, at: tx.timestamp, ...correspondent });
}

/** Nothing says which traveller wrote it, so it is never a command. A person reads it. */
async function fileEquipmentMessage(tx: Transaction, tracker: Tracker, report: DatedReport): Promise<void> {
  const id = report.eventId ?? randomUUID();
  if (await tx.get('text', id)) return;
  const journey = await findTrackerJourney(tx, tracker.id);
  const travellers = await tx.getMany('user', journey?.subject?.travellerIds ?? []);
  const words = formatWords(report, 'en', tx.now);
  await recordOwnPins(tx, words, travellers);
  if (!report.alarm && isCallForHelp(report.text ?? ''))
    await applyAlarm(tx, tracker, { ...report, alarm: 'sos' });

  const text = createDeviceText(tx, {
    id,
    sender: tracker.name,
    text: await maskOwnPins(tx, words, travellers),
  });
  const emergency = await findTrackerEmergency(tx, tracker);
  if (emergency) await addToEmergency(tx, text, emergency);
  else await addToThread(tx, text, { isFromKnownDevice: true });
}

export async function receiveMessage(engine: Engine, tracker: Tracker, report: DatedReport): Promise<void> {
  const { orgId, userId, name } = tracker;
  const callsForHelp = isCallForHelp(report.text ?? '');
  const [owner] = await engine.loadRecords(orgId, 'user', compact([userId]));
  if (!owner)
    return engine.writer.runTask(orgId, callsForHelp ? 'sos' : 'safety', {
      run: (tx) => fileEquipmentMessage(tx, tracker, report),
    });
  return receiveDeviceText(engine, owner, {
    id: report.eventId ?? randomUUID(),
    from: formatSender(name),
    text: formatWords(report, owner.language, engine.clock.getTime()),
    callsForHelp,
    isDelayed: report.delayedSince !== null,
  });
}

function formatUnknownText(report: DatedReport, now: number): string {
  const { alarm, text, position } = report;
  const coordinates = position && `${position.lat.toFixed(5)},${position.lng.toFixed(5)}`;
  const words = compact([alarm === 'sos' && 'SOS', text, coordinates]).join(' ');
  return formatWords({ ...report, text: words }, 'en', now);
}

/** An unregistered device's SOS or message is treated like a text from an unknown number, within the same limits. */
export function receiveUnknownMessage({ writer }: Engine, orgId: string, report: DatedReport): Promise<void> {
  return writer.runTask(orgId, 'routine', {
    async run(tx) {
      if (!(await markApplied(tx, report))) return;
      const words = await maskOwnPins(tx, formatUnknownText(report, tx.now), []);
      const text = createDeviceText(tx, { id: randomUUID(), sender: report.identifier, text: words });
      await addToThread(tx, text, {
        isCallForHelp: report.alarm === 'sos' || isCallForHelp(report.text ?? ''),
      });
    },
  });
}
