import type { TrackerProtocol } from '@safety/core/trackers/endpoints';
import type { Tracker } from '@safety/core/trackers/records';
import { groupBy, isNotNil, sortBy } from 'es-toolkit';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import { createCoalescer } from '../engine/coalescer';
import type { Engine } from '../engine/engine';
import type { TaskAudit } from '../engine/writes/jobs';
import { applyAlarm } from './alarms';
import { saveUnknownDevices, type UnknownReport } from './contacts';
import { dateReport, type DatedReport } from './dated-report';
import { createPositionRecorder } from './positions';
import type { DeviceReport } from './protocols/device-report';
import { receiveMessage, receiveUnknownMessage } from './receive-messages';

export type ReceiveReports = (
  orgId: string,
  protocol: TrackerProtocol,
  reports: DeviceReport[],
) => Promise<void>;

const FIND_TRACKERS = prepareStatement<Tracker>(`
  SELECT id, org_id AS "orgId", name, identifier, user_id AS "userId"
  FROM unnest(${formatOpaqueArray('$2', 'text')}) AS reported(key),
    LATERAL (SELECT * FROM trackers WHERE identifier = reported.key AND org_id = $1 LIMIT 1) AS trackers`);

function getAudit({ userId }: Tracker, { alarm }: DatedReport): TaskAudit | undefined {
  if (!userId || alarm !== 'sos') return undefined;
  return { userId, command: 'trackers.raiseSos', recordType: 'user', recordId: userId };
}

/** Applies what a report holds besides its position: an SOS, a cancellation or a message. */
async function applyEvent(
  engine: Engine,
  orgId: string,
  { tracker, report }: { tracker: Tracker | undefined; report: DatedReport },
): Promise<void> {
  if (!tracker) {
    if (report.alarm === 'sos' || report.text) await receiveUnknownMessage(engine, orgId, report);
    return;
  }
  if (report.alarm)
    await engine.writer.runTask(orgId, report.alarm === 'sos' ? 'sos' : 'safety', {
      audit: getAudit(tracker, report),
      run: (tx) => applyAlarm(tx, tracker, report),
    });
  if (report.text) await receiveMessage(engine, tracker, report);
}

/** The returned function resolves once the reports are stored, with their alerts. */
export function createReportReceiver(engine: Engine): ReceiveReports {
  const { clock, database } = engine;
  const recordPosition = createPositionRecorder(engine);
  const findTrackers = createCoalescer(async (orgId, identifierLists: string[][]) => {
    const trackers = await database.runInOrgScope(orgId, (connection) =>
      connection.execute(FIND_TRACKERS, [orgId, identifierLists.flat()]),
    );
    return new Map(trackers.map((tracker) => [tracker.identifier, tracker]));
  });
  const recordUnknownDevice = createCoalescer((orgId, items: UnknownReport[]) =>
    database.runInOrgScope(orgId, (connection) =>
      saveUnknownDevices(connection, { orgId, now: clock.getTime() }, items),
    ),
  );

  return async (orgId, protocol, reports) => {
    const trackers = await findTrackers(
      orgId,
      reports.flatMap(({ identifiers }) => identifiers),
    );
    const now = clock.getTime();
    const items = sortBy(reports, [({ time }) => time ?? now]).map((report) => {
      const tracker = report.identifiers.map((identifier) => trackers.get(identifier)).find(isNotNil);
      return { tracker, report: dateReport(report, tracker, now) };
    });
    // Each device's events apply in order, and before the positions. A device that fails holds up no other's SOS.
    await Promise.all(
      Object.values(groupBy(items, ({ report }) => `device ${report.identifier}`)).map(async (ownItems) => {
        for (const item of ownItems) await applyEvent(engine, orgId, item);
        await Promise.all(
          ownItems.map(({ tracker, report }) =>
            tracker ? recordPosition({ tracker, report }) : recordUnknownDevice(orgId, { protocol, report }),
          ),
        );
      }),
    );
  };
}
