import { Problem } from '@safety/core/problem';
import { SCIM_BASE_PATH, scimEndpoints } from '@safety/core/scim/endpoints';
import type { FastifyRequest } from 'fastify';
import { randomBytes } from 'node:crypto';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { hashSecret } from '../hash-secret';
import { getBearerToken } from '../http/authentication';
import { getLinkOrigin } from '../http/link-origin';

export function getScimBaseUrl(engine: Engine, request: FastifyRequest): string {
  return new URL(SCIM_BASE_PATH, getLinkOrigin(engine, request)).href;
}

/** Resolves to the id of the token's organization. */
export async function authenticateDirectory({ database }: Engine, request: FastifyRequest): Promise<string> {
  const tokenHash = hashSecret(getBearerToken(request));
  const token = await database.runInSystemScope(({ db }) =>
    db.selectFrom('scimTokens').select('orgId').where('tokenHash', '=', tokenHash).executeTakeFirst(),
  );
  if (!token) throw new Problem('unauthenticated', 'Send the SCIM token from the console as a bearer token.');
  return token.orgId;
}

export function createTokenEndpoints(engine: Engine): EndpointHandler[] {
  return [
    handleEndpoint(scimEndpoints.getToken, async ({ viewer: { orgId }, request }) => {
      const token = await engine.database.runInOrgScope(orgId, ({ db }) =>
        db.selectFrom('scimTokens').select('createdAt').where('orgId', '=', orgId).executeTakeFirst(),
      );
      return { baseUrl: getScimBaseUrl(engine, request), createdAt: token?.createdAt ?? null };
    }),

    handleEndpoint(scimEndpoints.createToken, async ({ viewer: { orgId, userId } }) => {
      const token = randomBytes(32).toString('base64url');
      await engine.writer.runTask(orgId, 'routine', {
        audit: { userId, command: 'scim.createToken', recordType: 'org', recordId: orgId },
        async run(tx) {
          const row = { tokenHash: hashSecret(token), createdAt: tx.timestamp };
          await tx.writeSql(({ db }) =>
            db
              .insertInto('scimTokens')
              .values({ orgId, ...row })
              .onConflict((conflict) => conflict.column('orgId').doUpdateSet(row))
              .execute(),
          );
        },
      });
      return { token };
    }),

    handleEndpoint(scimEndpoints.revokeToken, async ({ viewer: { orgId, userId } }) => {
      await engine.writer.runTask(orgId, 'routine', {
        audit: { userId, command: 'scim.revokeToken', recordType: 'org', recordId: orgId },
        run: (tx) =>
          tx.writeSql(({ db }) => db.deleteFrom('scimTokens').where('orgId', '=', orgId).execute()),
      });
    }),
  ];
}
