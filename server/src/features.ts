import { createAccountsFeature } from './accounts/feature';
import { alertsFeature } from './alerts/feature';
import { createChannelsFeature } from './channels/feature';
import type { PushSender } from './channels/push';
import { createEmergenciesFeature } from './emergencies/feature';
import type { Engine } from './engine/engine';
import type { Feature } from './engine/feature';
import { incidentsFeature } from './incidents/feature';
import { sosFeature } from './sos/feature';
import { timersFeature } from './timers/feature';

export function createFeatures(engine: Engine, pushSender: PushSender | null): Feature[] {
  return [
    createAccountsFeature(engine),
    alertsFeature,
    createChannelsFeature(engine, pushSender),
    createEmergenciesFeature(engine),
    incidentsFeature,
    sosFeature,
    timersFeature,
  ];
}
