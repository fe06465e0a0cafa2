import { createAccountsFeature } from './accounts/feature';
import { createSecondFactorFeature } from './accounts/second-factor/feature';
import { createAdministrationFeature } from './administration/feature';
import { createAlertsFeature } from './alerts/feature';
import { createArchiveFeature } from './archive/feature';
import { createCasesFeature } from './cases/feature';
import { createChannelsFeature } from './channels/feature';
import type { PushSender } from './channels/push';
import { createEmergenciesFeature } from './emergencies/feature';
import { createPinsFeature } from './emergencies/pins/feature';
import type { Engine } from './engine/engine';
import type { Feature } from './engine/feature';
import { createEmergencyProfilesFeature } from './emergency-profiles/feature';
import { createJourneysFeature } from './journeys/feature';
import { createPrivacyFeature } from './privacy/feature';
import { createProceduresFeature } from './procedures/feature';
import { createExportsFeature } from './exports/feature';
import { createHazardsFeature } from './hazards/feature';
import { createHistoryFeature } from './history/feature';
import { createImportsFeature } from './imports/feature';
import { createIncidentsFeature } from './incidents/feature';
import { createLostPhonesFeature } from './lost-phones/feature';
import { createMapsFeature } from './maps/feature';
import { createMustersFeature } from './musters/feature';
import { createNearbyFeature } from './nearby/feature';
import { createPhoneChecksFeature } from './phone-checks/feature';
import { createPlacesFeature } from './places/feature';
import { createPresenceFeature } from './presence/feature';
import { createScimFeature } from './scim/feature';
import { createRotasFeature } from './rotas/feature';
import { createSosFeature } from './sos/feature';
import { createSsoFeature } from './sso/feature';
import { createTextsFeature } from './texts/feature';
import { createTimersFeature } from './timers/feature';
import { createTrackersFeature } from './trackers/feature';
import { createVoiceFeature } from './voice/feature';

export function createFeatures(engine: Engine, pushSender: PushSender | null): Feature[] {
  return [
    createAccountsFeature(engine),
    createAdministrationFeature(engine),
    createAlertsFeature(engine),
    createChannelsFeature(engine, pushSender),
    createEmergenciesFeature(engine),
    // Before every other feature with text commands, so that a call for help is never taken for an answer.
    createSosFeature(engine),
    createSecondFactorFeature(engine),
    createEmergencyProfilesFeature(engine),
    createProceduresFeature(engine),
    createExportsFeature(engine),
    createHazardsFeature(engine),
    createHistoryFeature(engine),
    createImportsFeature(engine),
    createIncidentsFeature(engine),
    // Before timers, so that it can tell whether a texted END is a timer's.
    createJourneysFeature(engine),
    createMapsFeature(engine),
    createMustersFeature(engine),
    createNearbyFeature(engine),
    createPinsFeature(engine),
    createPlacesFeature(engine),
    createPresenceFeature(engine),
    createTimersFeature(engine),
    createPhoneChecksFeature(engine),
    createTextsFeature(engine),
    createCasesFeature(engine),
    createRotasFeature(engine),
    createSsoFeature(engine),
    createScimFeature(engine),
    createLostPhonesFeature(engine),
    createPrivacyFeature(engine),
    createTrackersFeature(engine),
    createVoiceFeature(engine),
    createArchiveFeature(engine),
  ];
}
