import { accountCommands } from '@safety/core/accounts/commands';
import type { Point } from '@safety/core/geography/position';
import { presenceEndpoints } from '@safety/core/presence/endpoints';
import { PHONE_OWNERS, type PhoneOwner } from './accounts';
import { getDemoId, type DemoApi } from './demo-api';
import { TRAVELLER_POSITION, TRAVELLERS } from './journey-episodes';
import { STAFF } from './seed-organization';
import { NAIROBI, SITES } from './sites';

/** How far colleagues stand from the centre of their workplace: about 130 m. */
const SCATTER_DEGREES = 0.0012;

/** Gives everyone a push token. The dev page's three phones replace theirs when they sign in. */
export async function registerSimulatedPhones(api: DemoApi): Promise<void> {
  for (const { name } of STAFF) {
    const registration = { pushId: `simulated-${getDemoId(name)}`, pushPlatform: 'android' } as const;
    await api.sendCommand(name, accountCommands.updateMe, {}, registration);
  }
}

function getBasePosition({ name, role }: PhoneOwner): Point {
  if (TRAVELLERS.includes(name)) return TRAVELLER_POSITION;
  const site = SITES.find(({ manager, workers }) => [manager, ...workers].includes(name)) ?? NAIROBI;
  return role === 'worker' ? site.workplace : site.office;
}

/** Reports a position for each person who has no phone on the dev page, so that they do not show as silent. */
export async function reportSimulatedPositions(api: DemoApi): Promise<void> {
  const colleagues = STAFF.filter(({ name }) => !PHONE_OWNERS.some((owner) => owner.name === name));
  // A report is refused if the person has since been deactivated or removed in the console.
  await Promise.allSettled(
    colleagues.map(async (colleague, index) => {
      const { lat, lng } = getBasePosition(colleague);
      const body = {
        lat: lat + SCATTER_DEGREES * Math.sin(index),
        lng: lng + SCATTER_DEGREES * Math.cos(index),
        accuracyM: 15,
        batteryLevel: 0.65 + 0.3 * Math.sin(index),
        hasBackgroundLocation: true,
        hasNotifications: true,
      };
      await (await api.connectAs(colleague.name)).callEndpoint(presenceEndpoints.reportLocation, { body });
    }),
  );
}
