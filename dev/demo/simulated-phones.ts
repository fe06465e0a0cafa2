import { accountCommands } from '@safety/core/accounts/commands';
import { presenceEndpoints } from '@safety/core/presence/endpoints';
import { PHONE_OWNERS } from './accounts';
import { getDemoId, type DemoApi } from './demo-api';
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

/** Reports a position for each person who has no phone on the dev page, so that they do not show as silent. */
export async function reportSimulatedPositions(api: DemoApi): Promise<void> {
  const colleagues = STAFF.filter(({ name }) => !PHONE_OWNERS.some((owner) => owner.name === name));
  // A report is refused if the person has since been deactivated or removed in the console.
  await Promise.allSettled(
    colleagues.map(async ({ name, role }, index) => {
      const site = SITES.find(({ manager, workers }) => [manager, ...workers].includes(name)) ?? NAIROBI;
      const { lat, lng } = role === 'worker' ? site.workplace : site.office;
      const body = {
        lat: lat + SCATTER_DEGREES * Math.sin(index),
        lng: lng + SCATTER_DEGREES * Math.cos(index),
        accuracyM: 15,
        batteryLevel: 0.65 + 0.3 * Math.sin(index),
        hasBackgroundLocation: true,
        hasNotifications: true,
      };
      await (await api.connectAs(name)).callEndpoint(presenceEndpoints.reportLocation, { body });
    }),
  );
}
