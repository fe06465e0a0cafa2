import { ACCOUNTS_SCHEMA } from '../accounts/schema';
import { ALERTS_SCHEMA } from '../alerts/schema';
import { CHANNELS_SCHEMA } from '../channels/schema';
import { EMERGENCIES_SCHEMA } from '../emergencies/schema';
import { DELIVERIES_SCHEMA } from '../engine/deliveries/schema';
import { ENGINE_SCHEMA } from '../engine/schema';
import { INCIDENTS_SCHEMA } from '../incidents/schema';
import { ADMINISTRATION_SCHEMA } from '../administration/schema';
import { HAZARDS_SCHEMA } from '../hazards/schema';
import { HISTORY_SCHEMA } from '../history/schema';
import { MUSTERS_SCHEMA } from '../musters/schema';
import { PLACES_SCHEMA } from '../places/schema';
import { PRESENCE_SCHEMA } from '../presence/schema';
import { SOS_SCHEMA } from '../sos/schema';
import { TIMERS_SCHEMA } from '../timers/schema';

/** SQL scripts by migration name. Migrations run in name order, in the system scope. */
export const MIGRATIONS: Record<string, string[]> = {
  '0001-initial': [
    ACCOUNTS_SCHEMA,
    ENGINE_SCHEMA,
    DELIVERIES_SCHEMA,
    ALERTS_SCHEMA,
    CHANNELS_SCHEMA,
    EMERGENCIES_SCHEMA,
    TIMERS_SCHEMA,
    SOS_SCHEMA,
    INCIDENTS_SCHEMA,
    PRESENCE_SCHEMA,
    PLACES_SCHEMA,
    MUSTERS_SCHEMA,
    ADMINISTRATION_SCHEMA,
    HAZARDS_SCHEMA,
    HISTORY_SCHEMA,
  ],
};
