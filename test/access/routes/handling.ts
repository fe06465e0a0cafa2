import { raiseSos } from '../../emergencies/support';
import { MANAGERS, MEMBERS, RESPONDERS } from '../callers';

/** The fixture's open emergency may have been closed by an earlier row. */
async function buildEmergencyParams({ scenario, worker }) {
  const [open] = await scenario.querySql(
    'SELECT id FROM emergencies WHERE subject_id = $1 AND closed_at IS NULL AND NOT drill',
    [worker.id],
  );
  return { params: { id: open?.id ?? (await raiseSos(worker)).sos.progress.emergencyId } };
}

const PROFILE = {
  callSign: 'Kilo 4',
  bloodGroup: 'O+',
  medicalNotes: 'Asthma',
  otherNumbers: ['+254 711 000001'],
  contacts: [{ name: 'Joy', relation: 'Sister', phone: '+254 711 000002' }],
};

export const ROUTES = [
  { route: 'GET /me/emergency-profile', allowed: MEMBERS },
  { route: 'PUT /me/emergency-profile', allowed: MEMBERS, build: () => ({ body: PROFILE }) },
  { route: 'GET /me/emergency-profile/reads', allowed: MEMBERS },
  { route: 'GET /emergencies/{id}/profile', allowed: RESPONDERS, build: buildEmergencyParams },
  { route: 'GET /emergencies/{id}/briefing', allowed: RESPONDERS, build: buildEmergencyParams },
  { route: 'GET /emergencies/{id}/handover-candidates', allowed: RESPONDERS, build: buildEmergencyParams },
  { route: 'GET /watched-emergencies', allowed: [...MANAGERS, 'admin'], build: () => ({}) },
  {
    route: 'GET /emergency-subjects',
    allowed: [...MANAGERS, 'admin', ...RESPONDERS],
    build: () => ({ query: { search: 'wes' } }),
  },
  {
    route: 'PUT /procedures/{ownerId}/{kind}',
    allowed: ['admin'],
    build: ({ team }) => ({
      params: { ownerId: team.id, kind: 'help' },
      body: { steps: [{ text: 'Call the clinic', phone: '+254 711 000003' }] },
    }),
  },
  {
    route: 'DELETE /procedures/{ownerId}/{kind}',
    allowed: ['admin'],
    build: ({ team }) => ({ params: { ownerId: team.id, kind: 'help' } }),
  },
];
