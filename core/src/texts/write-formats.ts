import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { round } from 'es-toolkit';
import type { Command } from '../command-definition';
import { journeyCommands } from '../journeys/commands';
import { musterCommands } from '../musters/commands';
import { sosCommands } from '../sos/commands';
import { toTimestamp } from '../time';
import { timerCommands } from '../timers/commands';

/** Writes one value in characters that every SMS alphabet has, and without a comma or semicolon. */
interface Codec<Value = unknown> {
  encode(value: Value): string;
  decode(text: string): Value;
}

export const BYTES: Codec<Uint8Array> = {
  encode: (bytes) => fromByteArray(bytes).replaceAll('=', ''),
  decode: (text) => toByteArray(text.padEnd(Math.ceil(text.length / 4) * 4, '=')),
};
const HEX: Codec<string> = {
  encode: (hex) => BYTES.encode(hexToBytes(hex)),
  decode: (text) => bytesToHex(BYTES.decode(text)),
};
export const ID: Codec<string> = {
  encode: (id) => HEX.encode(id.replaceAll('-', '')),
  decode: (text) => HEX.decode(text).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
};
const STRING: Codec<string> = {
  encode: (value) => BYTES.encode(utf8ToBytes(value)),
  decode: (text) => decodeURIComponent(HEX.decode(text).replace(/../g, '%$&')),
};
const TIMESTAMP: Codec<string> = {
  encode: (timestamp) => Date.parse(timestamp).toString(36),
  decode: (text) => toTimestamp(parseInt(text, 36)),
};
const BOOLEAN: Codec<boolean> = { encode: (value) => (value ? '1' : '0'), decode: (text) => text === '1' };
const INTEGER: Codec<number> = { encode: (value) => String(Math.round(value)), decode: Number };
const DEGREES: Codec<number> = { encode: (value) => String(round(value, 5)), decode: Number };

function createEnumCodec(values: string[]): Codec<string | undefined> {
  return { encode: (value = '') => String(values.indexOf(value)), decode: (text) => values[Number(text)] };
}

const WRITE_FIELDS = { issuedAt: TIMESTAMP, idempotencyKey: ID };
const PIN_PROOF_FIELDS = {
  'body.sealedPin': HEX,
  'body.position.lat': DEGREES,
  'body.position.lng': DEGREES,
  'body.position.accuracyM': INTEGER,
  'body.position.stale': BOOLEAN,
  'body.position.fixAgeMs': INTEGER,
};
const ANSWER_FIELDS = {
  ...WRITE_FIELDS,
  'body.answer': createEnumCodec(['ok', 'help']),
  'body.assemblyPointId': ID,
  'body.followsOwnAnswer': BOOLEAN,
};

export interface WriteFormat {
  tag: string;
  command: Command;
  /** By path in the write. Released phones depend on the order, so add fields and enum values only at the end. */
  fields: Record<string, Codec>;
}

/** The commands that a text can carry. */
export const WRITE_FORMATS: WriteFormat[] = [
  {
    tag: 's',
    command: sosCommands.raiseSos,
    fields: {
      // It needs no idempotency key, because its id makes it count once.
      issuedAt: TIMESTAMP,
      'body.drill': BOOLEAN,
      'body.lat': DEGREES,
      'body.lng': DEGREES,
      'body.accuracyM': INTEGER,
      'body.stale': BOOLEAN,
      'body.fixAgeMs': INTEGER,
    },
  },
  {
    tag: 'r',
    command: sosCommands.updateSos,
    fields: { ...WRITE_FIELDS, 'body.action': createEnumCodec(['resolve']), ...PIN_PROOF_FIELDS },
  },
  {
    tag: 't',
    command: timerCommands.startTimer,
    fields: {
      ...WRITE_FIELDS,
      'body.minutes': INTEGER,
      'body.task': STRING,
      'body.repeats': BOOLEAN,
      'body.extensions': INTEGER,
      targetId: ID,
    },
  },
  {
    tag: 'u',
    command: timerCommands.updateTimer,
    fields: {
      ...WRITE_FIELDS,
      'body.action': createEnumCodec(['check_in', 'extend', 'cancel', 'finish', 'shorten']),
      'body.intervalNumber': INTEGER,
      'body.extensionNumber': INTEGER,
      'body.nextMinutes': INTEGER,
      ...PIN_PROOF_FIELDS,
      targetId: ID,
      'body.minutes': INTEGER,
      'body.task': STRING,
    },
  },
  { tag: 'a', command: musterCommands.answerRequest, fields: { ...ANSWER_FIELDS, locatedAt: TIMESTAMP } },
  { tag: 'p', command: musterCommands.answerWithPin, fields: { ...ANSWER_FIELDS, ...PIN_PROOF_FIELDS } },
  {
    tag: 'j',
    command: journeyCommands.updateJourney,
    fields: {
      ...WRITE_FIELDS,
      'body.action': createEnumCodec(['depart', 'check_in', 'delay', 'finish', 'cancel']),
      'body.waypointIndex': INTEGER,
      'body.minutes': INTEGER,
      'body.fromDueAt': TIMESTAMP,
      'body.pinUserId': ID,
      ...PIN_PROOF_FIELDS,
    },
  },
];
