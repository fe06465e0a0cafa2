import { phoneCheckEndpoints as endpoints, type StaffPhone } from '@safety/core/phone-checks/endpoints';
import type { Viewer } from '@safety/core/viewer';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { FeatureFactory } from '../engine/feature';
import { phoneCheckDataRules } from './data-rules';
import { geofenceChangeComposer, readHeldGeofences, wakeWatchedPhones } from './geofences';
import { passPhoneTest, startPhoneTest } from './phone-tests';
import { savePhoneCheck } from './save-phone-check';
import { listPhoneGaps, readStaffPhones } from './staff-phones';

export const createPhoneChecksFeature: FeatureFactory = ({ database, writer }) => {
  const listStaffPhones = ({ orgId }: Viewer): Promise<StaffPhone[]> =>
    database.runInOrgScope(orgId, (connection) => readStaffPhones(connection, orgId));

  return {
    ...phoneCheckDataRules,
    endpoints: [
      handleEndpoint(endpoints.reportPhone, ({ viewer, body }) =>
        database.runInOrgScope(viewer.orgId, (connection) => savePhoneCheck(connection, viewer, body)),
      ),
      handleEndpoint(endpoints.startTest, ({ viewer }) =>
        writer.runTask(viewer.orgId, 'routine', { run: (tx) => startPhoneTest(tx, viewer) }),
      ),
      handleEndpoint(endpoints.passTest, ({ viewer, params }) =>
        writer.runTask(viewer.orgId, 'routine', { run: (tx) => passPhoneTest(tx, viewer, params.id) }),
      ),
      handleEndpoint(endpoints.failTest, ({ viewer }) =>
        database.runInOrgScope(viewer.orgId, (connection) =>
          savePhoneCheck(connection, viewer, { hasFailedTest: true }),
        ),
      ),
      handleEndpoint(endpoints.listStaffPhones, async ({ viewer }) => ({
        items: await listStaffPhones(viewer),
      })),
      handleEndpoint(endpoints.listHeldGeofences, ({ viewer }) =>
        database.runInOrgScope(viewer.orgId, async (connection) => ({
          items: await readHeldGeofences(connection, viewer),
        })),
      ),
    ],
    observers: [wakeWatchedPhones],
    messageComposers: [geofenceChangeComposer],
    listReadinessGaps: async (viewer) => listPhoneGaps(await listStaffPhones(viewer)),
  };
};
