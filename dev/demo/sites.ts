import type { Point } from '@safety/core/geography/position';
import type { Poi } from '@safety/core/places/records';
import { MANAGER, RESPONDER, WORKER } from './accounts';

type NamedPoint = Point & { name: string };

/** One team of the fictional organization, and the places where it works. */
export interface Site {
  teamName: string;
  countryCode: string;
  manager: string;
  responder: string;
  workers: string[];
  office: NamedPoint;
  /** A geofence around it watches the workers. */
  workplace: NamedPoint & Pick<Poi, 'note'>;
  hazard: NamedPoint & Pick<Poi, 'note'>;
  assemblyPoints: NamedPoint[];
}

export const SECOND_RESPONDER = 'Tomas Lindqvist';

export const NAIROBI: Site = {
  teamName: 'Nairobi',
  countryCode: 'KE',
  manager: MANAGER,
  responder: RESPONDER,
  workers: [WORKER, 'Brian Kiptoo', 'Grace Wanjiru', 'Hassan Abdi', 'Mercy Achieng'],
  office: { name: 'Nairobi office', lat: -1.2648, lng: 36.8031 },
  workplace: {
    name: 'Kibera clinic',
    lat: -1.3131,
    lng: 36.7893,
    note: 'Sign in at the north gate. Leave by 17:00.',
  },
  hazard: {
    name: 'Ngong River footbridge',
    lat: -1.3172,
    lng: 36.7985,
    note: 'Floods within an hour of heavy rain.',
  },
  assemblyPoints: [
    { name: 'Clinic north gate', lat: -1.3112, lng: 36.7889 },
    { name: 'Office car park', lat: -1.2655, lng: 36.8042 },
  ],
};

export const GOMA: Site = {
  teamName: 'Goma',
  countryCode: 'CD',
  manager: 'Espérance Kavira',
  responder: RESPONDER,
  workers: ['Patient Mumbere', 'Noella Furaha', 'Justin Bahati', 'Claire Dubois'],
  office: { name: 'Goma office', lat: -1.6722, lng: 29.2151 },
  workplace: {
    name: 'Mugunga water point',
    lat: -1.6123,
    lng: 29.1412,
    note: 'Two vehicles, with a radio check every hour.',
  },
  hazard: {
    name: 'Volcanic gas hollow',
    lat: -1.6189,
    lng: 29.1198,
    note: 'Carbon dioxide collects here at dawn. Keep to the road.',
  },
  assemblyPoints: [{ name: 'Guest house courtyard', lat: -1.6705, lng: 29.2178 }],
};

export const CUCUTA: Site = {
  teamName: 'Cúcuta',
  countryCode: 'CO',
  manager: 'Valentina Rojas',
  responder: SECOND_RESPONDER,
  workers: ['Andrés Quintero', 'Lucía Paredes', 'Mateo Suárez'],
  office: { name: 'Cúcuta office', lat: 7.8862, lng: -72.4981 },
  workplace: { name: 'La Parada kitchen', lat: 7.8204, lng: -72.4578, note: 'Serves from 06:00 to 14:00.' },
  hazard: {
    name: 'Informal river crossing',
    lat: 7.8301,
    lng: -72.4562,
    note: 'Controlled by armed groups. Do not enter.',
  },
  assemblyPoints: [{ name: 'Parish hall', lat: 7.8221, lng: -72.4601 }],
};

export const COXS_BAZAR: Site = {
  teamName: 'Cox’s Bazar',
  countryCode: 'BD',
  manager: 'Farhana Rahman',
  responder: SECOND_RESPONDER,
  workers: ['Tanvir Hossain', 'Nusrat Jahan', 'Rafiq Uddin', 'Emma Clarke'],
  office: { name: 'Cox’s Bazar office', lat: 21.4272, lng: 91.9851 },
  workplace: { name: 'Ukhiya shelter depot', lat: 21.2126, lng: 92.1634, note: 'Carry your camp pass.' },
  hazard: {
    name: 'Unstable slope',
    lat: 21.1988,
    lng: 92.1552,
    note: 'Closed to staff during and after rain.',
  },
  assemblyPoints: [{ name: 'Cyclone shelter', lat: 21.2147, lng: 92.1659 }],
};

export const MAFRAQ: Site = {
  teamName: 'Mafraq',
  countryCode: 'JO',
  manager: 'Layla Haddad',
  responder: RESPONDER,
  workers: ['Omar Khalil', 'Rania Saleh', 'Yousef Nasser'],
  office: { name: 'Mafraq office', lat: 32.3429, lng: 36.208 },
  workplace: {
    name: 'Zaatari learning centre',
    lat: 32.2939,
    lng: 36.3262,
    note: 'Permits are checked at the main gate.',
  },
  hazard: {
    name: 'Highway junction',
    lat: 32.3178,
    lng: 36.2874,
    note: 'Unlit, with heavy lorries. No travel after dark.',
  },
  assemblyPoints: [{ name: 'Base camp yard', lat: 32.2961, lng: 36.3238 }],
};

export const SITES = [NAIROBI, GOMA, CUCUTA, COXS_BAZAR, MAFRAQ];
