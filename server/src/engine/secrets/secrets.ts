import { createCipheriv, createDecipheriv, randomBytes, type KeyObject } from 'node:crypto';
import { Problem } from '@safety/core/problem';
import { secretRefusals } from '@safety/core/secrets/refusals';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export interface SecretKind<Value> {
  /** Authenticated with each value, so it can never change once values are stored. */
  purpose: string;
  schema: z.ZodType<Value>;
}

export function defineSecretKind<Value>(purpose: string, schema: z.ZodType<Value>): SecretKind<Value> {
  return { purpose, schema };
}

/** Unreadable means that the key is missing or the stored text was altered. It never means "not set". */
export type OpenedSecret<Value> = { isReadable: true; value: Value } | { isReadable: false };

function buildAssociatedData({ purpose }: { purpose: string }, ownerId: string): Buffer {
  return Buffer.from(`${purpose}/${ownerId}`);
}

/**
 * Encrypts JSON values as `KEY_ID.BASE64URL(nonce, ciphertext, tag)`. A sealed value opens only for the kind and
 * `ownerId` that it was sealed for, so it cannot be copied to another row. It does no I/O.
 */
export class Secrets {
  /** `currentKeyId` is null if the database has no key yet. */
  constructor(
    private readonly keysById: ReadonlyMap<string, KeyObject>,
    readonly currentKeyId: string | null,
  ) {}

  /** False if this process lacks the database's key. */
  get canSeal(): boolean {
    return this.currentKeyId !== null && this.keysById.has(this.currentKeyId);
  }

  /** Refuses with 409 unless `canSeal`: a 503 would make a phone retry, and block its lane. */
  seal<Value>(kind: SecretKind<Value>, ownerId: string, value: Value): string {
    const key = this.keysById.get(this.currentKeyId ?? '');
    if (!key) throw new Problem('conflict', secretRefusals.keyMissing);
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(buildAssociatedData(kind, ownerId));
    const parts = [nonce, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
    return `${this.currentKeyId}.${Buffer.concat(parts).toString('base64url')}`;
  }

  open<Value>(kind: SecretKind<Value>, ownerId: string, sealed: string): OpenedSecret<Value> {
    const [keyId = '', payload = ''] = sealed.split('.');
    const key = this.keysById.get(keyId);
    if (!key) return { isReadable: false };
    const [, json] = attempt(() =>
      decrypt(key, Buffer.from(payload, 'base64url'), buildAssociatedData(kind, ownerId)),
    );
    return json === null
      ? { isReadable: false }
      : { isReadable: true, value: kind.schema.parse(JSON.parse(json)) };
  }

  /** The ids of the keys at hand. In SQL, a value's key id is `split_part(sealed, '.', 1)`. */
  get keyIds(): string[] {
    return [...this.keysById.keys()];
  }

  /** Whether the key of `sealed` is at hand, without decrypting it. */
  hasKeyFor(sealed: string): boolean {
    return this.keysById.has(sealed.slice(0, sealed.indexOf('.')));
  }
}

function decrypt(key: KeyObject, payload: Buffer, associatedData: Buffer): string {
  const decipher = createDecipheriv(ALGORITHM, key, payload.subarray(0, NONCE_LENGTH), {
    authTagLength: TAG_LENGTH,
  });
  decipher.setAAD(associatedData).setAuthTag(payload.subarray(-TAG_LENGTH));
  const ciphertext = payload.subarray(NONCE_LENGTH, -TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
