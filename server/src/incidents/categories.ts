import { incidentCommands } from '@safety/core/incidents/commands';
import { Problem } from '@safety/core/problem';
import { v5 as createUuidV5 } from 'uuid';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

export const DEFAULT_CATEGORIES = {
  armedClash: {
    name: 'Armed clash',
    definition: 'Fighting between armed parties, including shelling and air strikes.',
  },
  attackOnCivilians: {
    name: 'Attack on civilians',
    definition: 'Deliberate violence against unarmed people, including staff.',
  },
  explosion: {
    name: 'Explosive hazard',
    definition: 'A bomb, mine or unexploded ordnance, whether it went off or was found.',
  },
  abduction: {
    name: 'Abduction or detention',
    definition: 'Someone is taken or held against their will, including by authorities.',
  },
  crime: {
    name: 'Robbery or theft',
    definition: 'Property taken by force, threat or stealth, including carjacking and looting.',
  },
  threat: {
    name: 'Threat or harassment',
    definition: 'Intimidation, abuse or surveillance without physical harm.',
  },
  unrest: {
    name: 'Protest or unrest',
    definition: 'A demonstration, strike or riot that affects safety or movement.',
  },
  access: {
    name: 'Checkpoint or blocked route',
    definition: 'A checkpoint, curfew or obstacle that restricts travel.',
  },
  accident: { name: 'Accident', definition: 'A road or workplace accident, or a near miss.' },
  naturalHazard: {
    name: 'Natural hazard',
    definition: 'An earthquake, flood, storm, wildfire, landslide or extreme weather.',
  },
  health: { name: 'Health hazard', definition: 'An outbreak, contamination or medical emergency.' },
  other: { name: 'Other', definition: 'Anything else that affects the safety of staff.' },
};
export type DefaultCategoryKey = keyof typeof DEFAULT_CATEGORIES;

/** Derived from the organization's id, so importers still find a default category after an admin renames it. */
export function getDefaultCategoryId(orgId: string, key: DefaultCategoryKey): string {
  return createUuidV5(`category:${key}`, orgId);
}

export const createDefaultCategories = observeRecords('org', (tx, changes) => {
  if (changes.some(({ previous }) => previous)) return;
  for (const [key, category] of Object.entries(DEFAULT_CATEGORIES)) {
    const id = getDefaultCategoryId(tx.orgId, key as DefaultCategoryKey);
    tx.insert('category', { id, orgId: tx.orgId, ...category, active: true });
  }
});

export const saveCategory = handleCommand(incidentCommands.saveCategory, {
  run(tx, { params, body }) {
    tx.upsert('category', { id: params.id, orgId: tx.orgId, ...body });
  },
});

/** An inactive category passes: it may have been retired while a report was queued. */
export async function assertCategoryExists(tx: Transaction, categoryId: string): Promise<void> {
  if (!(await tx.get('category', categoryId)))
    throw new Problem('invalid', 'This category does not exist. Choose another.');
}
