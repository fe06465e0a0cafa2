import { HANDLERS_PATH } from '@safety/core/cases/console-paths';
import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import type { Viewer } from '@safety/core/viewer';
import type { Engine } from '../engine/engine';
import { defineGapKind } from '../engine/readiness-gaps';

const createNoHandlerGaps = defineGapKind('no_report_handler', ({ name }) => ({
  description: `${name} has nobody to receive a confidential report`,
  remedy: { label: 'Name a handler', path: HANDLERS_PATH },
}));

const createSingleHandlerGaps = defineGapKind('single_report_handler', ({ name }) => ({
  description: `A confidential report by or about ${name} would have no handler`,
  remedy: { label: 'Name a second handler', path: HANDLERS_PATH },
}));

/** Depends only on who is named. A gap that followed held reports would show that they exist. */
export async function listHandlerGaps(engine: Engine, viewer: Viewer): Promise<ReadinessGap[]> {
  const handlers = await engine.database.runInOrgScope(viewer.orgId, (connection) =>
    connection.selectVisible(viewer, 'reportHandler').select(['id', 'name']).execute(),
  );
  if (handlers.length === 0)
    return createNoHandlerGaps([await engine.readRecord(viewer, 'org', viewer.orgId)]);
  return handlers.length === 1 ? createSingleHandlerGaps(handlers) : [];
}
