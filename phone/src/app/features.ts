import { appLockFeature } from '../app-lock/feature';
import { journeysFeature } from '../journeys/feature';
import { lostPhonesFeature } from '../lost-phones/feature';
import { phoneChecksFeature } from '../phone-checks/feature';
import { textsFeature } from '../texts/feature';
import { casesFeature } from '../cases/feature';
import { accountsFeature } from '../accounts/feature';
import { administrationFeature } from '../administration/feature';
import { alertsFeature } from '../alerts/feature';
import { emergenciesFeature } from '../emergencies/feature';
import { emergencyProfilesFeature } from '../emergency-profiles/feature';
import { incidentsFeature } from '../incidents/feature';
import { overviewFeature } from '../overview/feature';
import { mustersFeature } from '../musters/feature';
import { nearbyFeature } from '../nearby/feature';
import { outboxFeature } from '../outbox/feature';
import { placesFeature } from '../places/feature';
import { presenceFeature } from '../presence/feature';
import { privacyFeature } from '../privacy/feature';
import { rotasFeature } from '../rotas/feature';
import { safetyFeature } from '../safety/feature';
import { settingsFeature } from '../settings/feature';
import { sosFeature } from '../sos/feature';
import { teamFeature } from '../team/feature';
import { timersFeature } from '../timers/feature';
import { trackersFeature } from '../trackers/feature';
import type { PhoneFeature } from '../shell/feature';

/** Services start, and equally urgent notices and settings sections appear, in this order. */
export const FEATURES: readonly PhoneFeature[] = [
  sosFeature,
  emergenciesFeature,
  emergencyProfilesFeature,
  alertsFeature,
  timersFeature,
  journeysFeature,
  mustersFeature,
  rotasFeature,
  safetyFeature,
  overviewFeature,
  incidentsFeature,
  teamFeature,
  nearbyFeature,
  phoneChecksFeature,
  textsFeature,
  casesFeature,
  placesFeature,
  presenceFeature,
  privacyFeature,
  lostPhonesFeature,
  appLockFeature,
  trackersFeature,
  accountsFeature,
  outboxFeature,
  administrationFeature,
  settingsFeature,
];
