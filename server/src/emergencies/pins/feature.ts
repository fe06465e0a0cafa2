import { reportUnsentPinsEndpoint, type UnsentPin } from '@safety/core/emergencies/pins/endpoints';
import { HOUR_MS } from '@safety/core/time';
import { loadViewers } from '../../engine/auth/viewers';
import { handleEndpoint } from '../../engine/endpoint-handler';
import type { Engine } from '../../engine/engine';
import { NO_DATA_RULES, type FeatureFactory } from '../../engine/feature';
import { createEnterPinHandler, removePins, resetPins, setPins } from './commands';
import { flagUnreadablePins, listUnreadablePinGaps } from './unreadable-pins';
import { readPinEntry, recordPinEntry } from './verification';

/** Signing out must not silence a duress PIN that was entered offline. */
async function recordUnsentPins(
  engine: Engine,
  signOutToken: string,
  unsentPins: UnsentPin[],
): Promise<void> {
  const { orgId, sessionId } = await engine.tokens.verifySignOutToken(signOutToken);
  const viewers = await engine.database.runInOrgScope(orgId, (connection) =>
    loadViewers(connection, orgId, [sessionId]),
  );
  const viewer = viewers.get(sessionId);
  if (!viewer) return;
  for (const { id, at, ...body } of unsentPins) {
    const entry = await readPinEntry(engine, { viewer, params: { id }, body });
    await engine.writer.runTask(orgId, 'safety', {
      run: (tx) => recordPinEntry(tx, viewer, entry, { at: at < tx.timestamp ? at : tx.timestamp }),
    });
  }
}

export const createPinsFeature: FeatureFactory = (engine) => ({
  ...NO_DATA_RULES,
  userRemoval: { apply: (tx, { id }) => removePins(tx, id) },
  endpoints: [
    handleEndpoint(reportUnsentPinsEndpoint, ({ body }) =>
      recordUnsentPins(engine, body.signOutToken, body.unsentPins),
    ),
  ],
  commands: [createEnterPinHandler(engine), setPins, resetPins],
  // Keys are read at start-up, so a later pass only retries a failed one.
  loops: [{ name: 'unreadable PINs', intervalMs: HOUR_MS, runPass: () => flagUnreadablePins(engine) }],
  listReadinessGaps: ({ orgId }) => listUnreadablePinGaps(engine, orgId),
});
