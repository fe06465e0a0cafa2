import { accountCommands } from '@safety/core/accounts/commands';
import { caseCommands } from '@safety/core/cases/commands';
import type { Point } from '@safety/core/geography/position';
import { placeCommands } from '@safety/core/places/commands';
import { hashPassword, setPasswordHash } from '@safety/server/accounts/credentials';
import { createOrganization } from '@safety/server/accounts/organizations';
import type { Engine } from '@safety/server/engine/engine';
import { uniq } from 'es-toolkit';
import {
  ADMIN,
  BASIC_PHONE_OWNER,
  DEMO_PASSWORD,
  getEmail,
  MANAGER,
  ORG_NAME,
  OUTSIDER,
  RESPONDER,
  type PhoneOwner,
} from './accounts';
import { getDemoId, type DemoApi } from './demo-api';
import { NAIROBI, SITES, type Site } from './sites';

/** The corners of a workplace's geofence, in degrees from its centre: about 700 m across. */
const GEOFENCE_OFFSETS = [
  [0.003, -0.002],
  [0.0026, 0.0028],
  [-0.0004, 0.0038],
  [-0.003, 0.001],
  [-0.0018, -0.0034],
] as const;

export const STAFF: PhoneOwner[] = [
  ...uniq(SITES.map((site) => site.responder)).map((name) => ({ name, role: 'responder' as const })),
  ...SITES.map((site) => ({ name: site.manager, role: 'manager' as const })),
  ...SITES.flatMap((site) => site.workers).map((name) => ({ name, role: 'worker' as const })),
];

/** From the range that Ofcom reserves for fiction. */
const formatPhoneNumber = (index: number): string => `+44 7700 900${100 + index}`;

const buildPolygon = ({ lat, lng }: Point): [number, number][] =>
  GEOFENCE_OFFSETS.map(([latOffset, lngOffset]) => [lat + latOffset, lng + lngOffset]);

export const getGeofenceId = (site: Site): string => getDemoId(`Geofence of ${site.workplace.name}`);

async function seedTeam(
  api: DemoApi,
  { teamName, countryCode, manager, responder, workers }: Site,
): Promise<void> {
  const id = getDemoId(teamName);
  const team = {
    name: teamName,
    phoneCountry: countryCode,
    managerIds: [getDemoId(manager)],
    responderIds: [getDemoId(responder)],
  };
  await api.sendCommand(ADMIN, accountCommands.saveTeam, { id }, team);
  for (const name of [manager, ...workers])
    await api.sendCommand(ADMIN, accountCommands.updateUser, { id: getDemoId(name) }, { teamIds: [id] });
}

async function seedPlaces(api: DemoApi, site: Site): Promise<void> {
  const { manager, office, workplace, hazard } = site;
  const pois = [
    { ...office, type: 'office' },
    { ...workplace, type: 'site' },
    { ...hazard, type: 'hazard' },
  ] as const;
  for (const poi of pois)
    await api.sendCommand(manager, placeCommands.savePoi, { id: getDemoId(poi.name) }, poi);
  for (const point of site.assemblyPoints)
    await api.sendCommand(manager, placeCommands.saveAssemblyPoint, { id: getDemoId(point.name) }, point);

  const geofence = {
    name: workplace.name,
    polygon: buildPolygon(workplace),
    watchedUserIds: site.workers.map(getDemoId),
  };
  await api.sendCommand(manager, placeCommands.saveGeofence, { id: getGeofenceId(site) }, geofence);
}

export async function addBasicPhoneOwner(api: DemoApi): Promise<void> {
  const { name: displayName, phone } = BASIC_PHONE_OWNER;
  const driver = { displayName, phone, role: 'worker' as const, teamIds: [getDemoId(NAIROBI.teamName)] };
  await api.sendCommand(ADMIN, accountCommands.saveUser, { id: getDemoId(displayName) }, driver);
}

/** Creates the organization with its people, teams and places, and returns its id. */
export async function seedOrganization(engine: Engine, api: DemoApi): Promise<string> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const { org } = await createOrganization(engine, {
    name: ORG_NAME,
    adminName: ADMIN,
    adminEmail: getEmail(ADMIN),
    adminPasswordHash: passwordHash,
  });
  await api.sendCommand(ADMIN, accountCommands.updateOrg, {}, { emergencyNumber: formatPhoneNumber(0) });

  for (const [index, { name, role }] of STAFF.entries()) {
    const id = getDemoId(name);
    const user = {
      email: getEmail(name),
      displayName: name,
      role,
      teamIds: [],
      phone: formatPhoneNumber(index + 1),
    };
    await api.sendCommand(ADMIN, accountCommands.saveUser, { id }, user);
    await engine.writer.runTask(org.id, 'routine', { run: (tx) => setPasswordHash(tx, id, passwordHash) });
  }
  for (const site of SITES) {
    await seedTeam(api, site);
    await seedPlaces(api, site);
  }
  for (const name of [MANAGER, RESPONDER])
    await api.sendCommand(ADMIN, caseCommands.addHandler, { id: getDemoId(name) }, {});
  await engine.database.runInSystemScope(({ db }) =>
    db
      .insertInto('credentials')
      .values({ email: getEmail(OUTSIDER), passwordHash })
      .execute(),
  );
  return org.id;
}
