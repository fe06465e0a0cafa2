import type { Role } from '@safety/core/viewer';
import { deburr } from 'es-toolkit';

export const ORG_NAME = 'Larkfield Relief';
export const DEMO_PASSWORD = 'demo-password';

export const WORKER = 'Amina Odhiambo';
export const MANAGER = 'Daniel Mwangi';
export const RESPONDER = 'Sofia Marchetti';
export const ADMIN = 'Priya Nair';
/** Has a password but belongs to no organization. */
export const OUTSIDER = 'Owen Price';

/** A driver in the Nairobi team, who has no email address. The number is reserved for fiction. */
export const BASIC_PHONE_OWNER = { name: 'Juma Kariuki', phone: '+447700900200' };

export interface PhoneOwner {
  name: string;
  role: Role;
}

/** The three people whose phones the dev page shows. */
export const PHONE_OWNERS: PhoneOwner[] = [
  { name: WORKER, role: 'worker' },
  { name: MANAGER, role: 'manager' },
  { name: RESPONDER, role: 'responder' },
];

export const getEmail = (name: string): string =>
  `${deburr(name).toLowerCase().replace(/ .*/, '')}@larkfield.example`;
