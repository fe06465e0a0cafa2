import type { Generated, Selectable } from 'kysely';
import { z } from 'zod';
import type { Tables } from '../../database/tables';
import type { Engine } from '../../engine/engine';
import { defineSecretKind } from '../../engine/secrets/secrets';
import type { Transaction } from '../../engine/writes/transaction';

declare module '../../database/tables' {
  interface Tables {
    secondFactors: {
      orgId: string;
      userId: string;
      /** Null until an enrollment has been confirmed. */
      sealedSecret: string | null;
      recoveryCodeHashes: Generated<string[]>;
      lastUsedStep: Generated<number>;
      sealedEnrollment: string | null;
      attemptCount: Generated<number>;
      attemptedAt: string | null;
    };
  }
}

export interface AccountKey {
  orgId: string;
  userId: string;
}

/** Both are owned by the user. */
export const TOTP_SECRET = defineSecretKind('totp secret', z.string());
export const TOTP_ENROLLMENT = defineSecretKind(
  'totp enrollment',
  z.object({ secret: z.string(), recoveryCodes: z.array(z.string()) }),
);

export function readFactor(
  { database }: Engine,
  { orgId, userId }: AccountKey,
): Promise<Selectable<Tables['secondFactors']> | undefined> {
  return database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('secondFactors')
      .selectAll()
      .where((where) => where.and({ orgId, userId }))
      .executeTakeFirst(),
  );
}

/** Resolves to whether the user had a confirmed factor. */
export async function deleteFactor(tx: Transaction, userId: string): Promise<boolean> {
  const deleted = await tx.writeSql(({ db }) =>
    db
      .deleteFrom('secondFactors')
      .where((where) => where.and({ orgId: tx.orgId, userId }))
      .returning('sealedSecret')
      .executeTakeFirst(),
  );
  return Boolean(deleted?.sealedSecret);
}
