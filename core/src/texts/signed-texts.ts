import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { invariant, isNil } from 'es-toolkit';
import get from 'es-toolkit/compat/get';
import set from 'es-toolkit/compat/set';
import type { TextSigner } from '../accounts/endpoints';
import { BYTES, ID, WRITE_FORMATS } from './write-formats';

const SESSION_PREFIX_LENGTH = 8;
/** 80 bits. Each guess costs a text. */
const SIGNATURE_BYTES = 10;
/** `#session;letter count;record;write;…;signature`. It also matches a code that was cut short. */
const CODE_PATTERN = /#([0-9a-f]{8};[A-Za-z0-9+/,;.-]*[A-Za-z0-9+/])/;

/** One of the signer's own writes, as their outbox holds it. */
export interface TextedWrite {
  command: string;
  body?: unknown;
  issuedAt: string;
  idempotencyKey?: string;
  /** Only on a write to another record than the text's own, such as the ending of the previous timer. */
  targetId?: string;
  /** The time of the position that the text's words give. */
  locatedAt?: string;
}

export interface SignedContent {
  /** The `id` parameter of each write that has no `targetId`. */
  targetId: string;
  writes: TextedWrite[];
}

export interface SignedCode {
  sessionIdPrefix: string;
  payload: string;
  signature: string;
}

/** Letters only, because networks and gateways alter spaces and punctuation. */
const countLetters = (text: string): number => text.match(/\p{L}/gu)?.length ?? 0;

export function signPayload(key: string, payload: string): string {
  return BYTES.encode(hmac(sha256, utf8ToBytes(key), utf8ToBytes(payload)).slice(0, SIGNATURE_BYTES));
}

function encodeWrite(write: TextedWrite): string {
  const format = WRITE_FORMATS.find(({ command }) => command.name === write.command);
  invariant(format, `Command "${write.command}" is not in WRITE_FORMATS`);
  const values = Object.entries(format.fields).map(([path, codec]) => {
    const value: unknown = get(write, path);
    return isNil(value) ? '' : codec.encode(value);
  });
  return [format.tag, ...values].join(',').replace(/,+$/, '');
}

function decodeWrite(text: string): TextedWrite {
  const [writeTag, ...values] = text.split(',');
  const format = WRITE_FORMATS.find(({ tag }) => tag === writeTag);
  invariant(format, `Tag "${String(writeTag)}" is not in WRITE_FORMATS`);
  const write = { command: format.command.name, issuedAt: '', body: {} };
  for (const [index, [path, codec]] of Object.entries(format.fields).entries()) {
    if (values[index]) set(write, path, codec.decode(values[index]));
  }
  return write;
}

/** `sentence` is for whoever reads the text. The code after it is for the server. */
export function formatSignedText(
  sentence: string,
  { targetId, writes }: SignedContent,
  { sessionId, key }: TextSigner,
): string {
  const payload = [
    sessionId.slice(0, SESSION_PREFIX_LENGTH),
    countLetters(sentence),
    ID.encode(targetId),
    ...writes.map(encodeWrite),
  ].join(';');
  return `${sentence} #${payload};${signPayload(key, payload)}`;
}

/** Separates a text's words from its code, which the caller must verify. */
export function splitSignedText(text: string): { words: string; code: SignedCode | null } {
  const [match, codeText] = CODE_PATTERN.exec(text) ?? [];
  if (!match || !codeText) return { words: text, code: null };
  const signatureIndex = codeText.lastIndexOf(';');
  return {
    words: text.replace(match, '').trim(),
    code: {
      sessionIdPrefix: codeText.slice(0, SESSION_PREFIX_LENGTH),
      payload: codeText.slice(0, signatureIndex),
      signature: codeText.slice(signatureIndex + 1),
    },
  };
}

/** `isEdited` is true if the sender changed the prefilled `words`. Throws on a format that this version lacks. */
export function decodeSignedCode(
  { payload }: SignedCode,
  words: string,
): SignedContent & { isEdited: boolean } {
  const [, letterCount, targetId = '', ...writes] = payload.split(';');
  return {
    targetId: ID.decode(targetId),
    writes: writes.map(decodeWrite),
    isEdited: Number(letterCount) !== countLetters(words),
  };
}
